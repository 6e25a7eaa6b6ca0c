import { expect, test } from 'vitest';

import { newSlotSchema } from '@/lib/slot-form';

const CURRENT = { slotStart: '2027-03-10T15:00:00.000Z', slotEnd: '2027-03-10T16:00:00.000Z' };
const schema = newSlotSchema(CURRENT, 'America/New_York', () => Date.parse('2027-03-09T00:00:00Z'));

function read(day: string, start: string, end: string) {
  return schema.safeParse({ slotStart: { day, time: start }, slotEnd: { day, time: end } });
}

test('a slot across the change to summer time gets the offset of each end', () => {
  expect(read('2027-03-14', '01:30', '03:30').data).toEqual({
    slotStart: '2027-03-14T06:30:00.000Z',
    slotEnd: '2027-03-14T07:30:00.000Z',
  });
});

test.each([
  ['2027-03-14', '02:30', '04:00', 'The clocks skip this time on that day'],
  ['2027-03-11', '', '11:00', 'Pick a date and a time'],
  ['2027-03-11', '11:00', '10:00', 'The slot must end after it starts'],
  ['2027-03-01', '10:00', '11:00', 'This slot is already over'],
  ['2027-03-10', '10:00', '11:00', 'This is the current slot. Pick another.'],
])('%s from "%s" to "%s" is refused: %s', (day, start, end, message) => {
  expect(read(day, start, end).error?.issues.map((issue) => issue.message)).toEqual([message]);
});
