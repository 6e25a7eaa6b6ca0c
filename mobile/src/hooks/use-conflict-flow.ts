import { useState } from 'react';

import type { RetryOutcome } from '@/lib/sync/types';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

import { useQueueActions } from './queue/use-queue-actions';

type Answers = NonNullable<Parameters<ReturnType<typeof useQueueActions>['tryAgain']>[1]>;

type Question = Extract<RetryOutcome, { type: 'needsBay' | 'askReplaceBay' }> | { type: 'dismiss' };

interface ConflictFlow {
  /** What the user is being asked, if anything. */
  question: Question | undefined;
  busy: boolean;
  tryAgain: (answer?: Answers) => Promise<void>;
  askToDismiss: () => void;
  dismiss: () => Promise<void>;
  cancel: () => void;
}

function reportNotSaved(): null {
  showToast('error', t('errors.notSaved'));
  return null;
}

/** Trying a conflict again can take several questions, whose answers add up. */
export function useConflictFlow(conflictId: string): ConflictFlow {
  const actions = useQueueActions();
  const [asking, setAsking] = useState<{ question: Question; answers: Answers }>();
  const [busy, setBusy] = useState(false);

  async function tryAgain(answer?: Answers): Promise<void> {
    if (busy) return;
    const answers = { ...asking?.answers, ...answer };
    setBusy(true);
    const outcome = await actions.tryAgain(conflictId, answers).catch(reportNotSaved);
    setBusy(false);
    if (outcome === null) return;
    if (outcome.type === 'needsBay' || outcome.type === 'askReplaceBay')
      return setAsking({ question: outcome, answers });

    setAsking(undefined);
    if (outcome.type === 'impossible') showToast('error', t(`errors.${outcome.code}`), t('queue.impossible'));
    else showToast('success', t(outcome.queued > 0 ? 'queue.retried' : 'queue.alreadyRecorded'));
  }

  return {
    question: asking?.question,
    busy,
    tryAgain,
    askToDismiss: () => setAsking({ question: { type: 'dismiss' }, answers: {} }),
    dismiss: async () => {
      await actions.dismiss(conflictId).catch(reportNotSaved);
    },
    cancel: () => setAsking(undefined),
  };
}
