import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyChange, applyNoShow, HOUR_MS, orderStatusFrom, STEPS, withHolder, type Change } from '../src';
import { NOW, sampleBay, sampleSchedule } from './sample';

const anyChange = fc.constantFrom<Change>(
  ...STEPS.map((step) => ({ action: 'transition' as const, step })),
  { action: 'bay', bayId: 'bay' },
  { action: 'confirm' },
  { action: 'reschedule', slotStart: '2027-01-06T15:00:00.000Z', slotEnd: '2027-01-06T16:00:00.000Z' },
);
const anyTime = fc.integer({ min: NOW - HOUR_MS, max: NOW + 4 * HOUR_MS });

test('whatever the taps and clocks, times stay in order, never move, and History explains the status', () => {
  const moves = fc.array(fc.tuple(fc.option(anyChange, { freq: 10 }), anyTime, anyTime), {
    minLength: 60,
    maxLength: 80,
  });
  let received = 0;
  fc.assert(
    fc.property(moves, (sequence) => {
      let schedule = sampleSchedule({ status: 'requested' });
      let explained = schedule.status;
      for (const [change, tappedAt, now] of sequence) {
        const outcome = change
          ? applyChange(schedule, change, { tappedAt, now, bay: sampleBay() })
          : applyNoShow(schedule, now);
        if (!outcome.ok) continue;
        for (const { fromStatus, toStatus } of outcome.history) {
          expect(fromStatus ?? explained).toBe(explained);
          explained = toStatus ?? explained;
        }
        expect(outcome.schedule.respondedAt).toBe(schedule.respondedAt ?? outcome.schedule.respondedAt);
        schedule = outcome.schedule;
      }
      const { requestedAt, confirmedAt, arrivedAt, unloadStartAt, verifyStartAt, receivedAt } = schedule;
      const times = [requestedAt, confirmedAt, arrivedAt, unloadStartAt, verifyStartAt, receivedAt].filter(Boolean);
      expect(times).toEqual([...times].sort());
      expect(schedule.status).toBe(explained);
      if (receivedAt) received++;
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(received).toBeGreaterThan(50);
});

test('only a truck on site holds a dock, and nobody holds parking', () => {
  const at = (status: 'confirmed' | 'unloading' | 'received') => sampleSchedule({ id: status, status, bayId: 'bay' });
  expect(withHolder(sampleBay(), [at('confirmed'), at('received')]).heldBy).toBeNull();
  expect(withHolder(sampleBay(), [at('confirmed'), at('unloading')]).heldBy).toBe('unloading');
  expect(withHolder(sampleBay({ kind: 'parking' }), [at('unloading')]).heldBy).toBeNull();
});

test("an order's status follows from its deliveries", () => {
  expect(orderStatusFrom(['confirmed', 'unloading'])).toBe('open');
  expect(orderStatusFrom(['no_show'])).toBe('open');
  expect(orderStatusFrom(['received', 'confirmed'])).toBe('partial');
  expect(orderStatusFrom(['received', 'rejected'])).toBe('received');
  expect(orderStatusFrom(['cancelled', 'cancelled'])).toBe('cancelled');
});
