import { randomUUID } from 'node:crypto';

import { matchKey, taxIdKey, type NewSchedule } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import { hasAny, insertMany } from '../db/query';
import type { Transaction } from '../db/transaction';

const KEEP_EXISTING = sql`on conflict do nothing`;

export interface Parties {
  supplierId: string;
  orderIds: string[];
}

/**
 * Finds or creates the supplier and orders of each new schedule, in the schedules' order.
 * A supplier is known by its tax id, and an order by its supplier and number.
 */
export async function resolveParties(
  tx: Transaction,
  companyId: string,
  inputs: readonly NewSchedule[],
): Promise<Parties[]> {
  const supplierIds = await resolveSuppliers(tx, companyId, inputs);
  const wanted = inputs.map(({ supplier, orders = [] }) => {
    const supplierId = supplierIds.get(taxIdKey(supplier.taxId))!;
    const rows = orders.map(({ number, expectedDate }) => ({
      id: randomUUID(),
      company_id: companyId,
      number,
      number_key: matchKey(number),
      supplier_id: supplierId,
      expected_date: expectedDate,
    }));
    return { supplierId, rows };
  });

  const orderIds = new Map<string, string>();
  const rows = wanted.flatMap((parties) => parties.rows);
  if (hasAny(rows)) {
    tx.enqueue(insertMany('purchase_orders', rows, KEEP_EXISTING));
    const stored = await tx.rows(sql<{ id: string; key: string }>`
      select id, supplier_id || number_key as key from purchase_orders
      where company_id = ${companyId} and number_key = any(${rows.map((row) => row.number_key)})`);
    for (const { id, key } of stored) orderIds.set(key, id);
  }
  return wanted.map(({ supplierId, rows: own }) => ({
    supplierId,
    orderIds: [...new Set(own.map((row) => orderIds.get(supplierId + row.number_key)!))],
  }));
}

async function resolveSuppliers(
  tx: Transaction,
  companyId: string,
  inputs: readonly NewSchedule[],
): Promise<Map<string, string>> {
  const rows = inputs.map(({ supplier }) => ({
    id: randomUUID(),
    company_id: companyId,
    name: supplier.name,
    tax_id: supplier.taxId,
    tax_id_key: taxIdKey(supplier.taxId),
  }));
  if (hasAny(rows)) tx.enqueue(insertMany('suppliers', rows, KEEP_EXISTING));
  const stored = await tx.rows(sql<{ id: string; tax_id_key: string }>`
    select id, tax_id_key from suppliers
    where company_id = ${companyId} and tax_id_key = any(${rows.map((row) => row.tax_id_key)})`);
  return new Map(stored.map(({ id, tax_id_key }) => [tax_id_key, id]));
}
