import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { axiosTransport } from '@/lib/http/axios-transport';
import { openWebSocket } from '@/lib/live/web-socket';
import { SyncEngine } from '@/lib/sync/engine';
import { systemTime } from '@/lib/sync/system-time';

import { startStandIn } from '../../../server/src/stand-in/start';
import { booking, Client, overHttp, scheduleIn } from '../../../server/test/support/client';

const server = await startStandIn({ host: '127.0.0.1', port: 0 });
afterAll(() => server.close());
vi.stubGlobal('WebSocket', WebSocket);

const eventually = (read: () => unknown) => expect.poll(read, { timeout: 60_000 });

test('the real axios and WebSocket adapters carry a live event, a step whose reply is cut off, and a photo', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const disk = new Map<string, string>();
  const nothing = async () => undefined;
  const engine = new SyncEngine(
    {
      storage: {
        keys: async () => [...disk.keys()],
        read: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
        write: async (key, value) => void disk.set(key, value),
        remove: async (key) => void disk.delete(key),
      },
      vault: { read: async () => null, write: nothing, remove: nothing },
      files: {
        keep: async () => photo.length,
        formPart: async () => new Blob([new Uint8Array(photo)]),
        remove: nothing,
      },
      transport: axiosTransport,
      openSocket: openWebSocket,
      time: systemTime,
      newKey: randomUUID,
    },
    server.url,
  );
  const events: string[] = [];
  engine.liveEvents.listen(({ type }) => events.push(type));
  const desk = await Client.signIn(overHttp(server.url), 'coordinator@acme.test');
  await engine.start();
  expect(await engine.signIn({ email: 'operator@acme.test', password: 'stand-in' })).toBe('ok');
  await eventually(() => events).toContain('ready');

  const schedule = await scheduleIn(desk, 'confirmed', booking(Date.now()));
  await eventually(() => engine.views.board.getState().rows.get(schedule.id)?.schedule.status).toBe('confirmed');
  await eventually(() => events).toContain('schedule.updated');

  await desk.post('/stand-in/faults', { path: '/transition', dropResponse: true });
  const { recorder, photos } = engine.workspace;
  await recorder.recordStep(recorder.look(schedule.id)!);
  await photos.add({ scheduleId: schedule.id, uri: 'picked', mimeType: 'image/jpeg', caption: 'Lacre – ação' });
  await eventually(() => engine.views.queue.getState()).toMatchObject({ waiting: [], photos: [], conflicts: [] });
  const { history, attachments } = await desk.detail(schedule);
  expect(history.filter(({ type }: { type: string }) => type === 'arrived')).toHaveLength(1);
  expect(attachments).toMatchObject([{ caption: 'Lacre – ação' }]);
  await engine.signOut();
});
