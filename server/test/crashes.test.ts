import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, test, vi } from 'vitest';

import { booking, Client, overHttp } from './support/client';
import { GateCrew } from './support/gate-crew';
import { realSite } from './support/real-site';
import { openSocket } from './support/socket';

test('20 kills under writes lose and double no acknowledged step', { timeout: 900_000 }, async () => {
  const site = await realSite();
  let server = await site.serve();
  const crew = new GateCrew(server.url, (await server.signIn('coordinator')).accessToken!);
  for (let kill = 0; kill < 20; kill++) {
    await crew.progress(10 + ((kill * 7) % 23));
    await server.stop('SIGKILL');
    server = await site.serve();
    crew.url = server.url;
  }
  await crew.stopAndCheck();
  expect(crew.retries).toBeGreaterThanOrEqual(20);
});

test('SIGTERM finishes the request under way, closes sockets and exits cleanly', async () => {
  const site = await realSite();
  const server = await site.serve();
  const { accessToken } = await server.signIn('coordinator');
  const live = await openSocket(server.url, accessToken);

  // "100 Continue" shows that the server has begun this request, whose body then comes after the signal.
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/schedules`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exitCode = server.stop('SIGTERM');
  await live.closed;
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 10_000);
  const [response] = await once(slow.end(JSON.stringify(booking(Date.now()))), 'response');
  const created = (await json(response)) as { id: string };

  expect([response.statusCode, await exitCode]).toEqual([201, 0]);
  const restarted = await site.serve();
  expect(await new Client(overHttp(restarted.url), accessToken).detail(created)).toMatchObject(created);
});
