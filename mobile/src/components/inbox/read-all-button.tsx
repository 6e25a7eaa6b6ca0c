import type { Inbox } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/kit/button';
import { useReadInbox } from '@/hooks/notifications/use-read-inbox';
import { t } from '@/lib/text';

/** It stays when all is read, so that the second half of a double tap does not land on an entry. */
export function ReadAllButton({ firstPage }: { firstPage: Inbox | undefined }): ReactNode {
  const { readUpTo, sending } = useReadInbox();
  const newest = firstPage?.items[0];
  if (!newest) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon="check"
      label={t('inbox.readAll')}
      disabled={firstPage.unreadCount === 0}
      busy={sending}
      onPress={() => readUpTo(newest)}
    />
  );
}
