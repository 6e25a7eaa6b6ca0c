import type { Span } from '@dock-scheduling/domain';
import { shallow } from 'zustand/vanilla/shallow';

import { drawRows, drawSections } from '../cache/board';
import type { Calendar } from '../cache/calendar';
import type { LocationChoice } from '../cache/location-choice';
import type { Projector } from '../cache/projector';
import type { ScheduleCache } from '../cache/schedule-cache';
import type { Outbox } from '../outbox/outbox';
import type { PhotoQueue } from '../photos/photo-queue';
import type { Session } from '../session/session';
import { publish, type Views } from './views';

export interface PresenterParts {
  views: Views;
  session: Session;
  cache: ScheduleCache;
  choice: LocationChoice;
  calendar: Calendar;
  outbox: Outbox;
  projector: Projector;
  photos: PhotoQueue;
}

/** Works out the screens' state from the cache and the queues. There is nothing to roll back: it is drawn anew. */
export class Presenter {
  private todays: ReadonlyMap<string, Span> = new Map();
  private isDue = false;

  constructor(private readonly parts: PresenterParts) {}

  /** Draws once for all the changes of this turn, so that a reply and its item's leaving show together. */
  drawSoon(): void {
    if (this.isDue) return;
    this.isDue = true;
    void Promise.resolve().then(() => this.draw());
  }

  hasDayChanged(): boolean {
    return !shallow(this.todays, this.spansInView());
  }

  draw(): void {
    const { views, session, cache, choice, outbox, projector, photos } = this.parts;
    this.isDue = false;
    if (session.hasEnded) return;
    const { waiting, setAside, conflicts } = outbox.lanes;
    const queue = { waiting, setAside, conflicts, unreadable: outbox.unreadable + photos.unreadable };
    const { locations, updatedAt } = cache.directory;
    const updates = choice.inView.flatMap(({ id }) => updatedAt[id] ?? []);
    const previous = views.board.getState();
    const projection = projector.current();
    const rows = drawRows(cache, projection, queue, previous.rows);
    this.todays = this.spansInView();
    const sections = drawSections(rows, this.todays, previous.sections);
    const isFetched = locations !== null && updates.length === this.todays.size;

    if (locations) publish(views.location, { locations, selectedId: choice.selectedId });
    publish(views.connection, { lastUpdatedAt: updates.length > 0 ? Math.min(...updates) : null });
    publish(views.queue, { ...queue, photos: photos.entries });
    views.board.setState({
      isLoaded: isFetched && (sections.length > 0 || this.coversToday()),
      sections,
      rows,
      details: cache.details,
      projection,
    });
  }

  /** A cache from before yesterday knows nothing of today, and must not pass for a day without deliveries. */
  private coversToday(): boolean {
    const { cache, choice, calendar } = this.parts;
    return choice.inView.every(
      ({ id, timezone }) =>
        (cache.directory.updatedAt[id] ?? 0) >= Date.parse(calendar.today(timezone).cachedSpan.start),
    );
  }

  private spansInView(): Map<string, Span> {
    const { choice, calendar } = this.parts;
    return new Map(choice.inView.map(({ id, timezone }) => [id, calendar.today(timezone).span]));
  }
}
