import type { Recorder } from '@/lib/outbox/recorder';
import { engine } from '@/lib/sync/app-engine';

export interface QueueActions extends Pick<Recorder, 'tryAgain' | 'dismiss'> {
  sendNow: () => void;
}

const actions: QueueActions = {
  tryAgain: (conflictId, answers) => engine.workspace.recorder.tryAgain(conflictId, answers),
  dismiss: (conflictId) => engine.workspace.recorder.dismiss(conflictId),
  sendNow: () => void engine.workspace.syncNow(),
};

export function useQueueActions(): QueueActions {
  return actions;
}
