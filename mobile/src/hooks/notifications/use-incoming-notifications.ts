import type { InboxNotification } from '@dock-scheduling/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLocations } from '@/hooks/locations/use-locations';
import { useUser } from '@/hooks/session/use-user';
import { useLiveEvents } from '@/hooks/sync/use-live-events';
import { formatDayAndTime, joinFacts } from '@/lib/format';
import { devicePush } from '@/lib/push/device-push';
import { withArrival } from '@/lib/push/inbox-pages';
import { ignore } from '@/lib/sync/serial';
import { t } from '@/lib/text';
import { useMutedAlerts } from '@/stores/muted-alerts';

import { useInboxEdit } from './use-inbox';
import { useOpenNotification } from './use-open-notification';

/** Puts what comes from the socket or the push gateway in the inbox, and raises an alert unless it is muted. */
export function useIncomingNotifications(): void {
  const user = useUser();
  const { locations } = useLocations();
  const editInbox = useInboxEdit();
  const open = useOpenNotification();
  // One notification can come both ways, and a phone also reports the app's own alert as a message.
  const received = useRef(new Set<string>());

  async function raiseAlert(notification: InboxNotification): Promise<void> {
    const { kind, plate, supplierName, slotStart, locationId } = notification;
    if (useMutedAlerts.getState().byUser[user.id]?.[kind]) return;
    if ((await devicePush.alerts.permission()) !== 'granted') return;
    const location = locations.find(({ id }) => id === locationId);
    const body = joinFacts(plate, supplierName, location && formatDayAndTime(slotStart, location.timezone));
    await devicePush.alerts.show({ title: t(`history.event.${kind}`), body, notification });
  }

  function receive(notification: InboxNotification): void {
    if (notification.userId !== user.id || received.current.has(notification.id)) return;
    received.current.add(notification.id);
    editInbox((pages) => withArrival(pages, notification));
    raiseAlert(notification).catch(ignore);
  }

  useLiveEvents((event) => {
    if (event.type === 'notification.created') receive(event.notification);
  });

  const onMessage = useEffectEvent(receive);
  const onTap = useEffectEvent((notification: InboxNotification) => {
    if (notification.userId === user.id) open(notification);
  });
  useEffect(() => {
    const { gateway, alerts } = devicePush;
    const stopMessages = gateway.onMessage((notification) => onMessage(notification));
    const stopTaps = alerts.onTap((notification) => onTap(notification));
    return () => {
      stopMessages();
      stopTaps();
      alerts.clear().catch(ignore);
    };
  }, []);
}
