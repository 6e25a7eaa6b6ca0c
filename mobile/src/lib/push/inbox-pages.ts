import type { Inbox, InboxNotification, Instant } from '@dock-scheduling/domain';

function find(pages: readonly Inbox[], id: string): InboxNotification | undefined {
  return pages.flatMap(({ items }) => items).find((item) => item.id === id);
}

export function withArrival(pages: Inbox[], notification: InboxNotification): Inbox[] {
  const [first, ...rest] = pages;
  if (!first || find(pages, notification.id)) return pages;
  return [{ ...first, items: [notification, ...first.items], unreadCount: first.unreadCount + 1 }, ...rest];
}

export function withRead(pages: Inbox[], id: string, readAt: Instant): Inbox[] {
  if (find(pages, id)?.readAt !== null) return pages;
  return pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === id ? { ...item, readAt } : item)),
    unreadCount: page.unreadCount - 1,
  }));
}
