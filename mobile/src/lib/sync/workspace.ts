import { HOUR_MS, isOnSite, type LiveEvent, type Schedule } from '@dock-scheduling/domain';
import type { QueryClient } from '@tanstack/react-query';

import { CacheFiles, removeCaches } from '../cache/cache-files';
import { Calendar } from '../cache/calendar';
import { CatchUp, isCatchUpKey } from '../cache/catch-up';
import { LocationChoice } from '../cache/location-choice';
import { Projector } from '../cache/projector';
import { ScheduleCache } from '../cache/schedule-cache';
import { ApiError } from '../http/api-error';
import type { ServerLink } from '../http/server-link';
import { LiveSocket } from '../live/live-socket';
import { Announcer } from '../outbox/announcer';
import { Outbox } from '../outbox/outbox';
import { outboxItemSchema } from '../outbox/outbox-item';
import { Recorder } from '../outbox/recorder';
import { Sender } from '../outbox/sender';
import { photoEntrySchema, PhotoQueue } from '../photos/photo-queue';
import type { Session } from '../session/session';
import { ownedPrefix } from '../storage/layout';
import { Shelf } from '../storage/shelf';
import type { Cancel, Ports } from './ports';
import { Presenter } from './presenter';
import { ignore } from './serial';
import type { ServerClock } from './server-clock';
import type { Signal } from './signal';
import { throttle } from './throttle';
import type { ApiCall, SyncNotice } from './types';
import { publish, type Views } from './views';

const POLL_MS = 15_000;
/** Events can be lost without the socket dropping, so every so many polls everything is fetched regardless. */
const POLLS_PER_FULL_REFRESH = 12;
const REFETCH_SCREENS_MS = 2000;
const OUT_OF_VIEW_RANK = 1000 * HOUR_MS;

export function detailQueryKey(scheduleId: string): string[] {
  return ['sync', 'detail', scheduleId];
}

export interface Surroundings {
  ports: Ports;
  link: ServerLink;
  clock: ServerClock;
  queries: QueryClient;
  views: Views;
  notices: Signal<SyncNotice>;
  liveEvents: Signal<LiveEvent>;
}

/** Everything that belongs to one signed-in user, wired together. None of it is shared with the next. */
export class Workspace {
  readonly cache = new ScheduleCache();
  readonly catchUp: CatchUp;
  readonly outbox: Outbox;
  readonly recorder: Recorder;
  readonly photos: PhotoQueue;
  private readonly choice: LocationChoice;
  private readonly cacheFiles: CacheFiles;
  private readonly sender: Sender;
  private readonly live: LiveSocket;
  private readonly presenter: Presenter;
  private readonly refetchScreens: () => void;
  private readonly onScreen: string[] = [];
  private stopListening: Cancel = ignore;
  private cancelPoll: Cancel = ignore;

  constructor(
    readonly session: Session,
    private readonly around: Surroundings,
  ) {
    const { ports, link, clock, notices } = around;
    const { cache } = this;
    const { owner } = session;
    const now = (): number => clock.now();
    const announce = (notice: SyncNotice): void => notices.emit(notice);
    const calendar = new Calendar(now);
    const choice = new LocationChoice(cache, ports.storage, owner);
    const cacheFiles = new CacheFiles(cache, ports, owner, () => this.ranking());
    const shelving = { storage: ports.storage, makeRoom: () => cacheFiles.evict() };
    const outbox = new Outbox({
      shelf: new Shelf({ ...shelving, prefix: ownedPrefix('outbox', owner), schema: outboxItemSchema }),
      now,
      newKey: ports.newKey,
      isDock: (id) => cache.bays.get(id)?.kind !== 'parking',
    });
    const projector = new Projector(cache, outbox);
    const photoShelf = new Shelf({ ...shelving, prefix: ownedPrefix('photos', owner), schema: photoEntrySchema });

    this.choice = choice;
    this.cacheFiles = cacheFiles;
    this.outbox = outbox;
    this.catchUp = new CatchUp({ ...around, ...ports, session, cache, choice, calendar, inUse: () => this.inUse() });
    this.recorder = new Recorder({ outbox, cache, projector, clock, loadDetail: (id) => this.catchUp.loadDetail(id) });
    this.sender = new Sender({ outbox, session, link, cache, cacheFiles, clock, time: ports.time });
    this.photos = new PhotoQueue({ ...ports, shelf: photoShelf, session, link, cache, clock, announce });
    this.live = new LiveSocket(session, ports);
    this.presenter = new Presenter({
      views: around.views,
      session,
      cache,
      choice,
      calendar,
      outbox,
      projector,
      photos: this.photos,
    });

    // A route that never answers takes the link down and up again, which would ask for it round and round.
    this.refetchScreens = throttle(ports.time, REFETCH_SCREENS_MS, () => {
      if (!session.hasEnded)
        void around.queries.invalidateQueries({ predicate: ({ queryKey }) => !isCatchUpKey(queryKey) });
    });

    const announcer = new Announcer(outbox, cache, now, announce);
    this.recorder.losesBay.listen((item) => announcer.bayLost(item));
    this.sender.answered.listen((verdicts) => announcer.answered(verdicts));
  }

