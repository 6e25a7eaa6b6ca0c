import type { InboxNotification } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { NotificationRow } from '@/components/inbox/notification-row';
import { ReadAllButton } from '@/components/inbox/read-all-button';
import { BackHeader } from '@/components/kit/headers';
import { Screen } from '@/components/kit/screen';
import { EmptyState } from '@/components/kit/states';
import { PagedList } from '@/components/lists/paged-list';
import { useInbox } from '@/hooks/notifications/use-inbox';
import { t } from '@/lib/text';

function renderNotification(notification: InboxNotification): ReactNode {
  return <NotificationRow notification={notification} />;
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  return (
    <Screen testID="inbox">
      <BackHeader title={t('inbox.title')} />
      <PagedList
        testID="inbox-list"
        query={inbox}
        renderRow={renderNotification}
        header={<ReadAllButton firstPage={inbox.data?.pages[0]} />}
        empty={<EmptyState icon="bell" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />}
      />
    </Screen>
  );
}
