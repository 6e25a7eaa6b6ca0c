import type { ReactNode } from 'react';

import { DeliveryFacts } from '@/components/detail/delivery-facts';
import { DetailBanners } from '@/components/detail/detail-banners';
import { StatusCard } from '@/components/detail/status-card';
import { ScrollBody } from '@/components/kit/screen';
import type { RecordScreenProps } from '@/constants/routes';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';

export function DeliveryTab({ route }: RecordScreenProps): ReactNode {
  const { row, detail } = useScheduleDetail(route.params.id);
  if (!row) return null;
  return (
    <ScrollBody>
      <DetailBanners row={row} detail={detail} />
      <StatusCard row={row} />
      <DeliveryFacts schedule={row.schedule} taxId={detail?.supplier.taxId} />
    </ScrollBody>
  );
}
