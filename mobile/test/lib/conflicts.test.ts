import { MINUTE_MS, type Schedule } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import type { RetryAnswers } from '@/lib/sync/types';

import {
  backend,
  bayId,
  colleague,
  desk,
  finish,
  handset,
  historyOf,
  isWrite,
  now,
  pass,
  sampleId,
  SECOND,
  START,
  startAt,
  truck,
  typesOf,
  type Handset,
} from './support/yard';

/** Arrives, takes Dock 1 and starts unloading with no signal, a minute apart. Gives the time of the last tap. */
async function visitOffline(phone: Handset, schedule: Schedule) {
  phone.loseSignal();
  await phone.step(schedule);
  await pass(MINUTE_MS);
  await phone.assign(schedule, 'Dock 1');
  await pass(MINUTE_MS);
  const tappedAt = now();
  await phone.step(schedule);
  return tappedAt;
}

function tryAgain(phone: Handset, answers?: RetryAnswers) {
  return finish(phone.recorder.tryAgain(phone.queue.conflicts[0]!.id, answers));
}

describe('a conflict', () => {
  test('holds back only what builds on it, says who changed what, and is still there after a restart', async () => {
    const [contested, other] = [await truck('confirmed', { plate: 'AAA1111' }), await truck('confirmed')];
    const phone = await handset();
    await visitOffline(phone, contested);
    await phone.note(contested, 'Driver is waiting');
    await phone.step(other);
    await colleague(contested, 'bay', { bayId: bayId('Dock 4') });
    await phone.regainSignal();

    expect(await typesOf(contested)).toEqual(['bay_assigned', 'note_added']);
    expect(await typesOf(other)).toEqual(['arrived']);
    expect(phone.notices.map(({ type }) => type)).toEqual(['refused']);

    await phone.signOut();
    await phone.signIn();
    phone.loseSignal();
    await phone.restart();
    expect(phone.queue.conflicts).toMatchObject([
      {
        code: 'stale_write',
        refused: { plate: 'AAA1111', change: { step: 'arrived' } },
        heldBack: [{ change: { bayCode: 'Dock 1' } }, { change: { step: 'unloading' } }],
        byOthers: [{ type: 'bay_assigned', actorName: 'North Coordinator', payload: { bayCode: 'Dock 4' } }],
      },
    ]);
    expect(phone.row(contested)).toMatchObject({ conflicted: true, pending: false, schedule: { status: 'confirmed' } });
  });

  test('goes with its chain when dismissed, and nothing of it is applied', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    await visitOffline(phone, schedule);
    await colleague(schedule, 'cancel');
    await phone.regainSignal();
    expect(await tryAgain(phone)).toEqual({ type: 'impossible', code: 'invalid_step' });

    await finish(phone.recorder.dismiss(phone.queue.conflicts[0]!.id));
    await phone.restart();
    await phone.drained();
    expect(phone.stored('outbox')).toEqual([]);
    expect(await typesOf(schedule)).toEqual(['cancelled']);
  });

  test("a colleague taking the dock does not take the user's pending steps off the screen", async () => {
    const [mine, theirs] = [await truck('confirmed'), await truck('arrived')];
    const phone = await handset();
    phone.doom(isWrite, { request: 'swallowed' }, Infinity);
    await phone.step(mine);
    await phone.assign(mine, 'Dock 1');
    await phone.step(mine);
    await colleague(theirs, 'bay', { bayId: bayId('Dock 1') });
    await pass(SECOND);
    expect(phone.row(theirs)?.bayCode).toBe('Dock 1');
    expect(phone.recorder.look(mine.id)?.step).toBe('verifying');
  });
});

