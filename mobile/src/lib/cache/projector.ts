import { shallow } from 'zustand/vanilla/shallow';

import type { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outbox-item';
import { Projection } from './projection';
import type { ScheduleCache } from './schedule-cache';

interface Made {
  cacheState: unknown[];
  pending: readonly OutboxItem[];
  projection: Projection;
}

/** Keeps the last projection, so that a tap behind a long queue applies one change and not all of them again. */
export class Projector {
  private last: Made | undefined;

  constructor(
    private readonly cache: ScheduleCache,
    private readonly outbox: Outbox,
  ) {}

  current(): Projection {
    const { cache, last } = this;
    const { pending } = this.outbox.lanes;
    const cacheState = [cache.revision, cache.schedules.size, cache.bays];
    const isContinued =
      last && shallow(last.cacheState, cacheState) && last.pending.every((item, index) => item === pending[index]);
    const projection = isContinued
      ? last.projection.with(pending.slice(last.pending.length))
      : Projection.of(cache).with(pending);
    this.last = { cacheState, pending, projection };
    return projection;
  }
}
