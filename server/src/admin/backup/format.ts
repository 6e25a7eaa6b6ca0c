import { sql } from 'kysely';
import { z } from 'zod';

import type { Transaction } from '../../db/transaction';

/**
 * A backup is gzipped lines of JSON: the header, batches of rows in an order that the foreign keys accept, and the
 * trailer. Rows are in PostgreSQL's own text form, so a backup outlives the version of the engine that wrote it.
 */
export const BACKUP_KIND = 'dock-scheduling backup';
export const BACKUP_FORMAT = 1;

export const headerSchema = z.object({
  kind: z.literal(BACKUP_KIND),
  format: z.number(),
  createdAt: z.string(),
  /** The schema that the rows fit. */
  migrations: z.array(z.string()),
});
export type Header = z.infer<typeof headerSchema>;

export const entrySchema = z.union([
  z.object({ table: z.string(), rows: z.array(z.string()) }),
  z.object({ totalRows: z.number() }),
]);
export type Entry = z.infer<typeof entrySchema>;

export interface Contents {
  createdAt: string;
  schedules: number;
  photos: number;
}

export const PHOTO_TABLE = 'attachment_files';

export function countInto(contents: Contents, table: string, rows: number): void {
  if (table === 'schedules') contents.schedules += rows;
  if (table === PHOTO_TABLE) contents.photos += rows;
}

export interface Table {
  name: string;
  /** The tables that its foreign keys point to. */
  needs: string[];
  writableColumns: string[];
  identityColumns: string[];
}

/** Read from the catalogue, so that a table added by a later migration is backed up too. */
export async function readTables(tx: Transaction): Promise<Table[]> {
  const tables = await tx.rows(sql<Table>`
    select relname as name,
      array(select confrelid::regclass::text from pg_constraint
            where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as needs,
      array(select attname::text from pg_attribute
            where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as "writableColumns",
      array(select attname::text from pg_attribute
            where attrelid = t.oid and not attisdropped and attidentity <> '') as "identityColumns"
    from pg_class t
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> 'schema_migrations' order by relname`);

  const ordered = new Set<Table>();
  const place = (table: Table): void => {
    tables.filter(({ name }) => table.needs.includes(name)).forEach(place);
    ordered.add(table);
  };
  tables.forEach(place);
  return [...ordered];
}
