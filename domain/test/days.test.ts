import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { countDays, dayAt, HOUR_MS, shiftDay, spanOfDays } from '../src';

afterEach(() => vi.unstubAllEnvs());

const ZONES = [
  'America/Sao_Paulo',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Atlantic/Azores',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Europe/Lisbon',
];

test("a day is the location's, not UTC's", () => {
  expect(dayAt('2027-01-07T01:30:00.000Z', 'America/Sao_Paulo')).toBe('2027-01-06');
  expect(spanOfDays('2027-01-06', '2027-01-06', 'America/Sao_Paulo')).toEqual({
    start: '2027-01-06T03:00:00.000Z',
    end: '2027-01-07T03:00:00.000Z',
  });
});

test.each([
  ['America/New_York', '2027-03-14', 23],
  ['America/New_York', '2027-11-07', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['America/Santiago', '2026-04-04', 25],
  ['America/Havana', '2026-03-08', 23],
  ['America/Havana', '2026-11-01', 25],
  ['Atlantic/Azores', '2027-03-28', 23],
  ['Asia/Beirut', '2027-03-28', 23],
])('in %s, %s has %i hours', (timezone, day, hours) => {
  const { start, end } = spanOfDays(day, day, timezone);
  expect((Date.parse(end) - Date.parse(start)) / HOUR_MS).toBe(hours);
});

test.each(['UTC', 'America/Santiago', 'Pacific/Auckland'])(
  'days tile time exactly on a device set to %s',
  (deviceZone) => {
    vi.stubEnv('TZ', deviceZone);
    const check = (timezone: string, offset: number) => {
      const day = shiftDay('2026-01-01', offset);
      const start = Date.parse(spanOfDays(day, day, timezone).start);
      const reference = new Intl.DateTimeFormat('en-CA', { timeZone: timezone });
      expect([reference.format(start - 1), reference.format(start)]).toEqual([shiftDay(day, -1), day]);
      expect(dayAt(start, timezone)).toBe(day);
      expect(countDays('2026-01-01', day)).toBe(offset + 1);
    };
    const clockChanges = ZONES.flatMap((zone) =>
      [66, 87, 93, 94, 248, 297, 304].map((offset): [string, number] => [zone, offset]),
    );
    fc.assert(fc.property(fc.constantFrom(...ZONES), fc.nat(1000), check), {
      seed: 1,
      numRuns: 300,
      examples: clockChanges,
    });
  },
);
