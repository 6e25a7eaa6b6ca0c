import { randomUUID } from 'node:crypto';

import { LIMITS, MINUTE_MS, toInstant, type Schedule } from '@dock-scheduling/domain';
import { expect, test } from 'vitest';

import { accepted, bayId } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const { operator, clock } = site;
const step = (name: string) => ({ action: 'transition', step: name });
const dock = (code: string) => ({ action: 'bay', bayId: bayId(code) });

/** Items that build on one another, tapped a minute apart. */
function chain(schedule: Schedule, ...changes: object[]) {
  const keys = changes.map(() => randomUUID());
  return changes.map((change, index) => ({
    key: keys[index],
    scheduleId: schedule.id,
    occurredAt: toInstant(START + (index + 1) * MINUTE_MS),
    ...(index === 0 ? { expectedUpdatedAt: schedule.updatedAt } : { after: keys[index - 1] }),
    ...change,
  }));
}

const replay = async (items: unknown[]) =>
  accepted(await operator.post('/replay', { sentAt: toInstant(clock.time), items })).items;
const verdicts = (results) => results.map(({ status, body }) => body.code ?? status);

test('a whole visit applies in order with its tap times, and a second sending changes nothing', async () => {
  const schedule = await site.schedule('confirmed');
  const items = chain(
    schedule,
    step('arrived'),
    dock('Dock 2'),
    step('unloading'),
    step('verifying'),
    step('received'),
  );
  clock.time += 40 * MINUTE_MS;
  const results = await replay(items);
  expect(results.map((result) => [result.key, result.status])).toEqual(items.map((item) => [item.key, 200]));
  clock.time += MINUTE_MS;
  expect(await replay(items)).toEqual(results);
  const { history } = await operator.detail(schedule);
  expect(history.slice(2).map((event) => [event.changeKey, event.at])).toEqual(
    items.map((item) => [item.key, item.occurredAt]),
  );
});

test('an item sent by its own route and then in a batch is one write', async () => {
  const [item] = chain(await site.schedule('confirmed'), step('arrived'));
  const { key, scheduleId, ...fields } = item;
  const alone = await operator.post(
    `/schedules/${scheduleId}/transition`,
    { sentAt: toInstant(START), ...fields },
    key,
  );
  clock.time += MINUTE_MS;
  expect(await replay([item])).toEqual([{ key, status: 200, body: alone.body }]);
});

test('receiving one truck frees its dock for the next in the same batch', async () => {
  const [leaving, waiting] = [await site.schedule('verifying', {}, bayId('Dock 2')), await site.schedule('arrived')];
  expect(verdicts(await replay([...chain(leaving, step('received')), ...chain(waiting, dock('Dock 2'))]))).toEqual([
    200, 200,
  ]);
});

test('a refused or malformed item holds back only what builds on it', async () => {
  const [changed, untouched] = [await site.schedule('confirmed'), await site.schedule('confirmed')];
  await site.coordinator.write(changed, 'cancel');
  const note = { key: randomUUID(), scheduleId: changed.id, action: 'notes', body: 'It came anyway' };
  const results = await replay([
    ...chain(changed, step('arrived'), dock('P1')),
    null,
    { ...note, action: 'confirm' },
    ...chain(untouched, step('flying')),
    ...chain({ ...untouched, id: randomUUID() }, step('arrived')),
    note,
    ...chain(untouched, step('arrived')),
  ]);
  expect(verdicts(results)).toEqual([
    'stale_write',
    'earlier_change_refused',
    ...Array(3).fill('invalid_input'),
    'not_found',
    201,
    200,
  ]);
});

test('a fault rolls its item back whole, stops the batch, and is no verdict', async () => {
  const items = chain(await site.schedule('confirmed'), step('arrived'), dock('P1'), step('unloading'));
  const other = chain(await site.schedule('confirmed'), step('arrived'));
  await site.sql(`alter table verdicts add constraint fault check (key <> '${items[1].key}')`);
  site.app.log.level = 'silent';
  const failed = await replay([...items, ...other]);
  await site.sql('alter table verdicts drop constraint fault');
  site.app.log.level = 'error';
  expect(failed.map((result) => result.status)).toEqual([200, 500, 503, 503]);
  expect(await operator.detail({ id: items[0].scheduleId })).toMatchObject({ bayId: null, history: { length: 3 } });
  expect(verdicts(await replay([...items, ...other]))).toEqual([200, 200, 200, 200]);
});

test('a full batch of the longest notes fits, and one item more is refused', async () => {
  const { id } = await site.schedule('arrived');
  const note = () => ({ key: randomUUID(), scheduleId: id, action: 'notes', body: '\u0001'.repeat(LIMITS.noteLength) });
  const items = Array.from({ length: LIMITS.replayItems }, note);
  const tooMany = await operator.post('/replay', { sentAt: toInstant(START), items: [...items, null] });
  expect([tooMany.status, tooMany.body.message]).toEqual([400, 'items: At most 200 items']);
  expect(new Set(verdicts(await replay(items)))).toEqual(new Set([201]));
});
