import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { sampleId } from '../src/sites/sample-site';
import { bayId, booking, NORTH, RIVAL, scheduleIn, SOUTH, type Client } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const south = await site.as('south-coordinator');
const rival = await site.as('coordinator@rival.test');
const NORTH_COORDINATOR = sampleId('coordinator@acme.test');
const CLOSED_TABLES = ['credentials', 'schema_migrations', 'sessions', 'settings', 'sign_in_attempts'];

let north, southern, rivals;

/** Puts a row of this user's into every table that holds their work. */
async function work(user: Client, locationId: string) {
  const schedule = await scheduleIn(
    user,
    'unloading',
    booking(START, {
      locationId,
      orders: [{ number: 'PO-1', expectedDate: '2027-01-06' }],
      invoices: [{ number: '1', issueDate: '2027-01-06', totalAmount: 1 }],
    }),
  );
  const note = await user.post(`/schedules/${schedule.id}/notes`, { body: 'Private' }, randomUUID());
  await user.post('/device-tokens', { platform: 'ios', token: randomUUID() });
  const photo = [randomUUID(), locationId];
  await site.sql(
    `insert into attachments (id, location_id, schedule_id, created_by, storage_path, mime_type, caption, created_at)
     values ($1, $2, $3, $4, '', '', '', now())`,
    [...photo, schedule.id, note.body.authorId],
  );
  await site.sql(
    `insert into attachment_files (attachment_id, location_id, content, thumbnail) values ($1, $2, '', '')`,
    photo,
  );
  return schedule;
}

async function asAppRole(user: Client, text: string) {
  const identity = await site.services.tokens.verify(user.accessToken!);
  return site.services.database.asUser(identity, (tx) => tx.rows<Record<string, unknown>>(sql.raw(text)));
}

beforeEach(async () => {
  [north, southern, rivals] = [await work(site.coordinator, NORTH), await work(south, SOUTH), await work(rival, RIVAL)];
});

test("with no filter, the app's role gets only the user's rows, in every table", async () => {
  const relations = await site.sql(
    `select relname as name, relrowsecurity and relforcerowsecurity as forced from pg_class
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'v', 'm', 'p')`,
  );
  expect(relations.length).toBeGreaterThan(20);
  for (const { name, forced } of relations) {
    const read = asAppRole(site.coordinator, `select * from ${name}`);
    if (CLOSED_TABLES.includes(name)) {
      await expect(read, name).rejects.toThrow('permission denied');
      continue;
    }
    const everything = await site.sql(`select * from ${name}`);
    const own = everything.filter((row) => {
      if (name === 'companies' || name === 'locations') return [sampleId('Acme'), NORTH].includes(row.id);
      if (name !== 'user_locations' && 'user_id' in row) return row.user_id === NORTH_COORDINATOR;
      return 'location_id' in row ? row.location_id === NORTH : row.company_id === sampleId('Acme');
    });
    const visible = await read;
    expect([forced, own.length > 0, own.length < everything.length], name).toEqual([true, true, true]);
    expect(new Set(visible), name).toEqual(new Set(own));
  }
});

test("the app's role sees nothing when no user is set, also right after another user's request", async () => {
  await site.coordinator.get('/schedules');
  const rows = await site.services.database.asOwner((tx) => {
    tx.enqueue(sql`set local role dock_app`);
    return tx.rows(sql`select id from schedules union all select id from users union all select id from locations`);
  });
  expect(rows).toEqual([]);
});

test("the app's role cannot write across the line", async () => {
  const attempt = (text: string) => asAppRole(site.coordinator, text);
  const note = (location: string) =>
    `insert into notes (id, schedule_id, location_id, body, author_id, created_at)
     values (gen_random_uuid(), '${rivals.id}', '${location}', 'x', '${NORTH_COORDINATOR}', now())`;
  expect(await attempt(`update schedules set driver_name = 'x' returning id`)).toEqual([{ id: north.id }]);
  await expect(attempt(note(RIVAL))).rejects.toThrow('row-level security');
  await expect(attempt(note(NORTH))).rejects.toThrow('foreign key');
  await expect(attempt(`update schedules set supplier_id = '${rivals.supplierId}'`)).rejects.toThrow('foreign key');
  await expect(attempt(`update schedules set bay_id = '${bayId('P1', 'South DC')}'`)).rejects.toThrow('foreign key');
  await expect(attempt(`update users set role = 'admin'`)).rejects.toThrow('permission denied');
  await expect(attempt(`select enter_session(gen_random_uuid())`)).rejects.toThrow('permission denied');
});

test.each([`update history_events set type = 'x'`, 'delete from history_events', 'truncate history_events'])(
  'not even the owner may %s',
  async (text) => {
    await expect(asAppRole(site.coordinator, text)).rejects.toThrow('permission denied');
    await expect(site.sql(text)).rejects.toThrow('History is append-only');
  },
);

test("another location's or company's rows answer 404 and reach no list", async () => {
  const { coordinator } = site;
  for (const foreign of [southern, rivals]) {
    const replies = [
      await coordinator.get(`/schedules/${foreign.id}`),
      await coordinator.get(`/schedules?locationId=${foreign.locationId}`),
      await coordinator.get(`/bays?locationId=${foreign.locationId}`),
      await coordinator.write(foreign, 'transition', { step: 'verifying' }),
      await coordinator.write(foreign, 'cancel'),
      await coordinator.post(`/schedules/${foreign.id}/notes`, { body: 'Hello' }),
    ];
    for (const { status, body } of replies)
      expect([status, body]).toEqual([404, { code: 'not_found', message: 'Not found' }]);
  }
  expect((await coordinator.get('/schedules')).body.items).toEqual([north]);
  expect(new Set((await coordinator.get('/bays')).body.items.map((bay) => bay.locationId))).toEqual(new Set([NORTH]));
});
