import { randomUUID } from 'node:crypto';

import { toInstant } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import type { Context } from '../context';
import { BACKUP_FORMAT, BACKUP_KIND, countInto, PHOTO_TABLE, readTables } from './format';
import type { Contents, Entry, Header } from './format';

const BATCH_ROWS = 500;

/**
 * Emits a backup line by line. It needs the embedded database, whose one connection keeps the cursors and lets no
 * write in between them. The shift waits only while they are declared: a cursor "with hold" sets its rows aside at
 * the commit, and is then read between other requests.
 */
export async function dumpDatabase({ database, now, emit }: Context): Promise<Contents> {
  const { migrations, cursors } = await database.asOwner(async (tx) => {
    const applied = await tx.rows(sql<{ name: string }>`select name from schema_migrations order by name`);
    const declared = (await readTables(tx)).map(({ name: table }) => {
      const cursor = `backup_${randomUUID().replaceAll('-', '')}`;
      // Photos are most of the bytes and never change, so only their ids are set aside.
      const row = table === PHOTO_TABLE ? sql`attachment_id` : sql`stored`;
      tx.enqueue(sql`declare ${sql.id(cursor)} cursor with hold for select ${row} as row from ${sql.id(table)} stored`);
      return { table, cursor };
    });
    return { migrations: applied.map(({ name }) => name), cursors: declared };
  });

  const read = async (text: string, values: string[] = []): Promise<string[]> =>
    (await database.runAlone<{ row: string }>(text, values)).map(({ row }) => row);

  async function nextRows(table: string, cursor: string): Promise<string[]> {
    if (table !== PHOTO_TABLE) return read(`fetch ${BATCH_ROWS} from ${cursor}`);
    const [id] = await read(`fetch 1 from ${cursor}`);
    if (id === undefined) return [];
    const photo = await read(`select stored as row from ${PHOTO_TABLE} stored where attachment_id = $1`, [id]);
    if (photo.length === 0) throw new Error(`The photo ${id} went missing during the backup`);
    return photo;
  }

  const write = (line: Header | Entry): Promise<void> => emit(JSON.stringify(line));
  const contents = { createdAt: toInstant(now()), schedules: 0, photos: 0 };
  try {
    await write({ kind: BACKUP_KIND, format: BACKUP_FORMAT, createdAt: contents.createdAt, migrations });
    let totalRows = 0;
    for (const { table, cursor } of cursors) {
      for (let rows; (rows = await nextRows(table, cursor)).length > 0; totalRows += rows.length) {
        await write({ table, rows });
        countInto(contents, table, rows.length);
      }
    }
    await write({ totalRows });
    return contents;
  } finally {
    await database.runAlone(cursors.map(({ cursor }) => `close ${cursor};`).join(''));
  }
}
