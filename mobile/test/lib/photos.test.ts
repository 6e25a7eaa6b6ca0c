import { HOUR_MS, LIMITS, MINUTE_MS, type Schedule } from '@dock-scheduling/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import type { Fate, Sent } from '../../../e2e/simulation/world/network';
import { desk, finish, handset, now, pass, SECOND, truck, typesOf, until, type Handset } from './support/yard';

const MB = 1024 * 1024;
const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** A decoder stops at the picture's end, so padding gives a photo of any size. */
const photoOf = (bytes: number) => new Blob([new Uint8Array(jpeg), new Uint8Array(bytes - jpeg.length)]);
const isUpload = ({ path }: Sent) => path.endsWith('/attachments');

function add(phone: Handset, { id }: Schedule, file = photoOf(10_000), caption = 'Torn wrap') {
  phone.cacheFolder.set('picked', file);
  return finish(phone.engine.workspace.photos.add({ scheduleId: id, uri: 'picked', mimeType: 'image/jpeg', caption }));
}

test('a queued photo outlives a kill and the clearing of the cache folder (field case 14)', async () => {
  const schedule = await truck('arrived');
  const phone = await handset();
  phone.loseSignal();
  expect(await add(phone, schedule, photoOf(3 * MB))).toBe('saved');
  phone.kill();
  phone.cacheFolder.clear();

  phone.network.signal = 'good';
  await phone.restart();
  await until(() => phone.queue.photos.length === 0);
  await pass(SECOND);
  expect((await desk.detail(schedule)).attachments).toMatchObject([{ caption: 'Torn wrap' }]);
  expect([phone.stored('photos'), phone.documents.size]).toEqual([[], 0]);
});

test.each([
  ['is right', 0, 0, 0],
  ['is a day fast', 24 * HOUR_MS, 24 * HOUR_MS, 24 * HOUR_MS],
  ['jumps ahead before the photo', 0, HOUR_MS, HOUR_MS],
  ['jumps ahead after it', 0, 0, HOUR_MS],
])('a photo uploaded 40 minutes late keeps its time when the clock %s', async (_name, atFirst, atPhoto, atUpload) => {
  const schedule = await truck('arrived');
  const phone = await handset('operator', (fresh) => (fresh.clockErrorMs = atFirst));
  phone.loseSignal();
  await pass(10 * MINUTE_MS);
  phone.clockErrorMs = atPhoto;
  const addedAt = now();
  await add(phone, schedule);
  await pass(40 * MINUTE_MS);
  phone.clockErrorMs = atUpload;

  phone.network.signal = 'good';
  await phone.restart();
  await until(() => phone.queue.photos.length === 0);
  const { attachments, history } = await desk.detail(schedule);
  expect(Math.abs(Date.parse(attachments[0].createdAt) - addedAt)).toBeLessThan(250);
  expect(Date.parse(history.at(-1).recordedAt) - addedAt).toBeGreaterThanOrEqual(40 * MINUTE_MS);
});

test.each<Fate>([
  { reply: 'lost' },
  { repeatAfterMs: SECOND },
  { request: 'lost' },
  { breakdown: { transaction: 0, afterCommit: true } },
])('an upload that meets %j gives one attachment', async (fate) => {
  const schedule = await truck('arrived');
  const phone = await handset();
  await finish(phone.engine.workspace.catchUp.loadDetail(schedule.id));
  phone.doom(isUpload, fate);
  await add(phone, schedule);
  await until(() => phone.queue.photos.length === 0);
  expect(phone.board.details.get(schedule.id)?.attachments).toHaveLength(1);
  await pass(MINUTE_MS);
  expect((await desk.detail(schedule)).attachments).toHaveLength(1);
});

test('a file that turns out to be 11 MB is turned down by its true size, and leaves nothing (field case 15)', async () => {
  const schedule = await truck('arrived');
  const phone = await handset();
  phone.loseSignal();
  expect(await add(phone, schedule, photoOf(11 * MB))).toBe('too_large');
  expect([phone.queue.photos, phone.documents.size]).toEqual([[], 0]);
  expect(await add(phone, schedule, photoOf(LIMITS.photoBytes))).toBe('saved');
});

test.each([
  ['too_large', photoOf(11 * MB)],
  ['not_a_photo', new Blob(['plain text'])],
  ['file_missing', undefined],
])('%s is shown with its reason and not retried, while steps and other photos go on', async (code, file) => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  phone.loseSignal();
  await add(phone, schedule);
  const { key } = phone.queue.photos[0]!;
  if (file) phone.documents.set(key, file);
  else phone.documents.delete(key);
  await add(phone, schedule);
  await phone.step(schedule);
  await phone.regainSignal();
  phone.sent.length = 0;
  await phone.restart();
  await pass(10 * MINUTE_MS);

  expect(phone.sent.filter(isUpload)).toEqual([]);
  expect(phone.queue.photos).toMatchObject([{ key, refusal: { code } }]);
  expect(phone.notices).toContainEqual(expect.objectContaining({ type: 'photoRefused', code }));
  expect((await typesOf(schedule)).sort()).toEqual(['arrived', 'photo_added']);
  await finish(phone.engine.workspace.photos.remove(key));
  expect([phone.stored('photos'), phone.documents.size]).toEqual([[], 0]);
});

test('a photo that another tab has uploaded is not reported as missing', async () => {
  const schedule = await truck('arrived');
  const tab = await handset();
  tab.loseSignal();
  await add(tab, schedule);
  await handset(null, (otherTab) => Object.assign(otherTab, { disk: tab.disk, documents: tab.documents }));
  await until(() => tab.documents.size === 0);

  await tab.regainSignal();
  expect(tab.queue.photos).toEqual([]);
  expect(await typesOf(schedule)).toEqual(['arrived', 'photo_added']);
});

test('a slow upload does not delay a step', async () => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  phone.doom(isUpload, { request: 2 * MINUTE_MS });
  await add(phone, schedule);
  await pass(SECOND);
  const tappedAt = now();
  await phone.step(schedule);
  await until(() => phone.queue.waiting.length === 0);
  expect(now() - tappedAt).toBeLessThan(SECOND);
  expect(phone.queue.photos).toHaveLength(1);
});

test('a photo whose entry cannot be stored is rejected, and its copy removed', async () => {
  const schedule = await truck('arrived');
  const phone = await handset();
  phone.diskFails = ({ key }) => key.startsWith('dock/photos/');
  await expect(add(phone, schedule)).rejects.toThrow('Storage failed');
  expect([phone.queue.photos, phone.documents.size]).toEqual([[], 0]);
});
