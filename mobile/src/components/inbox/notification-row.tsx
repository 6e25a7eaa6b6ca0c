import type { InboxNotification } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/kit/card';
import { Pill } from '@/components/kit/pill';
import { Text } from '@/components/kit/text';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useLocation } from '@/hooks/locations/use-location';
import { useLocations } from '@/hooks/locations/use-locations';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import { useTimezone } from '@/hooks/use-timezone';
import { formatDayAndTime, joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

export function NotificationRow({ notification }: { notification: InboxNotification }): ReactNode {
  const { kind, plate, supplierName, slotStart, createdAt, readAt, locationId } = notification;
  const open = useOpenNotification();
  const location = useLocation(locationId);
  const timezone = useTimezone(locationId);
  const hasSeveral = useLocations().locations.length > 1;
  return (
    <ListCard
      testID="notification"
      {...STATUS_LOOKS[kind]}
      title={t(`status.${kind}`)}
      subtitle={joinFacts(plate, supplierName)}
      pill={readAt === null && <Pill tone="blue" label={t('inbox.unread')} />}
      onPress={() => open(notification)}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-line pt-2.5">
        <Text variant="label">
          {joinFacts(t('inbox.slot', { slot: formatDayAndTime(slotStart, timezone) }), hasSeveral && location?.name)}
        </Text>
        <Text variant="small" color="muted">
          {formatDayAndTime(createdAt, timezone)}
        </Text>
      </View>
    </ListCard>
  );
}
