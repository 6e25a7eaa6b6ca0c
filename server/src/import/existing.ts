import { matchKey, type NewSchedule } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import type { Transaction } from '../db/transaction';
import type { Delivery } from './deliveries';
import { deliveryDifferences, findInvoice, hasOrder, invoiceDifferences } from './differences';
import { quote, type Problem } from './problems';

type Slot = Pick<NewSchedule, 'slotStart' | 'slotEnd'>;

export interface Existing extends NewSchedule {
  ticketKey: string;
  locationName: string;
  /** The slots that it had before it was rescheduled. */
  earlierSlots: Slot[];
}

/** The company's schedules that have these deliveries' tickets, by ticket key. */
export async function readExisting(
  tx: Transaction,
  companyId: string,
  deliveries: Delivery[],
): Promise<Map<string, Existing>> {
  const keys = deliveries.map(({ schedule }) => matchKey(schedule.ticketCode));
  const rows = await tx.rows(sql<Existing>`
    select s.ticket_key as "ticketKey", s.location_id as "locationId", l.name as "locationName",
      json_build_object('name', s.supplier_name, 'taxId', supplier.tax_id) as supplier,
      iso(s.slot_start) as "slotStart", iso(s.slot_end) as "slotEnd", s.driver_name as "driverName", s.plate,
      s.vehicle_type as "vehicleType", s.cargo_type as "cargoType", s.weight_kg::float8 as "weightKg",
      array(select json_build_object('number', number, 'expectedDate', expected_date)
            from purchase_orders where id = any (s.order_ids)) as orders,
      array(select json_build_object('number', number, 'series', series, 'issueDate', issue_date,
                                     'totalAmount', total_amount, 'accessKey', access_key)
            from invoices where schedule_id = s.id) as invoices,
      array(select json_build_object('slotStart', payload -> 'previousSlotStart', 'slotEnd', payload -> 'previousSlotEnd')
            from history_events where schedule_id = s.id and type = 'rescheduled') as "earlierSlots"
    from schedules s join locations l on l.id = s.location_id join suppliers supplier on supplier.id = s.supplier_id
    where s.company_id = ${companyId} and s.ticket_key = any (${keys})`);
  return new Map(rows.map((row) => [row.ticketKey, row]));
}

/** An import changes no schedule, so whatever the file says beyond what is stored would be lost without a word. */
export function conflictsWith(existing: Existing, { schedule, line, orderLines, invoiceLines }: Delivery): Problem[] {
  const exists = `Ticket ${quote(schedule.ticketCode)} exists already`;
  if (existing.locationId !== schedule.locationId) {
    return [{ line, column: 'ticket', message: `${exists}, at ${existing.locationName}` }];
  }
  const bookedSlot = existing.earlierSlots.find(
    ({ slotStart, slotEnd }) => slotStart === schedule.slotStart && slotEnd === schedule.slotEnd,
  );
  const problems: Problem[] = deliveryDifferences({ ...existing, ...bookedSlot }, schedule).map(
    ({ column, earlier }) => ({
      line,
      column,
      message: `${exists}, with ${quote(earlier)} here`,
    }),
  );
  schedule.orders?.forEach(({ number }, index) => {
    if (hasOrder(existing, number)) return;
    problems.push({ line: orderLines[index]!, column: 'order', message: `${exists}, without this order` });
  });
  schedule.invoices?.forEach((invoice, index) => {
    const stored = findInvoice(existing, invoice);
    const at = invoiceLines[index]!;
    if (!stored) problems.push({ line: at, column: 'invoice', message: `${exists}, without this invoice` });
    for (const { column, earlier } of stored ? invoiceDifferences(stored, invoice) : []) {
      problems.push({ line: at, column, message: `${exists}, with ${quote(earlier)} here` });
    }
  });
  return problems;
}
