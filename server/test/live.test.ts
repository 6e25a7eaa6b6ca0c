import { LIVE_CLOSE_UNAUTHORIZED } from '@dock-scheduling/domain';
import { afterEach, expect, test, vi } from 'vitest';

import { SOCKET_LIMITS } from '../src/live/route';
import { sampleId } from '../src/sites/sample-site';
import { booking, NORTH, RIVAL, scheduleIn, SOUTH } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';
import { openSocket } from './support/socket';

const url = await site.app.listen({ host: '127.0.0.1', port: 0 });
const listenAs = async (account: string) => openSocket(url, (await site.as(account)).accessToken);
const openSockets = site.app.websocketServer.clients;

afterEach(async () => {
  for (const socket of openSockets) socket.terminate();
  await vi.waitUntil(() => openSockets.size === 0, 30_000);
});

test("a socket hears its own locations' schedules and its own user's notifications, and nothing else", async () => {
  const [operator, manager, silent] = [await listenAs('operator'), await listenAs('manager'), await openSocket(url)];
  await scheduleIn(await site.as('coordinator@rival.test'), 'confirmed', booking(START, { locationId: RIVAL }));
  await scheduleIn(await site.as('south-coordinator'), 'confirmed', booking(START, { locationId: SOUTH }));
  const arrived = await site.schedule('arrived');
  const summary = async (live: typeof operator) => {
    expect(await live.heardOf(arrived.id, 'arrived')).toEqual({ type: 'schedule.updated', schedule: arrived });
    return live.events.flatMap((event) => {
      if (event.type === 'notification.created') return [event.notification.userId];
      return event.type === 'schedule.updated' ? [event.schedule.locationId] : [];
    });
  };
  expect(await summary(operator)).toEqual([NORTH, NORTH, sampleId('operator@acme.test'), NORTH]);
  expect(await summary(manager)).toEqual([SOUTH, SOUTH, NORTH, NORTH, NORTH]);
  expect(silent.events).toEqual([]);
});

test('notes and changes to the site are announced, and a refused write is not', async () => {
  const schedule = await site.schedule('confirmed');
  const live = await listenAs('operator2');
  await site.operator.write(schedule, 'transition', { step: 'received' });
  await site.operator.post(`/schedules/${schedule.id}/notes`, { body: 'Seal intact' });
  await (await site.as('admin')).patch(`/locations/${NORTH}/tolerance`, { waitToleranceMin: 10 });
  await live.heard((event) => event.type === 'resync');
  expect(live.events.map((event) => event.type).filter((type) => type !== 'heartbeat')).toEqual([
    'ready',
    'schedule.annotated',
    'resync',
  ]);
});

test.each(['{"type":"auth","accessToken":"wrong"}', '{"type":"hello"}', 'not json'])(
  'the first message %s closes the socket',
  async (message) => {
    const live = await openSocket(url);
    live.socket.send(message);
    expect([await live.closed, live.events]).toEqual([LIVE_CLOSE_UNAUTHORIZED, []]);
  },
);

test('a socket that says nothing or too much is closed', async () => {
  const [silent, loud] = [await openSocket(url), await openSocket(url)];
  loud.socket.send('x'.repeat(SOCKET_LIMITS.messageBytes + 1));
  expect([await loud.closed, await silent.closed]).toEqual([1009, 1008]);
});

test('a socket past the limit is turned away', async () => {
  const size = vi.spyOn(openSockets, 'size', 'get').mockReturnValue(SOCKET_LIMITS.count + 1);
  const code = await (await openSocket(url)).closed;
  size.mockRestore();
  expect(code).toBe(1013);
});

test('a removed location and a disabled user reach open sockets unannounced, within a heartbeat', async () => {
  const [manager, operator] = [await listenAs('manager'), await listenAs('operator2')];
  await site.sql(`
    update users set disabled = true where id = '${sampleId('operator2@acme.test')}';
    delete from user_locations where user_id = '${sampleId('manager@acme.test')}' and location_id = '${NORTH}'`);
  expect(await operator.closed).toBe(LIVE_CLOSE_UNAUTHORIZED);
  await manager.heard((event) => event.type === 'resync');

  await site.schedule('requested');
  const southern = await scheduleIn(
    await site.as('south-coordinator'),
    'requested',
    booking(START, { locationId: SOUTH }),
  );
  await manager.heardOf(southern.id, 'requested');
  expect(manager.events.filter((event) => event.type === 'schedule.updated')).toHaveLength(1);
});
