import { orderDetailSchema } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { Card, FactRow } from '@/components/kit/card';
import { Section } from '@/components/kit/setting-rows';
import { EmptyState } from '@/components/kit/states';
import { RecordPage } from '@/components/records/record-page';
import { ScheduleLink } from '@/components/records/schedule-link';
import type { RecordScreenProps } from '@/constants/routes';
import { useScreenQuery } from '@/hooks/records/use-screen-query';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/text';

export function OrderScreen({ route }: RecordScreenProps): ReactNode {
  const query = useScreenQuery(`/orders/${route.params.id}`, orderDetailSchema);
  return (
    <RecordPage title={t('orders.title')} query={query}>
      {({ number, supplierName, expectedDate, status, schedules }) => (
        <>
          <Card>
            <FactRow label={t('orders.number')} value={number} />
            <FactRow label={t('delivery.supplier')} value={supplierName} />
            <FactRow label={t('orders.expected')} value={formatDay(expectedDate)} />
            <FactRow label={t('orders.statusLabel')} value={t(`orders.status.${status}`)} />
          </Card>
          <Section caption={t('orders.schedules')}>
            {schedules.map((schedule) => (
              <ScheduleLink key={schedule.id} schedule={schedule} />
            ))}
            {schedules.length === 0 && (
              <EmptyState icon="truck" title={t('orders.noSchedules')} hint={t('orders.noSchedulesHint')} />
            )}
          </Section>
        </>
      )}
    </RecordPage>
  );
}
