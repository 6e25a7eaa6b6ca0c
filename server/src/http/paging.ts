import type { z } from 'zod';

import { Refusal } from '../refusal';

export interface PageRow {
  /** The item as JSON text. */
  item: string;
  /** The values that the list is sorted by. */
  position: string[];
}

/** Gives the position that a page starts after. */
export function readCursor<T>(cursor: string | undefined, position: z.ZodType<T>): T | undefined {
  if (!cursor) return undefined;
  const parsed = position.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parsed.success) throw new Refusal('invalid_input', 'cursor: Must be the nextCursor of the page before');
  return parsed.data;
}

/** A page as JSON text. Read one row more than `limit`, which tells whether another page follows. */
export function pageJson(rows: readonly PageRow[], limit: number, extra?: object): string {
  const shown = rows.slice(0, limit);
  const last = rows.length > limit ? shown.at(-1) : undefined;
  const nextCursor = last ? Buffer.from(last.position.join(' ')).toString('base64url') : null;
  return `{"items":[${shown.map(({ item }) => item).join(',')}],${JSON.stringify({ nextCursor, ...extra }).slice(1)}`;
}