describe('trying again', () => {
  test('skips the step that a colleague recorded, and keeps the tap times of the rest', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.loseSignal();
    await colleague(schedule, 'transition', { step: 'arrived' });
    const tappedAt = await visitOffline(phone, schedule);
    await pass(30 * MINUTE_MS);
    await phone.regainSignal();

    expect(await tryAgain(phone)).toEqual({ type: 'done', queued: 2, skipped: 1 });
    await phone.drained();
    const history = await historyOf(schedule);
    expect(history.map(({ type, actorId }) => [type, actorId])).toEqual([
      ['arrived', sampleId('coordinator@acme.test')],
      ['bay_assigned', sampleId('operator@acme.test')],
      ['unloading', sampleId('operator@acme.test')],
    ]);
    expect(Math.abs(Date.parse(history[2]!.at) - tappedAt)).toBeLessThan(200);
    expect(phone.stored('outbox')).toEqual([]);
  });

  test.each([
    [true, 'Dock 1'],
    [false, 'Dock 4'],
  ])("asks before replacing a colleague's bay, and on %s unloads at %s", async (replaceBay, code) => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    await visitOffline(phone, schedule);
    await colleague(schedule, 'bay', { bayId: bayId('Dock 4') });
    await phone.regainSignal();

    expect(await tryAgain(phone)).toEqual({ type: 'askReplaceBay', theirs: 'Dock 4', mine: 'Dock 1' });
    expect(phone.queue.waiting).toEqual([]);
    await tryAgain(phone, { replaceBay });
    await phone.drained();
    expect(await desk.detail(schedule)).toMatchObject({ status: 'unloading', bayId: bayId(code) });
  });

  test('after a bay refusal asks for another bay, and keeps the later steps', async () => {
    const [mine, theirs] = [await truck('confirmed'), await truck('arrived')];
    const phone = await handset();
    await visitOffline(phone, mine);
    await colleague(theirs, 'bay', { bayId: bayId('Dock 1') });
    await phone.regainSignal();
    expect(phone.queue.conflicts).toMatchObject([{ code: 'dock_taken', byOthers: [] }]);

    expect(await tryAgain(phone)).toEqual({ type: 'needsBay', scheduleId: mine.id });
    expect(await tryAgain(phone, { bayId: bayId('Dock 1') })).toMatchObject({ type: 'needsBay' });
    expect(await tryAgain(phone, { bayId: bayId('Dock 2') })).toMatchObject({ type: 'done', queued: 2 });
    await phone.drained();
    expect(await desk.detail(mine)).toMatchObject({ status: 'unloading', bayId: bayId('Dock 2') });
  });

  test('an arrival stands when its planned dock was taken, says so, and unloading then asks for a bay', async () => {
    const [mine, theirs] = [await truck('confirmed', { bay: 'Dock 1' }), await truck('arrived')];
    const phone = await handset();
    phone.loseSignal();
    await phone.step(mine);
    await phone.step(mine);
    await colleague(theirs, 'bay', { bayId: bayId('Dock 1') });
    await phone.regainSignal();
    expect(phone.notices).toMatchObject([{ type: 'bayCleared', bayCode: 'Dock 1' }, { code: 'bay_required' }]);

    expect(await tryAgain(phone)).toMatchObject({ type: 'needsBay' });
    await tryAgain(phone, { bayId: bayId('P1') });
    await phone.drained();
    expect(await typesOf(mine)).toEqual(['bay_assigned', 'arrived', 'bay_cleared', 'bay_assigned', 'unloading']);
  });

  test('killed at any await, it loses nothing, and trying once more doubles nothing', async () => {
    let kills = 0;
    for (let wasKilled = true; wasKilled; kills++) {
      await startAt(START);
      const schedule = await truck('confirmed');
      const phone = await handset();
      await visitOffline(phone, schedule);
      await colleague(schedule, 'transition', { step: 'arrived' });
      await phone.regainSignal();
      let awaits = 0;
      phone.onAwait = () => awaits++ === kills && phone.kill();
      void phone.recorder.tryAgain(phone.queue.conflicts[0]!.id);
      await pass(30);
      wasKilled = !phone.isRunning;

      phone.onAwait = () => undefined;
      await phone.restart();
      if (phone.queue.conflicts.length > 0) await tryAgain(phone);
      await phone.drained();
      expect(await typesOf(schedule)).toEqual(['arrived', 'bay_assigned', 'unloading']);
      expect(phone.stored('outbox')).toEqual([]);
    }
    expect(kills).toBeGreaterThan(8);
  });

  test('a note refused for the role is sent once when the role is back, even if tried twice', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    const setRole = (role: string) =>
      backend.query('update users set role = $1 where id = $2', [role, sampleId('operator@acme.test')]);
    await setRole('manager');
    await phone.note(schedule, 'Seal broken');
    await phone.drained();
    await setRole('operator');
    expect(phone.queue.conflicts).toMatchObject([{ code: 'forbidden' }]);

    phone.diskFails = ({ kind }) => kind === 'remove';
    await expect(tryAgain(phone)).rejects.toThrow('Storage failed');
    phone.diskFails = () => false;
    await phone.drained();
    await tryAgain(phone);
    await phone.drained();
    expect(await typesOf(schedule)).toEqual(['note_added']);
    expect(phone.queue.conflicts).toEqual([]);
  });
});
