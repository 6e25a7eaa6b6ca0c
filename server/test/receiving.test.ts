import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, scheduleSchema, STEPS, toInstant, type HistoryEvent } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { accepted, bayId } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const { operator, coordinator, clock } = site;
const colleague = await site.as('operator2');
const arrive = { step: 'arrived' };
const types = (history: HistoryEvent[]) => history.map((event) => event.type);

describe('a visit', () => {
  test('goes from gate to receipt, stamping each time and naming who recorded it', async () => {
    let schedule = await site.schedule('confirmed', {}, bayId('Dock 1'));
    for (const step of STEPS) {
      clock.time += 10 * MINUTE_MS;
      schedule = accepted(await operator.write(schedule, 'transition', { step }));
    }
    const at = (minutes: number) => toInstant(START + minutes * MINUTE_MS);
    expect(schedule).toMatchObject({
      status: 'received',
      arrivedAt: at(10),
      unloadStartAt: at(20),
      verifyStartAt: at(30),
      receivedAt: at(40),
      bayId: bayId('Dock 1'),
    });
    const detail = await operator.detail(schedule);
    expect(scheduleSchema.parse(detail)).toEqual(schedule);
    expect(types(detail.history)).toEqual(['requested', 'confirmed', 'bay_assigned', ...STEPS]);
    expect(detail.history.at(-1)).toMatchObject({ actorName: 'Operator One', fromStatus: 'verifying', at: at(40) });
  });

  test('updatedAt rises within one millisecond and when the clock steps back', async () => {
    const confirmed = await site.schedule('confirmed');
    const arrived = accepted(await operator.write(confirmed, 'transition', arrive));
    clock.time -= HOUR_MS;
    const parked = accepted(await operator.write(arrived, 'bay', { bayId: bayId('P1') }));
    const unloading = accepted(await operator.write(parked, 'transition', { step: 'unloading' }));
    const versions = [confirmed, arrived, parked, unloading].map((schedule) => schedule.updatedAt);
    expect([...new Set(versions)].sort()).toEqual(versions);
    expect(unloading.unloadStartAt).toBe(arrived.arrivedAt);
  });

  test('a stale write is refused with the schedule and who changed it', async () => {
    const seen = await site.schedule('confirmed');
    await colleague.write(seen, 'bay', { bayId: bayId('Dock 1') });
    const { status, body } = await operator.write(seen, 'transition', arrive);
    expect([status, body.code, body.message]).toEqual([409, 'stale_write', 'Updated by someone else – reloaded']);
    expect(body.schedule.status).toBe('confirmed');
    expect(body.schedule.history.at(-1)).toMatchObject({ type: 'bay_assigned', actorName: 'Operator Two' });
  });

  test('a note joins History without making anyone stale', async () => {
    const seen = await site.schedule('confirmed');
    const body = `<b>'; drop table notes; --</b> 🚚`;
    expect(await colleague.post(`/schedules/${seen.id}/notes`, { body })).toMatchObject({
      status: 201,
      body: { body },
    });
    expect((await operator.write(seen, 'transition', arrive)).status).toBe(200);
    const detail = await operator.detail(seen);
    expect(detail.notes).toMatchObject([{ body, authorName: 'Operator Two' }]);
    expect(types(detail.history).slice(2)).toEqual(['note_added', 'arrived']);
  });

  test('a write is judged by shape, visibility, key, role, staleness, flow and bay, in that order', async () => {
    const [manager, outsider] = [await site.as('manager'), await site.as('coordinator@rival.test')];
    const current = await site.schedule('arrived');
    const old = { ...current, updatedAt: toInstant(0) };
    const key = randomUUID();
    const codes = [
      await outsider.write(old, 'transition', { step: 'flying' }),
      await outsider.write(old, 'transition', { step: 'received' }),
      await manager.write(old, 'transition', { step: 'received' }, key),
      await manager.write(old, 'transition', { step: 'verifying' }, key),
      await operator.write(old, 'transition', { step: 'received' }),
      await operator.write(current, 'transition', { step: 'received' }),
      await operator.write(current, 'transition', { step: 'unloading' }),
    ].map((reply) => reply.body.code);
    expect(codes).toEqual([
      'invalid_input',
      'not_found',
      'forbidden',
      'key_reused',
      'stale_write',
      'invalid_step',
      'bay_required',
    ]);
  });
});

