import type { ReactNode } from 'react';

import { DetailFallback } from '@/components/detail/detail-fallback';
import { OutdatedDetailBanner } from '@/components/detail/outdated-detail-banner';
import { Card } from '@/components/kit/card';
import { ScrollBody } from '@/components/kit/screen';
import { Timeline } from '@/components/schedule/timeline';
import type { RecordScreenProps } from '@/constants/routes';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { useUser } from '@/hooks/session/use-user';
import { useTimezone } from '@/hooks/use-timezone';
import { lineOfChange, lineOfEvent } from '@/lib/history-lines';

export function HistoryTab({ route }: RecordScreenProps): ReactNode {
  const view = useScheduleDetail(route.params.id);
  const { row, detail, state, pending, refresh } = view;
  const user = useUser();
  const timezone = useTimezone(row?.schedule.locationId);
  const lines = [
    ...(detail?.history ?? []).map((event) => lineOfEvent(event, timezone)),
    ...pending.map((change) => ({ ...lineOfChange(change), who: user.name, pending: true })),
  ];
  return (
    <ScrollBody>
      <OutdatedDetailBanner view={view} />
      {lines.length > 0 && (
        <Card>
          <Timeline lines={lines} timezone={timezone} />
        </Card>
      )}
      {!detail && <DetailFallback state={state} refresh={refresh} />}
    </ScrollBody>
  );
}
