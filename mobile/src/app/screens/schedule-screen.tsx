import type { ReactNode } from 'react';

import { DetailActions } from '@/components/detail/detail-actions';
import { DetailFallback } from '@/components/detail/detail-fallback';
import { BackHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import type { RecordScreenProps } from '@/constants/routes';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { t } from '@/lib/text';

import { DetailTabs } from '../navigation/detail-tabs';

export function ScheduleScreen({ route }: RecordScreenProps): ReactNode {
  const { id } = route.params;
  const { row, state, refresh } = useScheduleDetail(id);
  if (!row || state === 'notFound') {
    return (
      <Screen>
        <BackHeader title={t('delivery.title')} />
        <ScrollBody>
          <DetailFallback state={state} refresh={refresh} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen testID="schedule-detail">
      <BackHeader title={row.schedule.plate} subtitle={row.schedule.supplierName} />
      <DetailTabs id={id} />
      <DetailActions row={row} />
    </Screen>
  );
}
