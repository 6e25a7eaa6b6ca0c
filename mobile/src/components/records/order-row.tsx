import type { Order, OrderStatus } from '@dock-scheduling/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/kit/card';
import { Pill } from '@/components/kit/pill';
import { Text } from '@/components/kit/text';
import type { Tone } from '@/constants/palette';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/text';

const TONES: Record<OrderStatus, Tone> = { open: 'blue', partial: 'violet', received: 'green', cancelled: 'grey' };

export function OrderRow({ order: { id, number, supplierName, status, expectedDate } }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard
      testID="order-row"
      icon="order"
      tone={TONES[status]}
      title={number}
      subtitle={supplierName}
      pill={<Pill label={t(`orders.status.${status}`)} tone={TONES[status]} />}
      onPress={() => navigation.navigate('Order', { id }, { pop: true })}
    >
      <Text variant="label" className="border-t border-line pt-2.5">
        {t('orders.expectedOn', { day: formatDay(expectedDate) })}
      </Text>
    </ListCard>
  );
}
