import type { Schedule, ScheduleDetail } from '@dock-scheduling/domain';

import { areaPrefix, decodeRecord, encodeRecord, FORMAT, ownedPrefix, type Owner } from '../storage/layout';
import { keysUnder } from '../storage/records';
import type { Cancel, KeyValueStore, Ports } from '../sync/ports';
import { createSerial, ignore } from '../sync/serial';
import type { CacheChange, Directory, ScheduleCache } from './schedule-cache';

/** Schedules are spread over entries by the first digit of their id, so one change rewrites a sixteenth of them. */
const SHARDS = [...'0123456789abcdef'];
const DETAILS = 'details';
/** Written last and removed first, because it is what says that a Panel is cached. */
const DIRECTORY = 'directory';
const ENTRIES = [...SHARDS, DETAILS, DIRECTORY];

/** In characters, 2 million together. Android's AsyncStorage holds 6 MB, and the rest is the queue's. */
const SHARD_BUDGET = 105_000;
const DETAILS_BUDGET = 320_000;

const WRITE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 15_000;

function encodeWithin(budget: number, mostWantedFirst: readonly object[]): string {
  const texts: string[] = [];
  let room = budget;
  for (const item of mostWantedFirst) {
    const text = JSON.stringify(item);
    if (text.length >= room) continue;
    room -= text.length + 1;
    texts.push(text);
  }
  return `{"format":${FORMAT},"items":[${texts.join(',')}]}`;
}

/** Only this release's own writes are read, so they are not validated again: start-up has no time for it. */
function decodeItems<T>(text: string | null | undefined): T[] | undefined {
  const items = (decodeRecord(text) as { items?: unknown } | undefined)?.items;
  return Array.isArray(items) ? (items as T[]) : undefined;
}

/** Removes every user's cache, or all but one's. */
export async function removeCaches(storage: KeyValueStore, except?: Owner): Promise<void> {
  const keys = await keysUnder(storage, areaPrefix('cache'));
  const doomed = keys.filter((key) => !except || !key.startsWith(ownedPrefix('cache', except)));
  doomed.sort((a, b) => Number(b.endsWith(DIRECTORY)) - Number(a.endsWith(DIRECTORY)));
  for (const key of doomed) await storage.remove(key);
}

/** Keeps a bounded copy of the cache in storage, for a start with no signal. */
export class CacheFiles {
  private readonly dirty = new Set<string>();
  private readonly serial = createSerial();
  private readonly prefix: string;
  private cancelWrite: Cancel | null = null;
  private closed = false;

  constructor(
    private readonly cache: ScheduleCache,
    private readonly ports: Pick<Ports, 'storage' | 'time'>,
    owner: Owner,
    /** When not all fit, those of the lowest rank are stored. */
    private readonly ranking: () => (schedule: Schedule) => number,
  ) {
    this.prefix = ownedPrefix('cache', owner);
  }

  /** A cache that cannot be read is only a slower start. */
  async open(): Promise<void> {
    await this.restore().catch(() => this.markAllDirty());
    this.cache.changed.listen((change) => this.markDirty(change));
  }

  /** Resolves once storage holds nothing older than the cache does now. */
  flush(): Promise<void> {
    return this.serial(async () => {
      for (const entry of ENTRIES) {
        if (this.closed) throw new Error('The cache is closed');
        if (!this.dirty.delete(entry)) continue;
        try {
          await this.ports.storage.write(this.prefix + entry, this.encode(entry));
        } catch (error) {
          this.dirty.add(entry);
          this.writeLater(RETRY_DELAY_MS);
          throw error;
        }
      }
    });
  }

  /** Gives the cache's room to the queue. It is written again if it still fits. */
  evict(): Promise<void> {
    return this.serial(async () => {
      this.markAllDirty();
      this.writeLater(WRITE_DELAY_MS);
      await removeCaches(this.ports.storage);
    });
  }

  closeAndRemove(): Promise<void> {
    this.closed = true;
    this.cancelWrite?.();
    return this.evict();
  }

  private async restore(): Promise<void> {
    const texts = new Map(await this.ports.storage.read(ENTRIES.map((entry) => this.prefix + entry)));
    const shards = SHARDS.map((shard) => decodeItems<Schedule>(texts.get(this.prefix + shard)));
    const directory = decodeRecord(texts.get(this.prefix + DIRECTORY)) as Directory | undefined;
    const isWhole = shards.every((shard) => shard !== undefined);
    if (directory) {
      // With a part missing, the Panel must not pass for complete.
      const { locations, bays, updatedAt } = directory;
      this.cache.setDirectory({ locations, bays, updatedAt: isWhole ? { ...updatedAt } : {} });
    }
    if (!isWhole) this.markAllDirty();
    this.cache.put(shards.flatMap((shard) => shard ?? []));
    const details = decodeItems<ScheduleDetail>(texts.get(this.prefix + DETAILS)) ?? [];
    for (const detail of details.reverse()) if (this.cache.schedules.has(detail.id)) this.cache.putDetail(detail);
  }

  private encode(entry: string): string {
    if (entry === DIRECTORY) return encodeRecord(this.cache.directory);
    if (entry === DETAILS) return encodeWithin(DETAILS_BUDGET, [...this.cache.details.values()].reverse());
    const rank = this.ranking();
    const ranked = [...this.cache.schedules.values()]
      .filter(({ id }) => id.startsWith(entry))
      .map((schedule) => ({ schedule, rank: rank(schedule) }))
      .sort((a, b) => a.rank - b.rank);
    return encodeWithin(
      SHARD_BUDGET,
      ranked.map(({ schedule }) => schedule),
    );
  }

  private markDirty(change: CacheChange): void {
    if (change.part === 'schedules') for (const id of change.ids) this.dirty.add(id.charAt(0));
    else this.dirty.add(change.part);
    this.writeLater(WRITE_DELAY_MS);
  }

  markAllDirty(): void {
    for (const entry of ENTRIES) this.dirty.add(entry);
  }

  private writeLater(delayMs: number): void {
    if (this.closed) return;
    this.cancelWrite ??= this.ports.time.after(delayMs, () => {
      this.cancelWrite = null;
      this.flush().catch(ignore);
    });
  }
}
