import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/kit/icon-button';
import { useInbox } from '@/hooks/notifications/use-inbox';
import { t } from '@/lib/text';

export function InboxBell(): ReactNode {
  const navigation = useNavigation();
  const unread = useInbox().data?.pages[0]?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell"
      badge={unread}
      label={unread > 0 ? t('inbox.bellUnread', { total: unread }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
