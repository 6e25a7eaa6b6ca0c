import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readDeliveries } from '../../src/import/deliveries';
import { IMPORT_LIMITS, readTable } from '../../src/import/table';
import { packagePath } from '../../src/package-root';
import { UsageError } from '../../src/refusal';
import { NORTH } from '../support/client';

const SAMPLE = readFileSync(packagePath('samples/schedules.csv'), 'utf8');
const [HEADER] = SAMPLE.split('\n');
const ROW = {
  ticket: '007',
  supplier: 'Sample Foods',
  supplier_tax_id: '0123',
  slot_start: '2027-04-03 10:00',
  slot_end: '2027-12-31 11:00',
  driver: 'Sample Driver',
  plate: 'abc-1d23',
  vehicle_type: 'Truck',
  cargo_type: 'DRY',
  weight_kg: '900',
};

function csv(...rows: object[]) {
  const cells = (row: object) => HEADER!.split(',').map((column) => `"${{ ...ROW, ...row }[column] ?? ''}"`);
  return [HEADER, ...rows.map((row) => cells(row).join(','))].join('\n');
}

function read(file: string | Buffer, { encoding = 'utf-8', ...options }: Record<string, string> = {}) {
  const { rows } = readTable(Buffer.from(file), encoding);
  const location = { id: NORTH, timezone: 'America/New_York' };
  return readDeliveries(rows, { location, ...options }).map(({ schedule }) => schedule);
}

describe('gives the same as the clean file', () => {
  const withDelimiter = (delimiter: string) => SAMPLE.replace(/,(?! Ltd)/g, delimiter);
  test.each(
    Object.entries({
      'a byte-order mark and CRLF': `\uFEFF${SAMPLE.replaceAll('\n', '\r\n')}`,
      'semicolons and decimal commas': withDelimiter(';').replace(/(\d)\.(\d)/g, '$1,$2'),
      tabs: withDelimiter('\t'),
      'padded cells': withDelimiter(' , '),
      'a sep line, a title and empty rows': `sep=,\n"Week 11, all docks\n,,,\n${SAMPLE.replaceAll('\n', '\n,,\n\n')}`,
      'other header spellings': SAMPLE.replace('slot_start', 'Slot Start').replace('weight_kg', 'WEIGHT (kg)'),
      'day-first dates': SAMPLE.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1'),
      'month-first dates with short years': SAMPLE.replace(/20(\d\d)-0(\d)-(\d\d)/g, '$2/$3/$1').replace(
        '13:00',
        '1:00 PM',
      ),
      'grouped thousands': SAMPLE.replaceAll('12500', '"12,500"'),
      'non-breaking spaces': SAMPLE.replace('Sample Driver', 'Sample\u00a0Driver'),
      'cells guarded as formulas': SAMPLE.replace(',000101,', ',="000101",'),
      'a later row that leaves out what the first has said': SAMPLE.replace(
        /^SAMPLE-001.*,PO-SAMPLE-2/m,
        'SAMPLE-001,,,,,,,,,,PO-SAMPLE-2',
      ),
      'the file twice over': SAMPLE + SAMPLE,
    }),
  )('%s', (_, file) => expect(read(file)).toEqual(read(SAMPLE)));
});

test('reads a row in the timezone of the location, and keeps leading zeros', () => {
  expect(read(csv({ slot_start: '2027-04-03 23:30', order: '0042' }))).toMatchObject([
    {
      ticketCode: '007',
      supplier: { taxId: '0123' },
      slotStart: '2027-04-04T03:30:00.000Z',
      plate: 'ABC1D23',
      cargoType: 'dry',
      orders: [{ number: '0042', expectedDate: '2027-04-03' }],
    },
  ]);
});

test('a blank ticket gets the same code each time, and another truck gets another', () => {
  const tickets = () => read(csv({ ticket: '' }, { ticket: '', plate: 'XYZ9999' })).map(({ ticketCode }) => ticketCode);
  expect(new Set([...tickets(), ...tickets()]).size).toBe(2);
});

test('what is ambiguous names its flag, and the flag settles it', () => {
  const dates = csv({ slot_start: '03/04/2027 10:00' });
  expect(() => read(dates)).toThrow(/line 2, column slot_start: .*--date-order dmy for 2027-04-03/);
  expect(read(dates, { dateOrder: 'mdy' })[0]?.slotStart).toBe('2027-03-04T15:00:00.000Z');

  const weight = csv({ weight_kg: '1.234' });
  expect(() => read(weight)).toThrow(/line 2, column weight_kg: .*--decimal comma for 1234/);
  expect(read(weight, { decimal: 'comma' })[0]?.weightKg).toBe(1234);

  const bytes = Buffer.from(csv({ driver: 'Ren\xe9 d\x92Exemple' }), 'latin1');
  expect(() => read(bytes)).toThrow(/line 2: .*--encoding windows-1252/);
  expect(read(bytes, { encoding: 'windows-1252' })[0]?.driverName).toBe('René d’Exemple');

  expect(() => read(csv({ slot_start: '2027-11-07 01:30' }))).toThrow(/comes twice .* Add -04:00 or -05:00/);
  expect(read(csv({ slot_start: '2027-11-07 01:30 -05:00' }))[0]?.slotStart).toBe('2027-11-07T06:30:00.000Z');
});

test.each([
  [csv({ driver: 'Two\nlines' }, { ticket: 'B', plate: 'AB' }), /line 4, column plate: "AB": Must be 7/],
  [csv({ weight_kg: '60001' }), /column weight_kg: .*At most 60,000 kg/],
  [csv({ slot_start: '2027-03-14 02:30' }), /does not exist in America\/New_York/],
  [csv({ slot_start: '2027-02-30 10:00' }), /is not a date/],
  [csv({ slot_start: '2027-04-03' }), /has no time of day/],
  [csv({ slot_start: '13/04/2027 10:00', slot_end: '04/14/2027 10:00' }), /in a different order/],
  [csv({ supplier_tax_id: '1.23457E+13' }), /column supplier_tax_id: .*digits are lost/],
  [csv({ invoice_total: '5' }), /column invoice: Required/],
  [csv({}, { plate: 'XYZ9999' }), /line 3, column plate: Line 2 has the same ticket/],
  [SAMPLE.replace('850.5', '850,5'), /line 4: The row has more cells than the header/],
  [SAMPLE.replace('Ltd."', 'Ltd.'), /line 4: A cell that opens with a quotation mark/],
  [SAMPLE.replace('order', 'ordre'), /line 1, column order: The header has "ordre"/],
  [SAMPLE.replace('order', 'plate'), /line 1, column plate: Appears twice/],
  [SAMPLE.replace('driver', 'remarks'), /line 1, column driver: Missing/],
  [`${HEADER}\n${'x\n'.repeat(IMPORT_LIMITS.rows + 1)}`, /at most 50,000 rows/],
  ['', /no header line/],
])('refuses a faulty file by naming the cause, case %#', (file, message) => expect(() => read(file)).toThrow(message));

test('any damage to a file gives schedules or a message, never a crash', () => {
  const damage = fc.tuple(fc.nat(SAMPLE.length), fc.nat(12), fc.string({ unit: fc.constantFrom(...'",;\n-/:. 09eZ') }));
  fc.assert(
    fc.property(damage, ([at, length, text]) => {
      try {
        return Array.isArray(read(SAMPLE.slice(0, at) + text + SAMPLE.slice(at + length)));
      } catch (error) {
        return error instanceof UsageError;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
