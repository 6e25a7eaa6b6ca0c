import type { ReactNode } from 'react';

import { DetailFallback } from '@/components/detail/detail-fallback';
import { OutdatedDetailBanner } from '@/components/detail/outdated-detail-banner';
import { ScrollBody } from '@/components/kit/screen';
import { EmptyState } from '@/components/kit/states';
import { InvoiceRow } from '@/components/records/invoice-row';
import type { RecordScreenProps } from '@/constants/routes';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { t } from '@/lib/text';

export function InvoicesTab({ route }: RecordScreenProps): ReactNode {
  const view = useScheduleDetail(route.params.id);
  const { detail, state, refresh } = view;
  return (
    <ScrollBody>
      <OutdatedDetailBanner view={view} />
      {!detail && <DetailFallback state={state} refresh={refresh} />}
      {detail?.invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {detail?.invoices.length === 0 && (
        <EmptyState icon="invoice" title={t('invoices.empty')} hint={t('invoices.emptyHint')} />
      )}
    </ScrollBody>
  );
}