  /** Resolves once what is stored is on screen. The network is not waited for. */
  async open(): Promise<void> {
    const { link, views, ports } = this.around;
    await Promise.all([this.cacheFiles.open(), this.choice.open(), this.loadQueues()]);
    this.presenter.draw();

    this.cache.changed.listen(() => this.presenter.drawSoon());
    this.photos.changed.listen(() => this.presenter.drawSoon());
    this.outbox.changed.listen(() => {
      this.presenter.drawSoon();
      this.sender.wake();
    });
    this.catchUp.settled.listen(() => {
      if (!this.session.hasEnded) publish(views.connection, { behind: this.catchUp.failed });
      this.storeCache();
    });
    this.sender.answered.listen((verdicts) => {
      for (const { item } of verdicts) if (item.change.action === 'notes') this.reloadDetail(item.scheduleId);
    });
    this.photos.uploaded.listen(({ scheduleId }) => this.reloadDetail(scheduleId));
    this.live.events.listen((event) => this.receive(event));
    this.live.dropped.listen(() => void link.check());
    this.stopListening = link.changed.listen(() => {
      if (!link.offline) this.resume();
    });
    removeCaches(ports.storage, this.session.owner).catch(ignore);
    this.resume();
    this.pollLater(1);
  }

  /** The queues stay in storage for the user's return. The cache does not. */
  async close(): Promise<void> {
    this.session.end();
    this.stopListening();
    this.cancelPoll();
    this.live.close();
    for (const worker of [this.catchUp, this.sender, this.photos]) worker.stop();
    await this.recorder.idle();
    await this.cacheFiles
      .closeAndRemove()
      .then(() => this.outbox.releaseAccepted(this.outbox.acceptedCount))
      .catch(ignore);
  }

  async request<T = void>(call: ApiCall<T>): Promise<T> {
    try {
      return await this.session.request(call);
    } catch (error) {
      if (error instanceof ApiError && error.schedule) this.cache.putDetail(error.schedule);
      throw error;
    }
  }

  selectLocation(id: string | null): void {
    this.choice.select(id);
    this.cacheFiles.markAllDirty();
    this.presenter.draw();
    void this.catchUp.refreshNow();
  }

  /** Keeps a schedule cached while a screen shows it, whatever its day. */
  holdOnScreen(scheduleId: string): Cancel {
    this.onScreen.push(scheduleId);
    return () => void this.onScreen.splice(this.onScreen.indexOf(scheduleId), 1);
  }

  /** Sends and fetches at once, whatever pause was running. */
  async syncNow(): Promise<void> {
    const { link } = this.around;
    if (link.offline) await link.check();
    await this.loadQueues();
    this.sender.sendNow();
    this.photos.sendNow();
    this.live.connect();
    await this.catchUp.refreshNow();
  }

  storeCache(): void {
    this.cacheFiles.flush().catch(ignore);
  }

  tick(): void {
    if (!this.presenter.hasDayChanged()) return;
    this.presenter.draw();
    this.catchUp.poll();
  }

  private async loadQueues(): Promise<void> {
    await Promise.allSettled([this.outbox.load(), this.photos.load()]);
  }

  private resume(): void {
    this.sender.wake();
    this.photos.wake();
    this.live.connect();
    this.refetch();
  }

  private refetch(): void {
    this.catchUp.refreshSoon();
    this.refetchScreens();
  }

  private reloadDetail(scheduleId: string): void {
    void this.around.queries.invalidateQueries({ queryKey: detailQueryKey(scheduleId) });
  }

  private receive(event: LiveEvent): void {
    if (event.type === 'schedule.updated') this.cache.put([event.schedule]);
    if (event.type === 'schedule.annotated') this.reloadDetail(event.scheduleId);
    if (event.type === 'ready' || event.type === 'resync') this.refetch();
    if (event.type === 'heartbeat') this.markCurrent();
    this.around.liveEvents.emit(event);
  }

  /** While events arrive, a Panel that has been fetched stays current. */
  private markCurrent(): void {
    const { link, clock } = this.around;
    if (link.offline || this.catchUp.failed) return;
    // Events carry no time, so after a jump of the phone's clock the server is asked for it.
    if (!clock.isConfirmed()) return void link.check();
    const fetched = this.choice.inView.map(({ id }) => id).filter((id) => id in this.cache.directory.updatedAt);
    this.cache.markCurrent(fetched, clock.now());
  }

  private pollLater(count: number): void {
    this.cancelPoll = this.around.ports.time.after(POLL_MS, () => {
      if (count % POLLS_PER_FULL_REFRESH === 0) this.catchUp.refreshSoon();
      else if (!this.live.isUp) this.catchUp.poll();
      this.pollLater(count + 1);
    });
  }

  private inUse(): Set<string> {
    const { pending, conflicts } = this.outbox.lanes;
    const items = [...pending, ...conflicts.map(({ refused }) => refused)];
    return new Set([...this.onScreen, ...items.map(({ scheduleId }) => scheduleId)]);
  }

  /** What is being worked on comes first, then the locations in view, each by how near its slot is. */
  private ranking(): (schedule: Schedule) => number {
    const used = this.inUse();
    const inView = new Set(this.choice.inView.map(({ id }) => id));
    const now = this.around.clock.now();
    return ({ id, locationId, status, slotStart }) => {
      if (used.has(id)) return -1;
      const distance = isOnSite(status) ? 0 : Math.abs(Date.parse(slotStart) - now);
      return inView.has(locationId) ? distance : OUT_OF_VIEW_RANK + distance;
    };
  }
}
