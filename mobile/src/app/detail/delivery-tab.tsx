import { may } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { CancelAction } from '@/components/decisions/cancel-action';
import { DeliveryFacts } from '@/components/detail/delivery-facts';
import { DetailBanners } from '@/components/detail/detail-banners';
import { StatusCard } from '@/components/detail/status-card';
import { ScrollBody } from '@/components/kit/screen';
import { Section } from '@/components/kit/setting-rows';
import { OrderRow } from '@/components/records/order-row';
import type { RecordScreenProps } from '@/constants/routes';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { useUser } from '@/hooks/session/use-user';
import { t } from '@/lib/text';

export function DeliveryTab({ route }: RecordScreenProps): ReactNode {
  const view = useScheduleDetail(route.params.id);
  const { row, detail } = view;
  const { role } = useUser();
  if (!row) return null;
  return (
    <ScrollBody>
      <DetailBanners {...view} row={row} />
      <StatusCard row={row} />
      <DeliveryFacts schedule={row.schedule} taxId={detail?.supplier.taxId} />
      {detail && detail.orders.length > 0 && (
        <Section caption={t('orders.section')}>
          {detail.orders.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Section>
      )}
      {may(role, 'decide') && <CancelAction row={row} />}
    </ScrollBody>
  );
}
