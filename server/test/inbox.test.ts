import { MINUTE_MS, toInstant } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { sampleId } from '../src/sites/sample-site';
import { accepted, NORTH } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const { operator, coordinator } = site;

describe('the inbox', () => {
  test('lists what the socket announced, newest first, a page at a time', async () => {
    const announced: unknown[] = [];
    const stop = site.services.bus.subscribe((message) => {
      if (message.kind !== 'event' || message.event.type !== 'notification.created') return;
      if (message.userId === sampleId('operator@acme.test')) announced.unshift(message.event.notification);
    });
    for (const status of ['confirmed', 'rescheduled', 'confirmed'] as const) await site.schedule(status);
    stop();
    const first = accepted(await operator.get('/notifications?limit=2'));
    const second = accepted(await operator.get(`/notifications?limit=2&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items]).toEqual(announced);
    expect([first.unreadCount, second.unreadCount, second.nextCursor]).toEqual([3, 3, null]);
    expect((await operator.get('/notifications?cursor=nonsense')).status).toBe(400);
  });

  test('an entry is read once, and only by its owner', async () => {
    await site.schedule('confirmed');
    const read = `/notifications/${(await operator.get('/notifications')).body.items[0].id}/read`;
    expect((await coordinator.post(read)).status).toBe(404);
    expect((await operator.post(read)).status).toBe(204);
    site.clock.time += MINUTE_MS;
    expect((await operator.post(read)).status).toBe(204);
    expect((await operator.get('/notifications')).body).toMatchObject({
      items: [{ readAt: toInstant(START) }],
      unreadCount: 0,
    });
    expect((await coordinator.get('/notifications')).body.unreadCount).toBe(1);
  });

  test("all entries up to one are read together, leaving later ones, earlier readings and a colleague's", async () => {
    for (let count = 0; count < 4; count++) await site.schedule('confirmed');
    const [, seen, , oldest] = (await operator.get('/notifications')).body.items;
    accepted(await operator.post(`/notifications/${oldest.id}/read`));
    site.clock.time += MINUTE_MS;
    const colleague = await site.as('operator2');

    expect((await colleague.post('/notifications/read', { upTo: seen.id })).status).toBe(404);
    expect((await operator.post('/notifications/read', { upTo: seen.id })).status).toBe(204);

    const later = toInstant(START + MINUTE_MS);
    expect((await operator.get('/notifications')).body).toMatchObject({
      items: [null, later, later, toInstant(START)].map((readAt) => ({ readAt })),
      unreadCount: 1,
    });
    expect((await colleague.get('/notifications')).body.unreadCount).toBe(4);
  });

  test('holds nothing of another company, or of a location that the user has left', async () => {
    await site.schedule('confirmed');
    await site.sql('delete from user_locations where user_id = $1 and location_id = $2', [
      sampleId('operator2@acme.test'),
      NORTH,
    ]);
    for (const account of ['operator2', 'south-coordinator', 'coordinator@rival.test']) {
      const { body } = await (await site.as(account)).get('/notifications');
      expect(body).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
    }
  });
});

describe('a device token', () => {
  const phone = { platform: 'android', token: 'sample-token' };
  const holders = async () =>
    (await site.sql('select auth_subject from device_tokens join users on users.id = user_id')).map(
      (row) => row.auth_subject,
    );

  test('moves to the latest user of a shared phone, and only they can remove it', async () => {
    expect((await operator.post('/device-tokens', phone)).status).toBe(204);
    expect((await coordinator.post('/device-tokens', phone)).status).toBe(204);
    expect((await operator.send('DELETE', '/device-tokens', phone)).status).toBe(204);
    expect(await holders()).toEqual(['coordinator@acme.test']);
    await coordinator.send('DELETE', '/device-tokens', phone);
    expect(await holders()).toEqual([]);
  });

  test("replaces its session's earlier ones, also when they arrive together", async () => {
    const tokens = Array.from({ length: 8 }, (_, n) => ({ ...phone, token: `sample-${n}` }));
    (await Promise.all(tokens.map((token) => operator.post('/device-tokens', token)))).forEach(accepted);
    expect(await holders()).toHaveLength(1);
  });

  test('goes with its session', async () => {
    const leaving = await site.as('operator');
    await leaving.post('/device-tokens', phone);
    await leaving.post('/auth/sign-out', { refreshToken: leaving.refreshToken });
    expect((await leaving.post('/device-tokens', phone)).status).toBe(401);
    expect(await holders()).toEqual([]);
  });
});
