import type { Location } from '@dock-scheduling/domain';
import { z } from 'zod';

import { encodeRecord, ownedPrefix, type Owner } from '../storage/layout';
import { readRecord } from '../storage/records';
import type { KeyValueStore } from '../sync/ports';
import { ignore } from '../sync/serial';
import type { ScheduleCache } from './schedule-cache';

const storedChoiceSchema = z.object({ locationId: z.string().nullable() });

/** Which location the user works in. It is remembered across sign-outs. */
export class LocationChoice {
  private chosen: string | null | undefined;
  private readonly key: string;

  constructor(
    private readonly cache: ScheduleCache,
    private readonly storage: KeyValueStore,
    owner: Owner,
  ) {
    this.key = `${ownedPrefix('location', owner)}choice`;
  }

  /** Null is "All locations". A choice that the user no longer has gives way to their first location. */
  get selectedId(): string | null {
    const locations = this.cache.directory.locations ?? [];
    if (this.chosen === null && locations.length > 1) return null;
    return (locations.find(({ id }) => id === this.chosen) ?? locations[0])?.id ?? null;
  }

  get inView(): Location[] {
    const { selectedId } = this;
    return (this.cache.directory.locations ?? []).filter(({ id }) => selectedId === null || id === selectedId);
  }

  async open(): Promise<void> {
    this.chosen = (await readRecord(this.storage, this.key, storedChoiceSchema).catch(ignore))?.locationId;
  }

  select(locationId: string | null): void {
    this.chosen = locationId;
    this.storage.write(this.key, encodeRecord({ locationId })).catch(ignore);
  }
}
