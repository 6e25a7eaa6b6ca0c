import { HOUR_MS } from '@dock-scheduling/domain';
import { expect, onTestFinished, test } from 'vitest';

import { startServer } from '../src/runtime/server';
import { sweepNoShows } from '../src/schedules/no-show-sweep';
import { accepted, bayId, booking, Client, overHttp, scheduleIn } from './support/client';
import { GateCrew } from './support/gate-crew';
import { createDatabase, startCluster } from './support/postgres-cluster';
import { realSite } from './support/real-site';
import { openSocket } from './support/socket';
import { emptyTarget } from './support/targets';

async function twoInstances(postgresUrl?: string) {
  const site = await realSite(postgresUrl);
  const [one, other] = await Promise.all([site.serve(), site.serve()]);
  const viaOne = await one.signIn('coordinator');
  return { site, one, other, viaOne, viaOther: new Client(overHttp(other.url), viaOne.accessToken) };
}

test('a step on one instance reaches sockets on the other, once, and so does a sign-out', async () => {
  const { one, other, viaOne } = await twoInstances();
  const [near, far] = [await openSocket(one.url, viaOne.accessToken), await openSocket(other.url, viaOne.accessToken)];
  const { id } = await scheduleIn(viaOne, 'arrived', booking(Date.now()));
  for (const live of [near, far]) {
    await live.heardOf(id, 'arrived');
    const statuses = live.events.flatMap((event) => (event.type === 'schedule.updated' ? [event.schedule.status] : []));
    expect(statuses).toEqual(['requested', 'confirmed', 'arrived']);
  }
  await viaOne.post('/auth/sign-out', { refreshToken: viaOne.refreshToken });
  expect(await far.closed).toBe(4401);
});

test('50 trucks racing for a dock through two instances give one winner', async () => {
  const { viaOne, viaOther } = await twoInstances();
  const trucks = await Promise.all(
    Array.from({ length: 50 }, () => scheduleIn(viaOne, 'arrived', booking(Date.now()))),
  );
  const replies = await Promise.all(
    trucks.map((truck, index) => (index % 2 ? viaOne : viaOther).write(truck, 'bay', { bayId: bayId('Dock 2') })),
  );
  expect(replies.map(({ body }) => body.code ?? 'won').sort()).toEqual([...Array(49).fill('dock_taken'), 'won']);
});

test('two instances that sweep together record each no-show once', async () => {
  const { target } = await realSite();
  let later = 0;
  const start = () => startServer({ target, host: '127.0.0.1', port: 0, now: () => Date.now() + later });
  const servers = [await start(), await start()];
  for (const server of servers) onTestFinished(server.close);
  const coordinator = await Client.signIn(overHttp(servers[0].url), 'coordinator@acme.test');
  const orders = (index: number) => [{ number: `PO-${index % 7}`, expectedDate: '2027-01-06' }];
  await Promise.all(
    Array.from({ length: 250 }, (_, index) =>
      scheduleIn(coordinator, 'confirmed', booking(Date.now(), { orders: orders(index) })),
    ),
  );
  later = 4 * HOUR_MS;
  await Promise.all([...servers, ...servers].map(({ services }) => sweepNoShows(services)));
  const counts = await servers[0].services.database.runAlone(
    `select count(*)::int as entries, count(distinct schedule_id)::int as schedules from history_events where type = 'no_show'`,
  );
  expect(counts).toEqual([{ entries: 250, schedules: 250 }]);
});

test('instances that start together on an empty database share one schema and one secret', async () => {
  const target = await emptyTarget();
  const servers = await Promise.all([1, 2, 3].map(() => startServer({ target, host: '127.0.0.1', port: 0 })));
  for (const server of servers) onTestFinished(server.close);
  const token = await servers[0].services.tokens.issue({ sessionId: 'shared' });
  for (const { services } of servers) expect((await services.tokens.verify(token)).sessionId).toBe('shared');
});

test('a database restart or crash costs only retries, and live events resume', { timeout: 300_000 }, async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const { one, other, viaOne } = await twoInstances(await createDatabase(cluster.adminUrl));
  const far = await openSocket(other.url, viaOne.accessToken);
  const crew = new GateCrew(one.url, viaOne.accessToken!);
  for (const mode of ['fast', 'immediate', 'immediate'] as const) {
    await crew.progress(40);
    cluster.stop(mode);
    expect((await viaOne.get('/health')).body.code).toBe('unavailable');
    far.events.length = 0;
    cluster.start();
    await far.heard((event) => event.type === 'resync');
  }
  await crew.stopAndCheck();
  const after = accepted(await viaOne.post('/schedules', booking(Date.now())));
  expect(await far.heardOf(after.id, 'requested')).toBeDefined();
});
