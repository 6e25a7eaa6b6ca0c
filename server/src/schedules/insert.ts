import { randomUUID } from 'node:crypto';

import {
  applyChange,
  matchKey,
  toInstant,
  type HistoryDraft,
  type NewSchedule,
  type Schedule,
} from '@dock-scheduling/domain';
import type { Insertable } from 'kysely';

import { readableCode } from '../auth/passwords';
import { hasAny, insertMany } from '../db/query';
import type { Tables } from '../db/tables';
import type { Transaction } from '../db/transaction';
import { appendHistory, historyRows, type Authorship } from './history';
import { refreshOrderStatuses } from './order-status';
import { resolveParties, type Parties } from './parties';

/** Long enough that a clash among millions of generated tickets is out of reach. */
const GENERATED_TICKET_LENGTH = 10;

export interface Booking extends Authorship {
  companyId: string;
  /** Confirms the schedules in the same breath. They then have no response time, since nobody waited for one. */
  confirmed?: boolean;
}

interface Drafted {
  schedule: Schedule;
  history: HistoryDraft[];
}

function draft(input: NewSchedule, parties: Parties, { companyId, confirmed, now }: Booking): Drafted {
  const at = toInstant(now);
  const schedule: Schedule = {
    id: randomUUID(),
    companyId,
    locationId: input.locationId,
    ticketCode: input.ticketCode ?? readableCode(GENERATED_TICKET_LENGTH),
    supplierName: input.supplier.name,
    ...parties,
    slotStart: input.slotStart,
    slotEnd: input.slotEnd,
    driverName: input.driverName,
    plate: input.plate,
    vehicleType: input.vehicleType,
    cargoType: input.cargoType,
    weightKg: input.weightKg,
    bayId: null,
    status: 'requested',
    requestedAt: at,
    respondedAt: null,
    confirmedAt: null,
    arrivedAt: null,
    unloadStartAt: null,
    verifyStartAt: null,
    receivedAt: null,
    rejectReason: null,
    updatedAt: at,
  };
  const history: HistoryDraft[] = [{ type: 'requested', fromStatus: null, toStatus: 'requested', payload: {}, at }];
  const decided = confirmed && applyChange(schedule, { action: 'confirm' }, { tappedAt: now, now, bay: undefined });
  if (!decided || !decided.ok) return { schedule, history };
  return { schedule: { ...decided.schedule, respondedAt: null }, history: [...history, ...decided.history] };
}

function scheduleRow(schedule: Schedule, requestedBy: string | null): Insertable<Tables['schedules']> {
  return {
    id: schedule.id,
    company_id: schedule.companyId,
    location_id: schedule.locationId,
    ticket_code: schedule.ticketCode,
    ticket_key: matchKey(schedule.ticketCode),
    supplier_id: schedule.supplierId,
    supplier_name: schedule.supplierName,
    order_ids: schedule.orderIds,
    slot_start: schedule.slotStart,
    slot_end: schedule.slotEnd,
    driver_name: schedule.driverName,
    plate: schedule.plate,
    vehicle_type: schedule.vehicleType,
    cargo_type: schedule.cargoType,
    weight_kg: schedule.weightKg,
    status: schedule.status,
    requested_by: requestedBy,
    requested_at: schedule.requestedAt,
    confirmed_at: schedule.confirmedAt,
    updated_at: schedule.updatedAt,
  };
}

/**
 * Stores new schedules of one company with their suppliers, orders, invoices and history, in a fixed number of
 * statements. It notifies nobody. A ticket that exists violates `one_schedule_per_ticket`.
 */
export async function insertSchedules(
  tx: Transaction,
  inputs: readonly NewSchedule[],
  booking: Booking,
): Promise<Schedule[]> {
  const parties = await resolveParties(tx, booking.companyId, inputs);
  const drafts = inputs.map((input, index) => ({ input, ...draft(input, parties[index]!, booking) }));

  const schedules = drafts.map(({ schedule }) => scheduleRow(schedule, booking.actorId));
  const links = drafts.flatMap(({ schedule }) =>
    schedule.orderIds.map((orderId) => ({
      schedule_id: schedule.id,
      order_id: orderId,
      location_id: schedule.locationId,
      company_id: schedule.companyId,
    })),
  );
  const invoices = drafts.flatMap(({ input, schedule }) =>
    (input.invoices ?? []).map((invoice) => ({
      id: randomUUID(),
      schedule_id: schedule.id,
      location_id: schedule.locationId,
      number: invoice.number,
      number_key: matchKey(invoice.number),
      series: invoice.series,
      issue_date: invoice.issueDate,
      total_amount: invoice.totalAmount,
      access_key: invoice.accessKey,
    })),
  );
  if (hasAny(schedules)) await tx.rows(insertMany('schedules', schedules));
  if (hasAny(links)) tx.enqueue(insertMany('schedule_orders', links));
  if (hasAny(invoices)) tx.enqueue(insertMany('invoices', invoices));
  appendHistory(
    tx,
    drafts.flatMap(({ schedule, history }) => historyRows(schedule, history, booking)),
  );
  await refreshOrderStatuses(
    tx,
    links.map((link) => link.order_id),
  );
  return drafts.map(({ schedule }) => schedule);
}
