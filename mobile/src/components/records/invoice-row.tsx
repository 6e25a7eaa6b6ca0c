import type { Invoice, Schedule } from '@dock-scheduling/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/kit/card';
import { StatusPill } from '@/components/kit/pill';
import { Text } from '@/components/kit/text';
import { formatAmount } from '@/lib/figures';
import { formatDay, joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

interface InvoiceRowProps {
  invoice: Invoice;
  /** Left out on that schedule's own tab. */
  schedule?: Schedule;
}

export function InvoiceRow({ invoice, schedule }: InvoiceRowProps): ReactNode {
  const { id, number, series, issueDate, totalAmount } = invoice;
  const navigation = useNavigation();
  const subtitle = schedule
    ? joinFacts(schedule.plate, schedule.supplierName)
    : series && t('invoices.ofSeries', { series });
  return (
    <ListCard
      testID="invoice-row"
      icon="invoice"
      tone="teal"
      title={number}
      subtitle={subtitle || undefined}
      pill={schedule && <StatusPill status={schedule.status} />}
      onPress={() => navigation.navigate('Invoice', { id }, { pop: true })}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-t border-line pt-2.5">
        <Text variant="small" color="muted">
          {t('invoices.issuedOn', { day: formatDay(issueDate) })}
        </Text>
        <Text variant="strong">{formatAmount(totalAmount)}</Text>
      </View>
    </ListCard>
  );
}
