import { expect, test } from 'vitest';

import { cleanScannedCode, emailField, instantField, plateField, taxIdKey, ticketCodeField, weightField } from '../src';

test.each(['abc-1d23', ' ABC 1D23 ', 'abc\u20111d23', 'ABC\u00a01D23'])('the plate %j is ABC1D23', (typed) => {
  expect(plateField.parse(typed)).toBe('ABC1D23');
});

test.each(['ABC123', 'ABC12345', 'ABC_123', 'ÁBC1D23', ''])('%j is no plate', (typed) => {
  expect(plateField.safeParse(typed).error?.issues[0]?.message).toBe('Must be 7 letters or digits');
});

test.each([']C1ABC123', 'ABC123\r\n', '\u0002]Q1ABC123\u0003', ' ABC\u001d123\t'])(
  'the scan %j is ABC123',
  (scanned) => {
    expect(cleanScannedCode(scanned)).toBe('ABC123');
  },
);

test('a ticket that no scan could find is refused', () => {
  expect([']C1ABC', 'AB\tC', ' ABC '].map((code) => ticketCodeField.safeParse(code).success)).toEqual([
    false,
    false,
    true,
  ]);
});

test('weight is above 0 and at most 60,000 kg', () => {
  expect([0, 0.5, 60_000, 60_000.1].map((kg) => weightField.safeParse(kg).success)).toEqual([false, true, true, false]);
});

test('times are brought to UTC with milliseconds, and need a zone', () => {
  const parsed = ['2027-01-06T22:30:00-03:00', '2027-01-07T01:30Z', '2027-01-07T01:30:00.000400Z'].map((text) =>
    instantField.parse(text),
  );
  expect(new Set(parsed)).toEqual(new Set(['2027-01-07T01:30:00.000Z']));
  for (const text of ['2027-01-06T22:30:00', '2027-02-30T10:00:00Z', '0001-01-01T00:00:00Z']) {
    expect(instantField.safeParse(text).success).toBe(false);
  }
});

test('e-mail addresses and tax ids match however they are typed', () => {
  expect(emailField.parse(' Operator@ACME.test ')).toBe('operator@acme.test');
  expect(taxIdKey('00.000.000/0001-00')).toBe(taxIdKey(' 00000000000100'));
});
