import { expect, test } from 'vitest';

import { MINUTE_MS, readTimer, toInstant } from '../src';
import { NOW, sampleSchedule } from './sample';

const minutes = (count: number) => NOW + count * MINUTE_MS;

test.each([
  [-25, 'green', 'untilSlot', 25],
  [-0.1, 'green', 'untilSlot', 1],
  [0, 'green', 'wait', 0],
  [12, 'green', 'wait', 12],
  [30.99, 'green', 'wait', 30],
  [31, 'amber', 'excess', 1],
  [40, 'amber', 'excess', 10],
  [45.99, 'amber', 'excess', 15],
  [46, 'red', 'excess', 16],
])('%d minutes after the slot starts, the chip is %s', (elapsed, tone, reads, shown) => {
  expect(readTimer(sampleSchedule(), 30, minutes(elapsed))).toEqual({ tone, reads, minutes: shown });
});

test('after arrival the wait runs from the gate, and stops when unloading starts', () => {
  const arrived = sampleSchedule({ status: 'arrived', arrivedAt: toInstant(minutes(-20)) });
  expect(readTimer(arrived, 30, minutes(-15))).toEqual({ tone: 'green', reads: 'wait', minutes: 5 });
  const unloading = { ...arrived, status: 'unloading' as const, unloadStartAt: toInstant(minutes(15)) };
  expect(readTimer(unloading, 30, minutes(500))).toEqual({ tone: 'amber', reads: 'excess', minutes: 5 });
});

test.each(['requested', 'rescheduled', 'rejected', 'cancelled', 'no_show'] as const)('%s is grey', (status) => {
  expect(readTimer(sampleSchedule({ status }), 30, minutes(90))).toEqual({ tone: 'grey', reads: 'status', status });
});
