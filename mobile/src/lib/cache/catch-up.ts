import {
  baySchema,
  listOf,
  locationSchema,
  panelGroupOf,
  panelSchema,
  scheduleDetailSchema,
  shiftDay,
  spanOfDays,
  userSchema,
  type Day,
  type Location,
} from '@dock-scheduling/domain';
import type { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../http/api-error';
import type { ServerLink } from '../http/server-link';
import type { Session } from '../session/session';
import type { Time } from '../sync/ports';
import { RetryLoop } from '../sync/retry-loop';
import type { ServerClock } from '../sync/server-clock';
import { Signal } from '../sync/signal';
import { isWithin, type Calendar } from './calendar';
import type { LocationChoice } from './location-choice';
import type { ScheduleCache } from './schedule-cache';

const LONGEST_PAUSE_MS = 15_000;
const QUERY_KEY = ['sync', 'catch-up'];

const locationsSchema = listOf(locationSchema);
const baysSchema = listOf(baySchema);

export function isCatchUpKey(key: readonly unknown[]): boolean {
  return QUERY_KEY.every((part, index) => key[index] === part);
}

export interface CatchUpParts {
  session: Session;
  link: ServerLink;
  queries: QueryClient;
  cache: ScheduleCache;
  choice: LocationChoice;
  calendar: Calendar;
  clock: ServerClock;
  time: Time;
  /** The schedules that are open on a screen or have changes in the outbox. */
  inUse: () => ReadonlySet<string>;
}

/** Fetches what the cache should hold: the user, locations, bays, and the schedules of yesterday to tomorrow. */
export class CatchUp {
  /** The last attempt failed, so what is shown may be out of date. */
  failed = false;
  readonly settled = new Signal();
  private wantsEverything = true;
  private readonly loop: RetryLoop;

  constructor(private readonly parts: CatchUpParts) {
    this.loop = new RetryLoop(parts.time, LONGEST_PAUSE_MS, () => this.attempt());
  }

  /** Fetches today's Panel and the bays, and whatever else has not been fetched yet. */
  poll(): void {
    this.loop.wake();
  }

  refreshSoon(): void {
    this.wantsEverything = true;
    this.loop.wake();
  }

  refreshNow(): Promise<void> {
    this.wantsEverything = true;
    return this.loop.hurry();
  }

  async loadDetail(id: string, signal?: AbortSignal): Promise<void> {
    const { session, cache } = this.parts;
    try {
      cache.putDetail(await session.request({ path: `/schedules/${id}`, schema: scheduleDetailSchema, signal }));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'not_found' && cache.schedules.has(id)) cache.drop([id]);
      throw error;
    }
  }

  stop(): void {
    this.loop.stop();
  }

  private async attempt(): Promise<void> {
    // The link wakes this again when the server is back.
    if (this.parts.link.offline) return;
    if (this.wantsEverything) this.parts.queries.removeQueries({ queryKey: QUERY_KEY });
    this.wantsEverything = false;
    try {
      await this.fetchAll();
    } catch (error) {
      this.wantsEverything = true;
      this.settle(true);
      throw error;
    }
  }

  private settle(failed: boolean): void {
    this.failed = failed;
    this.settled.emit();
  }

  private async fetchAll(): Promise<void> {
    const { session, cache, choice, calendar, clock } = this.parts;
    await this.read(['directory'], 'once', async () => {
      const [user, locations] = await Promise.all([
        session.request({ path: '/me', schema: userSchema }),
        session.request({ path: '/locations', schema: locationsSchema }),
      ]);
      session.updateUser(user);
      cache.setLocations(locations.items);
    });

    const { selectedId, inView } = choice;
    const todays = new Set(inView.map(({ timezone }) => calendar.today(timezone).day));
    const doubtful = new Set<string>();
    const fetchDay = (day: Day): Promise<void> =>
      this.read([selectedId, day], todays.has(day) ? 'always' : 'once', async () => {
        for (const id of await this.fetchDay(selectedId, inView, day)) doubtful.add(id);
      });

    await Promise.all([
      this.read(['bays'], 'always', async () =>
        cache.setBays((await session.request({ path: '/bays', schema: baysSchema })).items),
      ),
      ...[...todays].map(fetchDay),
    ]);
    cache.markCurrent(
      inView.map(({ id }) => id),
      clock.now(),
    );
    this.settle(false);

    const neighbours = new Set([...todays].flatMap((day) => [shiftDay(day, -1), shiftDay(day, 1)]));
    await Promise.all([...neighbours].filter((day) => !todays.has(day)).map(fetchDay));
    await this.reloadInUse(doubtful);
    this.dropOldDays();
  }

  /** What is read `once` stays fresh until everything is wanted again. */
  private async read(
    key: readonly unknown[],
    when: 'once' | 'always',
    fetchIntoCache: () => Promise<void>,
  ): Promise<void> {
    await this.parts.queries.fetchQuery({
      queryKey: [...QUERY_KEY, this.parts.session.owner.userId, when, ...key],
      queryFn: () => fetchIntoCache().then(() => true),
      staleTime: when === 'once' ? Infinity : 0,
      gcTime: Infinity,
      retry: false,
    });
  }

  /** Gives the schedules in use that the day no longer lists. The others that it no longer lists are dropped. */
  private async fetchDay(locationId: string | null, locations: readonly Location[], day: Day): Promise<string[]> {
    const { session, cache, inUse } = this.parts;
    const { revision } = cache;
    const query = { locationId: locationId ?? undefined, date: day };
    const { items, carriedOver } = await session.request({ path: '/schedules', query, schema: panelSchema });
    const listed = [...items, ...carriedOver];
    cache.put(listed);

    const listedIds = new Set(listed.map(({ id }) => id));
    const spans = new Map(locations.map(({ id, timezone }) => [id, spanOfDays(day, day, timezone)]));
    const gone = [...cache.schedules.values()]
      .filter((schedule) => {
        const span = spans.get(schedule.locationId);
        if (!span || listedIds.has(schedule.id) || cache.hasChangedSince(schedule.id, revision)) return false;
        return panelGroupOf(schedule, span) !== null;
      })
      .map(({ id }) => id);
    const used = inUse();
    cache.drop(gone.filter((id) => !used.has(id)));
    return gone.filter((id) => used.has(id));
  }

  private async reloadInUse(doubtful: ReadonlySet<string>): Promise<void> {
    const { cache, inUse } = this.parts;
    const ids = [...inUse()].filter((id) => doubtful.has(id) || !cache.schedules.has(id));
    await Promise.allSettled(ids.map((id) => this.loadDetail(id)));
  }

  private dropOldDays(): void {
    const { cache, calendar, inUse } = this.parts;
    const used = inUse();
    const days = new Map(cache.directory.locations?.map(({ id, timezone }) => [id, calendar.today(timezone)]));
    const old = [...cache.schedules.values()].filter((schedule) => {
      const today = days.get(schedule.locationId);
      if (!today || used.has(schedule.id) || cache.details.has(schedule.id)) return false;
      return !isWithin(today.cachedSpan, schedule.slotStart) && panelGroupOf(schedule, today.span) === null;
    });
    cache.drop(old.map(({ id }) => id));
  }
}
