import { readFileSync } from 'node:fs';

import { MINUTE_MS } from '@dock-scheduling/domain';
import { expect, test } from 'vitest';

import { Random } from '../../../e2e/simulation/world/random';
import { bookTrucks } from '../../../e2e/simulation/yard';
import {
  backend,
  bayId,
  desk,
  finish,
  handset,
  historyOf,
  pass,
  START,
  truck,
  typesOf,
  type Handset,
} from './support/yard';

/**
 * What a phone held in format 1, with its clock an hour fast and no signal. Never edit or regenerate it:
 * a release with a new format adds a fixture of its own, and must still open this one.
 */
const fixture: { scheduleIds: string[]; storage: Record<string, string>; files: Record<string, string> } = JSON.parse(
  readFileSync(new URL('./fixtures/phone-format-1.json', import.meta.url), 'utf8'),
);

/** The server makes its own ids, so the fixture's two schedules are given those of the two booked for it. */
function restoreFixture(phone: Handset, scheduleIds: string[]) {
  const renumber = (text: string) =>
    fixture.scheduleIds.reduce((result, id, index) => result.replaceAll(id, scheduleIds[index]!), text);
  for (const [key, value] of Object.entries(fixture.storage)) phone.disk.set(key, renumber(value));
  for (const [key, base64] of Object.entries(fixture.files))
    phone.documents.set(key, new Blob([Buffer.from(base64, 'base64')]));
  phone.clockErrorMs = 60 * MINUTE_MS;
  phone.loseSignal();
}

test('a phone stored in format 1 opens whole with no signal, and replays with its tap times', async () => {
  await bookTrucks(backend, new Random(1), [START, START + MINUTE_MS]);
  const [visited, contested] = (await desk.get('/schedules')).body.items;
  await pass(90 * MINUTE_MS);
  const phone = await handset(null, (fresh) => restoreFixture(fresh, [visited.id, contested.id]));

  expect(phone.session.state).toMatchObject({ status: 'signedIn', user: { authSubject: 'operator@acme.test' } });
  expect(phone.engine.clock.now()).toBeCloseTo(backend.timeline.now, -3);
  expect(phone.board.isLoaded).toBe(true);
  expect(phone.row(visited)).toMatchObject({ pending: true, bayCode: 'Dock 2', schedule: { status: 'unloading' } });
  expect(phone.board.details.get(contested.id)?.history).toHaveLength(3);
  expect(phone.queue).toMatchObject({
    unreadable: 0,
    waiting: { length: 4 },
    photos: [{ caption: 'Torn wrap', refusal: null }],
    conflicts: [
      {
        code: 'stale_write',
        refused: { plate: 'SIM0001' },
        heldBack: [{ change: { bayCode: 'P1' } }],
        byOthers: [{ actorName: 'North Coordinator' }],
      },
    ],
  });

  // The stored session is unknown to this server, as an expired one would be.
  phone.network.signal = 'good';
  await pass(MINUTE_MS);
  await phone.signIn();
  await phone.drained();
  const history = (await historyOf(visited)).filter(({ type }) => type !== 'photo_added');
  expect(history.map(({ type, at }) => `${type} ${at.slice(11, 16)}`)).toEqual([
    'arrived 13:10',
    'bay_assigned 13:20',
    'unloading 13:30',
    'note_added 13:40',
  ]);
  expect(await desk.detail(visited)).toMatchObject({
    bayId: bayId('Dock 2'),
    notes: [{ body: 'Lacre rompido – 2 pallets ✓' }],
    attachments: [{ caption: 'Torn wrap', createdAt: expect.stringContaining('T13:40:05') }],
  });
  expect(phone.queue.conflicts).toHaveLength(1);
});

test('a clock error that was stored with the queue is taken out of its taps', async () => {
  await bookTrucks(backend, new Random(1), [START, START + MINUTE_MS]);
  const [visited, contested] = (await desk.get('/schedules')).body.items;
  await pass(90 * MINUTE_MS);
  const phone = await handset(null, (fresh) => {
    restoreFixture(fresh, [visited.id, contested.id]);
    const extend = (key: string, fields: string) =>
      fresh.disk.set(key, fresh.disk.get(key)!.replace(/}$/, `,${fields}}`));
    extend('dock/clock', '"unchecked":[{"id":1799240500000,"breakMs":0}],"mistimed":[{"id":7,"aheadMs":300000}]');
    for (const key of fresh.disk.keys()) if (key.startsWith('dock/outbox/')) extend(key, '"stretch":7');
  });
  phone.network.signal = 'good';
  await pass(MINUTE_MS);
  await phone.signIn();
  await phone.drained();
  expect((await desk.detail(visited)).arrivedAt).toContain('T13:05');
});

test.each([
  ['damaged', (text: string) => text.slice(0, 40)],
  ['from a newer release', (text: string) => text.replace('"format":1', '"format":999')],
  ['missing a field', (text: string) => text.replace('"scheduleId"', '"other"')],
])('an item that is %s is kept and counted, and jams nothing', async (_name, spoil) => {
  const [spoilt, sound] = [await truck('confirmed'), await truck('confirmed')];
  const phone = await handset();
  phone.loseSignal();
  await phone.step(spoilt);
  await phone.assign(spoilt, 'Dock 1');
  await phone.step(sound);
  const [key = ''] = phone.stored('outbox');
  const text = spoil(phone.disk.get(key)!);
  phone.disk.set(key, text);

  await phone.restart();
  await phone.regainSignal();
  expect(await typesOf(sound)).toEqual(['arrived']);
  expect(phone.queue).toMatchObject({ unreadable: 1, conflicts: [{ code: 'earlier_change_refused' }] });
  await finish(phone.recorder.dismiss(phone.queue.conflicts[0]!.id));
  await phone.signOut();
  expect(phone.stored('outbox')).toEqual([key]);
  expect(phone.disk.get(key)).toBe(text);
});

test('a queue that cannot be read at start is read later, and nothing overtakes it', async () => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  phone.loseSignal();
  await phone.step(schedule);
  phone.diskFails = ({ kind, key }) => kind === 'read' && key.startsWith('dock/outbox/');
  await phone.restart();
  await expect(phone.note(schedule, 'Too early')).rejects.toThrow('Storage failed');

  phone.diskFails = () => false;
  await phone.note(schedule, 'In time');
  await phone.regainSignal();
  expect(await typesOf(schedule)).toEqual(['arrived', 'note_added']);
});
