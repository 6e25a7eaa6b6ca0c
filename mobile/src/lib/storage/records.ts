import type { ZodType } from 'zod';

import type { KeyValueStore } from '../sync/ports';
import { areaPrefix, decodeRecord, ownedPrefix, type Owner } from './layout';

export async function readRecord<T>(storage: KeyValueStore, key: string, schema: ZodType<T>): Promise<T | undefined> {
  const [entry] = await storage.read([key]);
  return schema.safeParse(decodeRecord(entry?.[1])).data;
}

export async function keysUnder(storage: KeyValueStore, prefix: string): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(prefix));
}

/** Counts the changes and photos that wait for anyone but `owner`, without reading them. */
export async function countOthersUnsent(storage: KeyValueStore, owner: Owner | null): Promise<number> {
  const areas = ['outbox', 'photos'] as const;
  return (await storage.keys()).filter((key) =>
    areas.some((area) => key.startsWith(areaPrefix(area)) && !(owner && key.startsWith(ownedPrefix(area, owner)))),
  ).length;
}
