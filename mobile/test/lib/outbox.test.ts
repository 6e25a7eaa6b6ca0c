import { MINUTE_MS, STEPS } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import {
  bayId,
  colleague,
  desk,
  finish,
  handset,
  historyOf,
  isWrite,
  keysIn,
  now,
  pass,
  SECOND,
  startAt,
  START,
  truck,
  typesOf,
} from './support/yard';

describe('saving comes first', () => {
  test('online too, a change is stored, then shown as pending, then sent to its own route', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    let storedWhenShown: number | undefined;
    phone.engine.views.board.subscribe(() => {
      if (phone.row(schedule)?.pending) storedWhenShown ??= phone.stored('outbox').length;
    });

    expect(await phone.step(schedule)).toBe('saved');
    expect(storedWhenShown).toBe(1);
    expect(phone.row(schedule)).toMatchObject({ pending: true, schedule: { status: 'arrived' } });
    expect(await typesOf(schedule)).toEqual([]);

    await phone.drained();
    expect(phone.writes.map(({ path }) => path)).toEqual([`/schedules/${schedule.id}/transition`]);
    expect(phone.row(schedule)).toMatchObject({ pending: false, schedule: { status: 'arrived' } });
    expect(phone.stored('outbox')).toEqual([]);
  });

  test('a change that cannot be stored is rejected, not shown and not sent, and can be tapped again', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    const seen = phone.recorder.look(schedule.id)!;
    phone.diskFails = ({ kind }) => kind === 'write';

    await expect(finish(phone.recorder.recordStep(seen))).rejects.toThrow('Storage failed');
    await pass(MINUTE_MS);
    expect(phone.row(schedule)).toMatchObject({ pending: false, schedule: { status: 'confirmed' } });
    expect(phone.writes).toEqual([]);

    phone.diskFails = () => false;
    expect(await finish(phone.recorder.recordStep(seen))).toBe('saved');
  });

  test('on a full disk the cache makes room for a change', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.diskFails = ({ kind }) => kind === 'write' && phone.stored('cache').length > 0;

    expect(await phone.step(schedule)).toBe('saved');
    await phone.drained();
    expect(await typesOf(schedule)).toEqual(['arrived']);
  });

  test('a cache that cannot be written holds nothing up, and a restart does not show the steps undone', async () => {
    const schedule = await truck('confirmed', { bay: 'Dock 1' });
    const phone = await handset();
    phone.diskFails = ({ key, kind }) => kind === 'write' && key.startsWith('dock/cache/');
    for (let step = 0; step < 2; step++) {
      await phone.step(schedule);
      await phone.drained();
    }
    expect(await typesOf(schedule)).toEqual(['bay_assigned', 'arrived', 'unloading']);

    phone.loseSignal();
    await phone.restart();
    expect(phone.row(schedule)?.schedule.status).toBe('unloading');
    await phone.step(schedule);
    phone.diskFails = () => false;
    await phone.regainSignal();
    expect(await typesOf(schedule)).toEqual(['bay_assigned', 'arrived', 'unloading', 'verifying']);
    expect(phone.queue.conflicts).toEqual([]);
    expect(phone.stored('outbox')).toEqual([]);
  });

  test('the app killed at any await while a step is on its way applies it once (field case 4)', async () => {
    let kills = 0;
    for (let wasKilled = true; wasKilled; kills++) {
      await startAt(START);
      const schedule = await truck('confirmed');
      const phone = await handset();
      await phone.step(schedule);
      let awaits = 0;
      phone.onAwait = () => awaits++ === kills && phone.kill();
      await pass(3 * SECOND);
      wasKilled = !phone.isRunning;

      phone.onAwait = () => undefined;
      phone.loseSignal();
      await phone.restart();
      expect(phone.row(schedule)?.schedule.status).toBe('arrived');
      await phone.regainSignal();
      expect(await typesOf(schedule)).toEqual(['arrived']);
      expect(phone.queue.conflicts).toEqual([]);
      expect(phone.stored('outbox')).toEqual([]);
    }
    expect(kills).toBeGreaterThan(4);
  });
});

describe('a double tap (field case 2)', () => {
  test('records one step, from one sheet or from two', async () => {
    const schedule = await truck('confirmed', { bay: 'Dock 1' });
    const phone = await handset();
    const [seen, seenToo] = [phone.recorder.look(schedule.id)!, phone.recorder.look(schedule.id)!];

    const together = Promise.all([phone.recorder.recordStep(seen), phone.recorder.recordStep(seen)]);
    expect(await finish(together)).toEqual(['saved', 'repeat']);
    await phone.drained();
    expect(await finish(phone.recorder.recordStep(seen))).toBe('repeat');
    expect(await finish(phone.recorder.recordStep(seenToo))).toBe('repeat');
    expect(await typesOf(schedule)).toEqual(['bay_assigned', 'arrived']);
  });

  test('records one note, while the same words later are a new one', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    await phone.note(schedule, 'Seal broken');
    await pass(300);
    await phone.note(schedule, 'Seal broken');
    await pass(MINUTE_MS);
    await phone.note(schedule, 'Seal broken');
    await phone.drained();
    expect(await typesOf(schedule)).toEqual(['note_added', 'note_added']);
  });
});

