import { DECISION_FLOW, scheduleSchema, type DecisionChange, type Schedule } from '@dock-scheduling/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useRequest } from '@/hooks/sync/use-request';
import { useScheduleFeed } from '@/hooks/sync/use-schedule-feed';
import { errorText } from '@/lib/error-text';
import { ApiError } from '@/lib/http/api-error';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

export interface Decider {
  /** `seen` is the schedule as it was when the user began to decide. */
  decide: (seen: Schedule, change: DecisionChange) => void;
  sending: boolean;
}

interface DecisionOutcomes {
  /** It was applied, or the schedule has moved on. The user has been told which. */
  onSettled?: () => void;
  /** It may be sent again as it is. */
  onFailure: (message: string) => void;
}

export function useDecision({ onSettled, onFailure }: DecisionOutcomes): Decider {
  const request = useRequest();
  const feed = useScheduleFeed();
  // The same decision keeps its key, so repeating it after a lost reply is not taken for a colleague's change.
  const keys = useRef(new Map<string, string>());

  const { mutate, isPending } = useMutation({
    mutationFn: ({ seen, change: { action, ...fields } }: { seen: Schedule; change: DecisionChange }) => {
      const path = `/schedules/${seen.id}/${action}`;
      const body = { ...fields, expectedUpdatedAt: seen.updatedAt };
      const content = JSON.stringify([path, body]);
      const idempotencyKey = keys.current.get(content) ?? randomUUID();
      keys.current.set(content, idempotencyKey);
      return request({ method: 'POST', path, body, idempotencyKey, schema: scheduleSchema });
    },
    onSuccess: (schedule, { change }) => {
      feed([schedule]);
      showToast('success', t(`history.event.${DECISION_FLOW[change.action].to}`), schedule.plate);
      onSettled?.();
    },
    onError: (error, { seen }) => {
      if (!(error instanceof ApiError) || (error.code !== 'stale_write' && error.code !== 'invalid_step')) {
        return onFailure(errorText(error));
      }
      showToast('error', t(`errors.${error.code}`), seen.plate);
      onSettled?.();
    },
  });

  return { decide: (seen, change) => mutate({ seen, change }), sending: isPending };
}
