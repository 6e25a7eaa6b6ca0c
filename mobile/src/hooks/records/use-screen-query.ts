import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ZodType } from 'zod';

import { useRequest } from '@/hooks/sync/use-request';

/** A read that is made again whenever its screen comes back into view, and rests while it is hidden. */
export function useScreenQuery<T>(
  path: string,
  schema: ZodType<T>,
  query?: Record<string, string | undefined>,
): UseQueryResult<T> {
  const request = useRequest();
  return useQuery({
    queryKey: [path, query],
    queryFn: ({ signal }) => request({ path, query, schema, signal }),
    subscribed: useIsFocused(),
  });
}
