import { once } from 'node:events';

import type { LiveEvent } from '@dock-scheduling/domain';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens `/live` and collects what it hears. Without a token it stays silent. */
export async function openSocket(url: string, accessToken?: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const events: LiveEvent[] = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const heard = (matches: (event: LiveEvent) => boolean) =>
    vi.waitUntil(() => events.find(matches), { timeout: 30_000, interval: 10 });
  if (accessToken) {
    socket.send(JSON.stringify({ type: 'auth', accessToken }));
    await heard((event) => event.type === 'ready');
  }
  const heardOf = (scheduleId: string, status: string) =>
    heard(
      (event) =>
        event.type === 'schedule.updated' && event.schedule.id === scheduleId && event.schedule.status === status,
    );
  return { socket, events, closed, heard, heardOf };
}
