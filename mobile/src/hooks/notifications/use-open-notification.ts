import { toInstant, type InboxNotification } from '@dock-scheduling/domain';

import { useRequest } from '@/hooks/sync/use-request';
import { useServerClock } from '@/hooks/sync/use-server-clock';
import { useOpenSchedule } from '@/hooks/use-open-schedule';
import { withRead } from '@/lib/push/inbox-pages';
import { ignore } from '@/lib/sync/serial';

import { useInboxEdit } from './use-inbox';

/** Opens its schedule and marks it as read. Without a connection it stays unread. */
export function useOpenNotification(): (notification: InboxNotification) => void {
  const request = useRequest();
  const editInbox = useInboxEdit();
  const openSchedule = useOpenSchedule();
  const now = useServerClock();
  return ({ id, scheduleId, readAt }) => {
    openSchedule(scheduleId);
    if (readAt !== null) return;
    request({ method: 'POST', path: `/notifications/${id}/read`, body: {} }).then(
      () => editInbox((pages) => withRead(pages, id, toInstant(now()))),
      ignore,
    );
  };
}
