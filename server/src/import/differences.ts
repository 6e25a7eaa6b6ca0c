import { matchKey, taxIdKey, type NewSchedule } from '@dock-scheduling/domain';

import type { Column } from './columns';

export type Invoice = NonNullable<NewSchedule['invoices']>[number];

/** A column in which two rows, or a row and a stored schedule, disagree, with the earlier one's value. */
export interface Difference {
  column: Column;
  earlier: string;
}

type Values<T> = Partial<Record<Column, (item: T) => string | number>>;

const DELIVERY_VALUES: Values<NewSchedule> = {
  supplier: ({ supplier }) => supplier.name,
  supplier_tax_id: ({ supplier }) => taxIdKey(supplier.taxId),
  slot_start: ({ slotStart }) => slotStart,
  slot_end: ({ slotEnd }) => slotEnd,
  driver: ({ driverName }) => driverName,
  plate: ({ plate }) => plate,
  vehicle_type: ({ vehicleType }) => vehicleType,
  cargo_type: ({ cargoType }) => cargoType,
  weight_kg: ({ weightKg }) => weightKg,
};

const INVOICE_VALUES: Values<Invoice> = {
  invoice_date: ({ issueDate }) => issueDate,
  invoice_total: ({ totalAmount }) => totalAmount,
  invoice_access_key: ({ accessKey }) => accessKey,
};

export const DELIVERY_COLUMNS = Object.keys(DELIVERY_VALUES) as Column[];

function compareBy<T>(values: Values<T>): (earlier: T, later: T) => Difference[] {
  const key = (value: string | number): string => matchKey(String(value).normalize());
  return (earlier, later) =>
    Object.entries(values)
      .filter(([, value]) => key(value(earlier)) !== key(value(later)))
      .map(([column, value]) => ({ column: column as Column, earlier: String(value(earlier)) }));
}

export const deliveryDifferences = compareBy(DELIVERY_VALUES);
export const invoiceDifferences = compareBy(INVOICE_VALUES);

export function hasOrder({ orders = [] }: NewSchedule, number: string): boolean {
  return orders.some((order) => matchKey(order.number) === matchKey(number));
}

export function findInvoice({ invoices = [] }: NewSchedule, { number, series }: Invoice): Invoice | undefined {
  return invoices.find(
    (other) => matchKey(other.number) === matchKey(number) && matchKey(other.series) === matchKey(series),
  );
}
