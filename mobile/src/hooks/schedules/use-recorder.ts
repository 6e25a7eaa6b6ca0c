import type { Recorder } from '@/lib/outbox/recorder';
import { engine } from '@/lib/sync/app-engine';

export type Recording = Pick<Recorder, 'look' | 'recordStep' | 'recordBay' | 'recordNote'>;

const recording: Recording = {
  look: (scheduleId) => engine.workspace.recorder.look(scheduleId),
  recordStep: (seen) => engine.workspace.recorder.recordStep(seen),
  recordBay: (seen, bayId) => engine.workspace.recorder.recordBay(seen, bayId),
  recordNote: (scheduleId, body) => engine.workspace.recorder.recordNote(scheduleId, body),
};

/** `look` when a sheet opens, and record with what it gave. Recording rejects if the change could not be stored. */
export function useRecorder(): Recording {
  return recording;
}
