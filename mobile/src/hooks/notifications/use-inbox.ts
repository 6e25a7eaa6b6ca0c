import { inboxSchema, MINUTE_MS, type Inbox } from '@dock-scheduling/domain';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useRequest } from '@/hooks/sync/use-request';

export const INBOX_KEY = ['/notifications'];

export function useInbox(): UseInfiniteQueryResult<InfiniteData<Inbox>> {
  const request = useRequest();
  return useInfiniteQuery({
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      request({ path: '/notifications', query: { cursor }, schema: inboxSchema, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Covers a network that lets no socket through.
    refetchInterval: MINUTE_MS,
  });
}

/** Changes the loaded inbox in place. */
export function useInboxEdit(): (edit: (pages: Inbox[]) => Inbox[]) => void {
  const queries = useQueryClient();
  return (edit) => {
    const { data, fetchStatus } = queries.getQueryState<InfiniteData<Inbox>>(INBOX_KEY) ?? {};
    if (data) queries.setQueryData(INBOX_KEY, { ...data, pages: edit(data.pages) });
    // A reply that is on its way may be older than this change.
    if (!data || fetchStatus === 'fetching') {
      void queries
        .cancelQueries({ queryKey: INBOX_KEY }, { revert: false })
        .then(() => queries.invalidateQueries({ queryKey: INBOX_KEY }));
    }
  };
}
