import { invoiceDetailSchema } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { Card, FactRow } from '@/components/kit/card';
import { Section } from '@/components/kit/setting-rows';
import { RecordPage } from '@/components/records/record-page';
import { ScheduleLink } from '@/components/records/schedule-link';
import type { RecordScreenProps } from '@/constants/routes';
import { useScreenQuery } from '@/hooks/records/use-screen-query';
import { formatAmount } from '@/lib/figures';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/text';

export function InvoiceScreen({ route }: RecordScreenProps): ReactNode {
  const query = useScreenQuery(`/invoices/${route.params.id}`, invoiceDetailSchema);
  return (
    <RecordPage title={t('invoices.title')} query={query}>
      {({ number, series, issueDate, totalAmount, accessKey, schedule }) => (
        <>
          <Card>
            <FactRow label={t('invoices.number')} value={number} />
            <FactRow label={t('invoices.series')} value={series || t('common.none')} />
            <FactRow label={t('delivery.supplier')} value={schedule.supplierName} />
            <FactRow label={t('invoices.issued')} value={formatDay(issueDate)} />
            <FactRow label={t('invoices.total')} value={formatAmount(totalAmount)} />
            <FactRow label={t('invoices.accessKey')} value={accessKey || t('common.none')} />
          </Card>
          <Section caption={t('invoices.schedule')}>
            <ScheduleLink schedule={schedule} />
          </Section>
        </>
      )}
    </RecordPage>
  );
}
