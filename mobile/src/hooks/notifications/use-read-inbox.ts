import type { InboxNotification } from '@dock-scheduling/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useRequest } from '@/hooks/sync/use-request';
import { errorText } from '@/lib/error-text';
import { showToast } from '@/stores/toasts';

import { INBOX_KEY } from './use-inbox';

/** Marks an entry and all older ones as read, so one that the user has not yet seen stays new. */
export function useReadInbox(): { readUpTo: (newest: InboxNotification) => void; sending: boolean } {
  const request = useRequest();
  const queries = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ id }: InboxNotification) =>
      request({ method: 'POST', path: '/notifications/read', body: { upTo: id } }),
    onSuccess: () => queries.invalidateQueries({ queryKey: INBOX_KEY }),
    onError: (error) => showToast('error', errorText(error)),
  });
  return { readUpTo: (newest) => mutate(newest), sending: isPending };
}