describe('idempotency keys', () => {
  test('a repeat gets the first answer and adds nothing, whatever its sentAt', async () => {
    const schedule = await site.schedule('confirmed');
    const key = randomUUID();
    const tap = { ...arrive, occurredAt: toInstant(START) };
    const first = await operator.write(schedule, 'transition', { ...tap, sentAt: toInstant(START) }, key);
    await colleague.write(first.body, 'bay', { bayId: bayId('P1') });
    const again = await operator.write(schedule, 'transition', { ...tap, sentAt: toInstant(START + 5000) }, key);
    expect([again.status, again.body]).toEqual([200, first.body]);
    expect(types((await operator.detail(schedule)).history).filter((type) => type === 'arrived')).toHaveLength(1);
  });

  test('copies that arrive together are applied once', async () => {
    const schedule = await site.schedule('confirmed');
    const [stepKey, noteKey] = [randomUUID(), randomUUID()];
    const replies = await Promise.all(
      Array.from({ length: 8 }).flatMap(() => [
        operator.write(schedule, 'transition', arrive, stepKey),
        operator.post(`/schedules/${schedule.id}/notes`, { body: 'Seal intact' }, noteKey),
      ]),
    );
    expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([200, 201]));
    expect(
      types((await operator.detail(schedule)).history)
        .slice(2)
        .sort(),
    ).toEqual(['arrived', 'note_added']);
  });

  test('one key sent to two schedules at once changes only one', async () => {
    const schedules = [await site.schedule('confirmed'), await site.schedule('confirmed')];
    const key = randomUUID();
    const replies = await Promise.all(schedules.map((schedule) => operator.write(schedule, 'transition', arrive, key)));
    expect(replies.map((reply) => reply.body.code ?? reply.body.status).sort()).toEqual(['arrived', 'key_reused']);
  });

  test('a refusal is remembered even after its cause has gone', async () => {
    const holder = await site.schedule('verifying', {}, bayId('Dock 2'));
    const waiting = await site.schedule('arrived');
    const key = randomUUID();
    const assign = () => operator.write(waiting, 'bay', { bayId: bayId('Dock 2') }, key);
    expect((await assign()).body.code).toBe('dock_taken');
    await operator.write(holder, 'transition', { step: 'received' });
    expect((await assign()).body.code).toBe('dock_taken');
  });

  test('a key belongs to its user', async () => {
    const [mine, theirs] = [await site.schedule('confirmed'), await site.schedule('confirmed')];
    const key = randomUUID();
    await operator.write(mine, 'transition', arrive, key);
    expect((await colleague.write(mine, 'bay', { bayId: bayId('P1'), after: key })).body.code).toBe(
      'earlier_change_refused',
    );
    expect((await colleague.write(theirs, 'transition', arrive, key)).status).toBe(200);
  });

  test('`after` stands for the version that write produced, so a colleague in between is noticed', async () => {
    const schedule = await site.schedule('confirmed');
    const key = randomUUID();
    const arrived = accepted(await operator.write(schedule, 'transition', arrive, key));
    await colleague.write(arrived, 'bay', { bayId: bayId('Dock 1') });
    expect((await operator.write(schedule, 'bay', { bayId: bayId('Dock 2'), after: key })).status).toBe(409);
  });

  test('a write that overtakes the one it builds on succeeds when sent again', async () => {
    const schedule = await site.schedule('confirmed');
    const [first, second] = [randomUUID(), randomUUID()];
    const assign = () => operator.write(schedule, 'bay', { bayId: bayId('Dock 1'), after: first }, second);
    expect((await assign()).body.code).toBe('earlier_change_refused');
    await operator.write(schedule, 'transition', arrive, first);
    expect((await assign()).status).toBe(200);
  });

  test("another schedule's key is no base, even when their versions are equal", async () => {
    const [one, other] = [await site.schedule('confirmed'), await site.schedule('arrived')];
    const key = randomUUID();
    expect(accepted(await operator.write(one, 'transition', arrive, key)).updatedAt).toBe(other.updatedAt);
    expect((await operator.write(other, 'bay', { bayId: bayId('P1'), after: key })).body.code).toBe(
      'earlier_change_refused',
    );
  });
});

