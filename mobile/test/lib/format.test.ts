import { expect, test } from 'vitest';

import { formatSlot, formatSpan } from '@/lib/format';

test.each([
  [0, '0 min'],
  [119, '119 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
  [2879, '47 h 59 min'],
  [2880, '2 days'],
])('%i minutes read "%s"', (minutes, text) => {
  expect(formatSpan(minutes)).toBe(text);
});

test("a slot is written in the location's day and time", () => {
  const slot = { slotStart: '2027-01-07T01:30:00.000Z', slotEnd: '2027-01-07T03:30:00.000Z' };

  expect(formatSlot(slot, 'America/Sao_Paulo')).toBe('6 Jan 2027, 22:30–00:30');
});

test('a slot of more than a day names the day on which it ends', () => {
  const slot = { slotStart: '2027-01-06T13:00:00.000Z', slotEnd: '2027-01-07T14:00:00.000Z' };

  expect(formatSlot(slot, 'America/Sao_Paulo')).toBe('6 Jan 2027, 10:00–7 Jan, 11:00');
});
