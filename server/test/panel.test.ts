import { gunzipSync } from 'node:zlib';

import { bySlot, HOUR_MS, panelGroupOf, spanOfDays, STATUSES } from '@dock-scheduling/domain';
import { expect, test } from 'vitest';

import { booking, NORTH, scheduleIn, SOUTH } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const { coordinator, operator, clock } = site;
const panel = async (query: string, user = operator) => (await user.get(`/schedules?${query}`)).body;
const slotAt = (time: string) => scheduleIn(coordinator, 'requested', booking(Date.parse(time)));

test("a day runs from midnight to midnight in the location's timezone, by slot", async () => {
  await slotAt('2027-01-06T02:59:59.999Z');
  const last = await slotAt('2027-01-07T01:30:00Z');
  const first = await slotAt('2027-01-06T03:00:00Z');
  await slotAt('2027-01-07T03:00:00Z');
  expect(await panel(`locationId=${NORTH}&date=2027-01-06`)).toEqual({ items: [first, last], carriedOver: [] });
  expect(await panel(`locationId=${NORTH}&date=2027-02-01`)).toEqual({ items: [], carriedOver: [] });
});

test("the server lists what the domain's rule places on the Panel, for every status and day", async () => {
  const schedules = [];
  for (const day of [-1, 0, 1]) {
    clock.time = START + day * 24 * HOUR_MS;
    for (const status of STATUSES) if (status !== 'no_show') schedules.push(await site.schedule(status));
  }
  const today = spanOfDays('2027-01-06', '2027-01-06', 'America/Sao_Paulo');
  const groups = schedules.sort(bySlot).map((schedule) => ({ schedule, group: panelGroupOf(schedule, today) }));
  const { items, carriedOver } = await panel(`locationId=${NORTH}&date=2027-01-06`);
  expect(carriedOver).toEqual(groups.filter(({ group }) => group === 'carriedOver').map(({ schedule }) => schedule));
  expect(items).toEqual(
    groups.filter(({ schedule, group }) => group === schedule.status).map(({ schedule }) => schedule),
  );
  expect([items.length, carriedOver.length]).toEqual([9, 7]);
});

test("without a location or date, it is each location's own today", async () => {
  clock.time = Date.parse('2027-01-07T04:00:00Z');
  const south = await site.as('south-coordinator');
  const inSaoPaulo = await slotAt('2027-01-07T12:00:00Z');
  const inNewYork = await scheduleIn(south, 'requested', booking(START, { locationId: SOUTH }));
  await slotAt('2027-01-06T12:00:00Z');
  expect((await panel('', await site.as('manager'))).items).toEqual([inNewYork, inSaoPaulo]);
  expect((await panel('')).items).toEqual([inSaoPaulo]);
});

test('a Panel that was asked for before shows every change, and only to those who may see it', async () => {
  const query = `locationId=${NORTH}`;
  const schedule = await site.schedule('confirmed');
  expect([await panel(query), await panel(query)]).toEqual(Array(2).fill({ items: [schedule], carriedOver: [] }));
  expect((await panel(query, await site.as('south-coordinator'))).code).toBe('not_found');

  await operator.write(schedule, 'transition', { step: 'arrived' });
  expect((await panel(query)).items[0].status).toBe('arrived');
  await site.sql(`update schedules set driver_name = 'Changed by another program'`);
  const headers = { authorization: `Bearer ${operator.accessToken}`, 'accept-encoding': 'br, gzip' };
  const compressed = await site.app.inject({ url: `/schedules?${query}`, headers });
  expect(JSON.parse(String(gunzipSync(compressed.rawPayload))).items[0].driverName).toBe('Changed by another program');
});
