import type { ZodType } from 'zod';

import type { KeyValueStore } from '../sync/ports';
import { ignore } from '../sync/serial';
import { decodeRecord, encodeRecord } from './layout';
import { keysUnder } from './records';

export interface Shelved {
  key: string;
  seq: number;
}

export function bySequence(a: Shelved, b: Shelved): number {
  return a.seq - b.seq || (a.key < b.key ? -1 : 1);
}

export interface ShelfOptions<T> {
  storage: KeyValueStore;
  prefix: string;
  schema: ZodType<T>;
  /** Frees what can be fetched again. */
  makeRoom: () => Promise<void>;
}

/** One user's unsent records, each under its own UUID, so that no write touches another record or another tab's. */
export class Shelf<T extends Shelved> {
  /** Records that are damaged or from a newer release. They stay in storage untouched. */
  unreadable = 0;
  private readonly known = new Set<string>();
  private lastSeq = 0;

  constructor(private readonly options: ShelfOptions<T>) {}

  /** The records not seen before: all of them at first, and later those that another browser tab has left. */
  async readNew(): Promise<T[]> {
    const { storage, prefix, schema } = this.options;
    const keys = (await keysUnder(storage, prefix)).filter((key) => !this.known.has(key));
    const records: T[] = [];
    for (const [key, text] of keys.length > 0 ? await storage.read(keys) : []) {
      if (typeof text !== 'string' || this.known.has(key)) continue;
      this.known.add(key);
      const record = schema.safeParse(decodeRecord(text)).data;
      if (record && key === prefix + record.key) records.push(record);
      else this.unreadable += 1;
    }
    for (const { seq } of records) this.lastSeq = Math.max(this.lastSeq, seq);
    return records;
  }

  /** Always rises. It follows the time where it can, which also orders the records of two tabs. */
  nextSeq(now: number): number {
    this.lastSeq = Math.max(this.lastSeq + 1, Math.floor(now));
    return this.lastSeq;
  }

  async add(record: T): Promise<void> {
    this.known.add(this.options.prefix + record.key);
    try {
      await this.rewrite(record);
    } catch {
      await this.options.makeRoom().catch(ignore);
      await this.rewrite(record);
    }
  }

  async holds(key: string): Promise<boolean> {
    return (await this.options.storage.keys()).includes(this.options.prefix + key);
  }

  rewrite(record: T): Promise<void> {
    return this.options.storage.write(this.options.prefix + record.key, encodeRecord(record));
  }

  remove(key: string): Promise<void> {
    return this.options.storage.remove(this.options.prefix + key);
  }
}