describe('tap times', () => {
  const tapped = (ageMs: number, phoneError = 0) => ({
    occurredAt: toInstant(clock.time + phoneError - ageMs),
    sentAt: toInstant(clock.time + phoneError),
  });

  test.each([0, 24 * HOUR_MS, -400 * 24 * HOUR_MS])('are true on a phone that is off by %i ms', async (error) => {
    const schedule = await site.schedule('confirmed');
    clock.time += 50 * MINUTE_MS;
    await operator.write(schedule, 'transition', { ...arrive, ...tapped(40 * MINUTE_MS, error) });
    const { arrivedAt, history } = await operator.detail(schedule);
    expect(arrivedAt).toBe(toInstant(START + 10 * MINUTE_MS));
    expect(history.at(-1)).toMatchObject({ at: arrivedAt, recordedAt: toInstant(clock.time) });
  });

  test('stay between the previous step and now', async () => {
    const schedule = await site.schedule('confirmed', {}, bayId('P1'));
    clock.time += 10 * MINUTE_MS;
    const arrived = accepted(await operator.write(schedule, 'transition', { ...arrive, ...tapped(HOUR_MS) }));
    const unloading = accepted(await operator.write(arrived, 'transition', { step: 'unloading', ...tapped(-HOUR_MS) }));
    expect([unloading.arrivedAt, unloading.unloadStartAt]).toEqual([toInstant(START), toInstant(clock.time)]);
  });

  describe('and the no-show deadline', () => {
    const DEADLINE = START + 3 * HOUR_MS;

    test('the sweep records a no-show two hours after the slot ends, once, with no actor', async () => {
      const [awaited, onSite] = [await site.schedule('confirmed'), await site.schedule('arrived')];
      clock.time = DEADLINE - 1;
      await site.sweep();
      expect((await operator.detail(awaited)).status).toBe('confirmed');
      clock.time = DEADLINE;
      await Promise.all([site.sweep(), site.sweep()]);
      expect((await operator.detail(awaited)).history.slice(2)).toMatchObject([{ type: 'no_show', actorId: null }]);
      expect((await operator.detail(onSite)).status).toBe('arrived');
    });

    test.each([true, false])('a tap before it stands (swept: %s)', async (swept) => {
      const schedule = await site.schedule('confirmed');
      clock.time = DEADLINE + HOUR_MS;
      if (swept) await site.sweep();
      const key = randomUUID();
      accepted(await operator.write(schedule, 'bay', { bayId: bayId('Dock 1'), ...tapped(HOUR_MS + 2) }, key));
      await site.sweep();
      accepted(await operator.write(schedule, 'transition', { ...arrive, after: key, ...tapped(HOUR_MS + 1) }));
      const detail = await operator.detail(schedule);
      expect(detail).toMatchObject({ status: 'arrived', arrivedAt: toInstant(DEADLINE - 1), bayId: bayId('Dock 1') });
      expect(types(detail.history).slice(-2)).toEqual(['no_show_withdrawn', 'arrived']);
    });

    test.each([true, false])('a tap after it is an invalid step (swept: %s)', async (swept) => {
      const schedule = await site.schedule('confirmed');
      clock.time = DEADLINE;
      if (swept) await site.sweep();
      expect((await operator.write(schedule, 'transition', arrive)).body.message).toBe('Invalid step');
      expect((await operator.write(schedule, 'bay', { bayId: bayId('P1') })).body.message).toBe('Invalid step');
    });

    test("the no-show does not hide a colleague's change before or after it", async () => {
      const [before, after] = [await site.schedule('confirmed'), await site.schedule('confirmed')];
      await coordinator.write(before, 'bay', { bayId: bayId('P1') });
      clock.time = DEADLINE + HOUR_MS;
      await site.sweep();
      accepted(await colleague.write(after, 'bay', { bayId: bayId('P1'), ...tapped(2 * HOUR_MS) }));
      for (const schedule of [before, after]) {
        expect((await operator.write(schedule, 'transition', { ...arrive, ...tapped(2 * HOUR_MS) })).status).toBe(409);
      }
    });
  });
});