describe('bases', () => {
  test('a live update behind an open confirmation does not change what it sends', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    const seen = phone.recorder.look(schedule.id)!;
    await colleague(schedule, 'bay', { bayId: bayId('Dock 3') });
    await pass(SECOND);
    expect(phone.row(schedule)?.bayCode).toBe('Dock 3');

    await finish(phone.recorder.recordStep(seen));
    await phone.drained();
    expect(phone.writes[0]?.body).toMatchObject({ expectedUpdatedAt: schedule.updatedAt });
    expect(phone.notices).toMatchObject([
      { type: 'refused', code: 'stale_write', message: 'Updated by someone else – reloaded' },
    ]);
    expect(phone.row(schedule)).toMatchObject({ conflicted: true, schedule: { status: 'confirmed' } });
  });

  test("a sheet opened before the user's own change was answered still builds on it", async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    await phone.step(schedule);
    const seen = phone.recorder.look(schedule.id)!;
    await phone.drained();

    await finish(phone.recorder.recordBay(seen, bayId('Dock 1')));
    await phone.drained();
    expect(await typesOf(schedule)).toEqual(['arrived', 'bay_assigned']);
  });

  test('every attempt sends the same item, with a new sending time', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.doom(isWrite, { request: 'swallowed' });
    await phone.step(schedule);
    await phone.drained();

    const [first, second] = phone.writes.map(({ headers, body }) => ({ headers, ...(body as { sentAt: string }) }));
    expect(second).toEqual({ ...first, sentAt: expect.any(String) });
    expect(Date.parse(second!.sentAt) - Date.parse(first!.sentAt)).toBeGreaterThanOrEqual(10 * SECOND);
  });
});

describe('order', () => {
  test('arrive, Dock 2 and unload offline; reconnect and foreground fire together (field case 3)', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.loseSignal();
    await phone.step(schedule);
    expect(phone.recorder.look(schedule.id)?.needsBay).toBe(true);
    expect(await phone.step(schedule)).toBe('bay_required');
    await phone.assign(schedule, 'Dock 2');
    await phone.step(schedule);
    await pass(MINUTE_MS);
    phone.sent.length = 0;

    phone.network.signal = 'good';
    await finish(Promise.all([phone.engine.prompt(), phone.engine.prompt(), phone.engine.workspace.syncNow()]));
    await phone.drained();
    expect(phone.writes.map(({ path }) => path)).toEqual(['/replay']);
    expect(await typesOf(schedule)).toEqual(['arrived', 'bay_assigned', 'unloading']);
    expect(phone.notices).toEqual([{ type: 'backlogSynced', count: 3 }]);
  });

  test('twenty trucks through one dock go in one round trip, in order, with their tap times', async () => {
    const trucks = [];
    for (let count = 0; count < 20; count++) trucks.push(await truck('confirmed'));
    const phone = await handset();
    phone.loseSignal();
    const tapTimes: number[] = [];
    for (const schedule of trucks) {
      for (const step of STEPS) {
        if (step === 'unloading') await phone.assign(schedule, 'Dock 1');
        if (step === 'received') tapTimes.push(now());
        expect(await phone.step(schedule)).toBe('saved');
        await pass(20 * SECOND);
      }
    }
    await phone.restart();
    await pass(SECOND);
    phone.sent.length = 0;

    await phone.regainSignal();
    expect(phone.writes.map((request) => keysIn(request).length)).toEqual([100]);
    for (const [index, schedule] of trucks.entries()) {
      const { status, receivedAt } = await desk.detail(schedule);
      expect(status).toBe('received');
      expect(Math.abs(Date.parse(receivedAt) - tapTimes[index]!)).toBeLessThan(200);
    }
  });

  test('a backlog longer than a batch goes in several', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.loseSignal();
    const bodies = Array.from({ length: 205 }, (_, index) => `Pallet ${index}`);
    for (const body of bodies) await phone.note(schedule, body);
    phone.sent.length = 0;

    await phone.regainSignal();
    expect(phone.writes.map((request) => keysIn(request).length)).toEqual([200, 5]);
    const { notes } = await desk.detail(schedule);
    expect(notes.map(({ body }: { body: string }) => body).sort()).toEqual(bodies.sort());
  });

  test('two tabs on one storage keep both their changes, and the one left open sends them', async () => {
    const [first, second] = [await truck('confirmed'), await truck('confirmed')];
    const tab = await handset();
    const otherTab = await handset(null, (phone) => Object.assign(phone, { disk: tab.disk }));
    tab.loseSignal();
    otherTab.loseSignal();
    await finish(
      Promise.all([
        tab.recorder.recordStep(tab.recorder.look(first.id)!),
        otherTab.recorder.recordStep(otherTab.recorder.look(second.id)!),
      ]),
    );
    expect(tab.stored('outbox')).toHaveLength(2);
    otherTab.kill();

    tab.network.signal = 'good';
    await finish(tab.engine.prompt());
    await tab.drained();
    expect([await historyOf(first), await historyOf(second)]).toMatchObject([
      [{ type: 'arrived' }],
      [{ type: 'arrived' }],
    ]);
  });
});
