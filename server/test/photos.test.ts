import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { HOUR_MS, LIMITS, PHOTO_TOO_LARGE, type Schedule } from '@dock-scheduling/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { accepted } from './support/client';
import { site } from './support/shared-site';

const { operator } = site;
const FORM_TYPE = 'multipart/form-data; boundary=edge';
const picture = (width = 64, height = 32) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const JPEG = await picture().jpeg().toBuffer();

type Part = [name: string, value: Buffer | string];

/** Every file claims to be a GIF, which the server must ignore. */
function form(...parts: Part[]) {
  const pieces = parts.flatMap(([name, value]) => {
    const asFile = typeof value === 'string' ? '' : '; filename="../x.gif"\r\nContent-Type: image/gif';
    return [`--edge\r\nContent-Disposition: form-data; name="${name}"${asFile}\r\n\r\n`, value, '\r\n'];
  });
  return Buffer.concat([...pieces, '--edge--\r\n'].map((piece) => Buffer.from(piece)));
}

function post(schedule: Schedule, body: Buffer, { key = randomUUID() as string, client = operator } = {}) {
  const headers = { 'content-type': FORM_TYPE, 'idempotency-key': key };
  return client.send('POST', `/schedules/${schedule.id}/attachments`, body, headers);
}

const upload = (schedule: Schedule, file: Buffer, options = {}) => post(schedule, form(['file', file]), options);
const padded = (size: number) => Buffer.concat([JPEG], size);

describe('a photo', () => {
  test('is stored whole with an upright thumbnail, and leaves updatedAt alone', async () => {
    const schedule = await site.schedule('arrived');
    const file = await picture(2000, 1000).withMetadata({ orientation: 6 }).jpeg({ quality: 98 }).toBuffer();
    const news: unknown[] = [];
    const stop = site.services.bus.subscribe((message) => news.push(message));
    const { status, body } = await post(schedule, form(['file', file], ['caption', ' Lacre violado – ação ']));
    stop();
    expect(status).toBe(201);
    expect(body).toMatchObject({ caption: 'Lacre violado – ação', createdByName: 'Operator One' });
    expect(news).toMatchObject([{ event: { type: 'schedule.annotated', scheduleId: schedule.id } }]);

    const detail = await operator.detail(schedule);
    expect(detail).toMatchObject({ updatedAt: schedule.updatedAt, attachments: [body] });
    expect(detail.history.at(-1)).toMatchObject({ type: 'photo_added', payload: { attachmentId: body.id } });
    expect(file.equals((await operator.get(body.url)).body)).toBe(true);
    const thumbnail = await sharp((await operator.get(body.thumbnailUrl)).body).metadata();
    expect(thumbnail).toMatchObject({ format: 'jpeg', width: 160, height: 320 });
  });

  test.each(['jpeg', 'png', 'webp'] as const)('is known as %s by its content', async (format) => {
    const file = await picture().toFormat(format).toBuffer();
    const body = accepted(await post(await site.schedule('requested'), form(['caption', 'First'], ['file', file])));
    expect(body).toMatchObject({ mimeType: `image/${format}`, caption: 'First' });
    expect((await operator.get(body.url)).headers['content-type']).toBe(`image/${format}`);
  });

  test('sent again under its key is stored once, and another photo cannot use that key', async () => {
    const schedule = await site.schedule('arrived');
    const key = randomUUID();
    const [first, second] = await Promise.all([upload(schedule, JPEG, { key }), upload(schedule, JPEG, { key })]);
    expect(second).toMatchObject({ status: 201, body: first.body });
    expect((await upload(schedule, padded(9000), { key })).body.code).toBe('key_reused');
    expect((await operator.detail(schedule)).attachments).toMatchObject([{ changeKey: key }]);
  });

  test.each([
    ['40 minutes before it was sent', '2001-01-01T11:20:00Z', '2027-01-06T13:20:00.000Z'],
    ['before its schedule was requested', '2001-01-01T08:00:00Z', '2027-01-06T13:00:00.000Z'],
    ['after it was sent', '2001-01-01T15:00:00Z', '2027-01-06T14:00:00.000Z'],
  ])('added %s is timed like a note, and once only', async (_case, occurredAt, createdAt) => {
    const schedule = await site.schedule('arrived');
    site.clock.time += HOUR_MS;
    const key = randomUUID();
    const send = (sentAt: string) =>
      post(schedule, form(['occurredAt', occurredAt], ['file', JPEG], ['sentAt', sentAt]), { key });

    const first = accepted(await send('2001-01-01T12:00:00Z'));
    expect(first.createdAt).toBe(createdAt);
    expect(accepted(await send('2001-01-01T12:05:00Z'))).toEqual(first);
    expect(accepted(await upload(schedule, JPEG, { key }))).toEqual(first);
    const { history } = await operator.detail(schedule);
    expect(history.at(-1)).toMatchObject({ at: createdAt, recordedAt: '2027-01-06T14:00:00.000Z' });
  });

  test('is added and served only within its location and company', async () => {
    const schedule = await site.schedule('arrived');
    const { url, thumbnailUrl } = accepted(await upload(schedule, JPEG));
    for (const client of [await site.as('south-coordinator'), await site.as('coordinator@rival.test')]) {
      expect((await upload(schedule, Buffer.from('x'), { client })).status).toBe(404);
      for (const path of [url, thumbnailUrl]) expect((await client.get(path)).status).toBe(404);
    }
    const manager = await site.as('manager');
    expect((await upload(schedule, Buffer.from('x'), { client: manager })).status).toBe(403);
    expect((await manager.get(url)).status).toBe(200);
    expect((await site.anonymous.get(url)).status).toBe(401);
  });
});

