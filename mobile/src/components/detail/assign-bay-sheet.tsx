import type { ReactNode } from 'react';

import { BaySheet } from '@/components/schedule/bay-sheet';
import { useRecorder } from '@/hooks/schedules/use-recorder';
import type { Sighting } from '@/lib/sync/types';

import { reportRecording } from './report-recording';

interface AssignBaySheetProps {
  seen: Sighting;
  reason?: string;
  onClose: () => void;
}

export function AssignBaySheet({ seen, reason, onClose }: AssignBaySheetProps): ReactNode {
  const { recordBay } = useRecorder();

  async function assign(bayId: string): Promise<void> {
    if (bayId === seen.schedule.bayId || (await reportRecording(recordBay(seen, bayId)))) onClose();
  }

  return <BaySheet scheduleId={seen.schedule.id} reason={reason} onPick={assign} onClose={onClose} />;
}
