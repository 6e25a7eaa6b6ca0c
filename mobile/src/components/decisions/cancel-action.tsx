import { openDecisions, type Schedule } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/kit/button';
import { Text } from '@/components/kit/text';
import type { ScheduleRow } from '@/lib/sync/types';
import { t } from '@/lib/text';

import { DecisionSheet } from './decision-sheet';

/** Hidden while a change of the user's own is on its way, since that change would make this one stale. */
export function CancelAction({ row: { schedule, pending } }: { row: ScheduleRow }): ReactNode {
  const [seen, setSeen] = useState<Schedule>();
  return (
    <>
      {!pending && openDecisions(schedule.status).includes('cancel') && (
        <Button
          compact
          variant="danger"
          label={t('decisions.action.cancel')}
          onPress={() => setSeen(schedule)}
          className="mt-2"
        />
      )}
      {seen && (
        <DecisionSheet
          danger
          seen={seen}
          title={t('decisions.cancelTitle')}
          action={t('decisions.cancel')}
          onSubmit={(send) => send({ action: 'cancel' })}
          onClose={() => setSeen(undefined)}
        >
          <Text color="muted">{t('decisions.cancelHint')}</Text>
        </DecisionSheet>
      )}
    </>
  );
}