describe('limits', () => {
  test('racing uploads stop at 20', async () => {
    const schedule = await site.schedule('arrived');
    const replies = await Promise.all(Array.from({ length: 25 }, () => upload(schedule, JPEG)));
    expect(replies.filter(({ body }) => body.code === 'photo_limit')).toHaveLength(5);
    expect((await operator.detail(schedule)).attachments).toHaveLength(20);
  });

  test('10 MB is taken, and one byte more is too large whatever it holds', async () => {
    const schedule = await site.schedule('arrived');
    expect((await upload(schedule, padded(LIMITS.photoBytes))).status).toBe(201);
    expect(await upload(schedule, Buffer.alloc(LIMITS.photoBytes + 1))).toMatchObject({
      status: 413,
      body: { code: 'too_large', message: PHOTO_TOO_LARGE },
    });
  });

  test('a small file that unpacks to too many pixels is refused', async () => {
    const png = await picture().png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    const { status, body } = await upload(await site.schedule('arrived'), png);
    expect([status, body.message]).toEqual([413, 'A photo may have at most 110 megapixels']);
  });

  test('other content is not a photo', async () => {
    const schedule = await site.schedule('arrived');
    const whole = await picture(400, 400).jpeg().toBuffer();
    for (const file of [
      Buffer.alloc(0),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      await picture().gif().toBuffer(),
      await picture().tiff().toBuffer(),
      whole.subarray(0, whole.length / 2),
    ]) {
      expect(await upload(schedule, file)).toMatchObject({ status: 422, body: { code: 'not_a_photo' } });
    }
    expect((await operator.detail(schedule)).attachments).toEqual([]);
  });

  test.each([
    ['no file', 'file', form(['caption', 'Alone'])],
    ['two files', 'file', form(['file', JPEG], ['file', JPEG])],
    ['a long caption', 'caption', form(['file', JPEG], ['caption', 'x'.repeat(5000)])],
    ['a time that is none', 'occurredAt', form(['file', JPEG], ['occurredAt', 'noon'], ['sentAt', 'noon'])],
    ['a tap time alone', 'sentAt', form(['file', JPEG], ['occurredAt', '2027-01-06T13:00:00Z'])],
    ['a form that breaks off', 'file', form(['file', JPEG]).subarray(0, 400)],
    ['no form', 'file', Buffer.from('nonsense')],
  ])('%s is refused by name', async (_case, field, body) => {
    const reply = await post(await site.schedule('arrived'), body);
    expect([reply.status, reply.body.message.split(':')[0]]).toEqual([400, field]);
  });

  test('a client that sends everything before it reads still gets the 413', async () => {
    const schedule = await site.schedule('arrived');
    const { port } = new URL(await site.app.listen({ host: '127.0.0.1', port: 0 }));
    const body = form(['file', Buffer.alloc(3 * LIMITS.photoBytes)]);
    const chunked = Buffer.concat([Buffer.from(`${body.length.toString(16)}\r\n`), body, Buffer.from('\r\n0\r\n\r\n')]);
    for (const connection of ['keep-alive', 'close']) {
      for (const [framing, payload] of [
        [`content-length: ${body.length}`, body],
        ['transfer-encoding: chunked', chunked],
      ] as const) {
        const socket = connect(Number(port), '127.0.0.1');
        const head = [`POST /schedules/${schedule.id}/attachments HTTP/1.1`, 'host: 127.0.0.1', framing];
        head.push(`connection: ${connection}`, `content-type: ${FORM_TYPE}`);
        socket.write(`${head.join('\r\n')}\r\nauthorization: Bearer ${operator.accessToken}\r\n\r\n`);
        socket.end(payload);
        await once(socket, 'finish');
        expect(await text(socket)).toContain(PHOTO_TOO_LARGE);
      }
    }
  });
});
