import { scheduleSchema, ticketCodeField, type Schedule } from '@dock-scheduling/domain';

import { useLocations } from '@/hooks/locations/use-locations';
import { useCachedTicket } from '@/hooks/schedules/use-cached-ticket';
import { useConnection } from '@/hooks/sync/use-connection';
import { useRequest } from '@/hooks/sync/use-request';
import { useScheduleFeed } from '@/hooks/sync/use-schedule-feed';
import { ApiError, isNoAnswer } from '@/lib/http/api-error';

/** Finds a cleaned code on the phone first, and then on the server if it answers. Rejects when the server fails. */
export function useTicketLookup(): (code: string) => Promise<Schedule | undefined> {
  const findCached = useCachedTicket();
  const request = useRequest();
  const feed = useScheduleFeed();
  const { offline } = useConnection();
  const locationId = useLocations().selectedId ?? undefined;

  return async (code) => {
    const cached = findCached(code);
    if (cached || offline || !ticketCodeField.safeParse(code).success) return cached;
    const path = `/tickets/${encodeURIComponent(code)}`;
    try {
      const schedule = await request({ path, query: { locationId }, schema: scheduleSchema });
      feed([schedule]);
      return schedule;
    } catch (error) {
      if (isNoAnswer(error) || (error instanceof ApiError && error.code === 'not_found')) return undefined;
      throw error;
    }
  };
}
