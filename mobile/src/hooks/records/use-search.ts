import {
  invoiceDetailSchema,
  orderSchema,
  pageOf,
  scheduleSchema,
  type InvoiceDetail,
  type Order,
  type Page,
  type Schedule,
  type SearchQuery,
  type SearchType,
} from '@dock-scheduling/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ZodType } from 'zod';

import { useRequest } from '@/hooks/sync/use-request';

export type SearchHit = Schedule | Order | InvoiceDetail;

const PAGE_SCHEMAS: Record<SearchType, ZodType<Page<SearchHit>>> = {
  schedules: pageOf(scheduleSchema),
  orders: pageOf(orderSchema),
  invoices: pageOf(invoiceDetailSchema),
};

export function useSearch(
  filters: Omit<SearchQuery, 'cursor' | 'limit'>,
): UseInfiniteQueryResult<InfiniteData<Page<SearchHit>>> {
  const request = useRequest();
  return useInfiniteQuery({
    queryKey: ['/search', filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      request({ path: '/search', query: { ...filters, cursor }, schema: PAGE_SCHEMAS[filters.type], signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    subscribed: useIsFocused(),
  });
}
