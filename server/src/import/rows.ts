import { createHash } from 'node:crypto';

import { dayAt, newScheduleSchema, taxIdKey, type NewSchedule } from '@dock-scheduling/domain';

import { INVOICE_COLUMNS, type Column } from './columns';
import { settleConvention } from './convention';
import { DATES, timeReader, type DateOrder } from './dates';
import { NUMBERS, type DecimalMark } from './numbers';
import { BadValue, quote, type Problem } from './problems';
import type { Row } from './table';

export type Ticketed = NewSchedule & { ticketCode: string };

export interface ReadOptions {
  location: { id: string; timezone: string };
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
}

/** The column behind each field of a `POST /schedules` body. */
const COLUMN_OF_FIELD: Record<string, Column> = {
  ticketCode: 'ticket',
  'supplier.name': 'supplier',
  'supplier.taxId': 'supplier_tax_id',
  slotStart: 'slot_start',
  slotEnd: 'slot_end',
  driverName: 'driver',
  plate: 'plate',
  vehicleType: 'vehicle_type',
  cargoType: 'cargo_type',
  weightKg: 'weight_kg',
  'orders.0.number': 'order',
  'orders.0.expectedDate': 'slot_start',
  'invoices.0.number': 'invoice',
  'invoices.0.series': 'invoice_series',
  'invoices.0.issueDate': 'invoice_date',
  'invoices.0.totalAmount': 'invoice_total',
  'invoices.0.accessKey': 'invoice_access_key',
};

function readCode(text: string): string {
  if (!/^\d([.,]\d+)?E\+\d+$/i.test(text)) return text;
  throw new BadValue(
    `${quote(text)} is what a spreadsheet makes of a long number, and its digits are lost. Format the column as text and enter it again.`,
  );
}

/** The same truck in the same slot always gets the same code, so a second import finds it. */
function ticketFor({ locationId, supplier, slotStart, plate }: NewSchedule): string {
  const hash = createHash('sha256').update([locationId, taxIdKey(supplier.taxId), slotStart, plate].join('\n'));
  return `T${hash.digest('hex').slice(0, 11).toUpperCase()}`;
}

/** Gives the function that turns one of these rows into a checked `POST /schedules` body, or into its problems. */
export function rowReader(rows: Row[], options: ReadOptions): (row: Row) => Ticketed | Problem[] {
  const { location } = options;
  const readDay = settleConvention(DATES, rows, options.dateOrder);
  const readNumber = settleConvention(NUMBERS, rows, options.decimal);
  const readTime = timeReader(location.timezone);
  const readInstant = (text: string): string => readTime(readDay(text), text);
  const readWord = (text: string): string => text.toLowerCase();

  return ({ line, cells }) => {
    const messages = new Map<Column, string>();
    function read<T>(column: Column, convert: (text: string) => T): T | undefined {
      try {
        return cells[column] === '' ? undefined : convert(cells[column]);
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        messages.set(column, error.message);
        return undefined;
      }
    }

    const slotStart = read('slot_start', readInstant);
    const order = read('order', readCode);
    const invoice = {
      number: read('invoice', readCode),
      series: read('invoice_series', readCode),
      issueDate: read('invoice_date', readDay),
      totalAmount: read('invoice_total', readNumber),
      accessKey: read('invoice_access_key', readCode),
    };
    const { data, error } = newScheduleSchema.safeParse({
      locationId: location.id,
      ticketCode: read('ticket', readCode),
      supplier: { name: read('supplier', String), taxId: read('supplier_tax_id', readCode) },
      slotStart,
      slotEnd: read('slot_end', readInstant),
      driverName: read('driver', String),
      plate: read('plate', readCode),
      vehicleType: read('vehicle_type', readWord),
      cargoType: read('cargo_type', readWord),
      weightKg: read('weight_kg', readNumber),
      orders: order && slotStart ? [{ number: order, expectedDate: dayAt(slotStart, location.timezone) }] : [],
      invoices: INVOICE_COLUMNS.some((column) => cells[column] !== '') ? [invoice] : [],
    });
    for (const { path, message } of error?.issues ?? []) {
      const column = COLUMN_OF_FIELD[path.join('.')]!;
      if (!messages.has(column)) messages.set(column, cells[column] ? `${quote(cells[column])}: ${message}` : message);
    }
    if (data && messages.size === 0) return { ...data, ticketCode: data.ticketCode ?? ticketFor(data) };
    return [...messages].map(([column, message]) => ({ line, column, message }));
  };
}
