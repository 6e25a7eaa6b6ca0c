import { LIMITS, matchKey } from '@dock-scheduling/domain';

import { DELIVERY_COLUMNS, deliveryDifferences, findInvoice, hasOrder, invoiceDifferences } from './differences';
import { quote, refuseIfAny, type Problem } from './problems';
import { rowReader, type ReadOptions, type Ticketed } from './rows';
import type { Row } from './table';

/** One schedule of a file, with the lines that it came from. */
export interface Delivery {
  schedule: Ticketed;
  line: number;
  orderLines: number[];
  invoiceLines: number[];
}

/** A later row of a ticket may leave blank what its first row has said. */
function fillFromFirstRows(rows: Row[]): Row[] {
  const firstRows = new Map<string, Row>();
  return rows.map((row) => {
    const first = firstRows.get(matchKey(row.cells.ticket));
    if (!first) {
      if (row.cells.ticket !== '') firstRows.set(matchKey(row.cells.ticket), row);
      return row;
    }
    const filled = DELIVERY_COLUMNS.map((column) => [column, row.cells[column] || first.cells[column]]);
    return { line: row.line, cells: { ...row.cells, ...Object.fromEntries(filled) } };
  });
}

/** Adds a row's order and invoice to its delivery. */
function merge(delivery: Delivery, row: Ticketed, { line, cells }: Row): Problem[] {
  const { schedule, orderLines, invoiceLines } = delivery;
  const sameness = cells.ticket ? 'the same ticket' : 'no ticket either, and the same supplier, plate and slot';
  const problems: Problem[] = deliveryDifferences(schedule, row).map(({ column, earlier }) => ({
    line,
    column,
    message: `Line ${delivery.line} has ${sameness}, but says ${quote(earlier)} here`,
  }));

  const [order] = row.orders ?? [];
  if (order && !hasOrder(schedule, order.number)) {
    if (orderLines.length < LIMITS.ordersPerSchedule) {
      orderLines.push(line);
      schedule.orders?.push(order);
    } else
      problems.push({ line, column: 'order', message: `At most ${LIMITS.ordersPerSchedule} orders on one ticket` });
  }

  const [invoice] = row.invoices ?? [];
  if (!invoice) return problems;
  const same = findInvoice(schedule, invoice);
  if (same) {
    const sameLine = invoiceLines[schedule.invoices!.indexOf(same)];
    for (const { column, earlier } of invoiceDifferences(same, invoice)) {
      problems.push({
        line,
        column,
        message: `Line ${sameLine} has the same invoice, but says ${quote(earlier)} here`,
      });
    }
  } else if (invoiceLines.length < LIMITS.invoicesPerSchedule) {
    invoiceLines.push(line);
    schedule.invoices?.push(invoice);
  } else
    problems.push({ line, column: 'invoice', message: `At most ${LIMITS.invoicesPerSchedule} invoices on one ticket` });
  return problems;
}

/** Gives one delivery for each ticket, or throws every problem that the rows have. */
export function readDeliveries(rows: Row[], options: ReadOptions): Delivery[] {
  const readRow = rowReader(rows, options);
  const deliveries = new Map<string, Delivery>();
  const problems = fillFromFirstRows(rows).flatMap((row) => {
    const schedule = readRow(row);
    if (Array.isArray(schedule)) return schedule;
    const key = matchKey(schedule.ticketCode);
    const delivery = deliveries.get(key) ?? {
      schedule: { ...schedule, orders: [], invoices: [] },
      line: row.line,
      orderLines: [],
      invoiceLines: [],
    };
    deliveries.set(key, delivery);
    return merge(delivery, schedule, row);
  });
  refuseIfAny(problems);
  return [...deliveries.values()];
}
