import { z } from 'zod';

import {
  BAY_KINDS,
  CARGO_TYPES,
  HISTORY_TYPES,
  NOTIFICATION_KINDS,
  ORDER_STATUSES,
  ROLES,
  STATUSES,
  VEHICLE_TYPES,
} from './vocabulary';

const id = z.guid();
const instant = z.iso.datetime();
const day = z.iso.date();
const status = z.enum(STATUSES);

export const userSchema = z.object({
  id,
  companyId: id,
  companyName: z.string(),
  /** The e-mail address that the user signs in with. */
  authSubject: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  locationIds: z.array(id),
});
export type User = z.infer<typeof userSchema>;

export const locationSchema = z.object({
  id,
  companyId: id,
  name: z.string(),
  timezone: z.string(),
  waitToleranceMin: z.number(),
});
export type Location = z.infer<typeof locationSchema>;

export const baySchema = z.object({
  id,
  locationId: id,
  code: z.string(),
  kind: z.enum(BAY_KINDS),
  active: z.boolean(),
  /** The schedule that holds this dock. Always null for parking, which is not exclusive. */
  heldBy: id.nullable(),
});
export type Bay = z.infer<typeof baySchema>;

export const scheduleSchema = z.object({
  id,
  companyId: id,
  locationId: id,
  ticketCode: z.string(),
  supplierId: id,
  supplierName: z.string(),
  orderIds: z.array(id),
  slotStart: instant,
  slotEnd: instant,
  driverName: z.string(),
  plate: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  cargoType: z.enum(CARGO_TYPES),
  weightKg: z.number(),
  bayId: id.nullable(),
  status,
  requestedAt: instant.nullable(),
  respondedAt: instant.nullable(),
  confirmedAt: instant.nullable(),
  arrivedAt: instant.nullable(),
  unloadStartAt: instant.nullable(),
  verifyStartAt: instant.nullable(),
  receivedAt: instant.nullable(),
  rejectReason: z.string().nullable(),
  updatedAt: instant,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const supplierSchema = z.object({ id, companyId: id, name: z.string(), taxId: z.string() });
export type Supplier = z.infer<typeof supplierSchema>;

export const orderSchema = z.object({
  id,
  companyId: id,
  number: z.string(),
  supplierId: id,
  supplierName: z.string(),
  expectedDate: day,
  status: z.enum(ORDER_STATUSES),
});
export type Order = z.infer<typeof orderSchema>;

export const invoiceSchema = z.object({
  id,
  scheduleId: id,
  number: z.string(),
  series: z.string(),
  issueDate: day,
  totalAmount: z.number(),
  accessKey: z.string(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** The idempotency key of the write that made a record, by which a phone recognises its own pending change. */
const changeKey = id.nullable();

export const attachmentSchema = z.object({
  id,
  scheduleId: id,
  storagePath: z.string(),
  mimeType: z.string(),
  caption: z.string(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
  changeKey,
  /** Paths on the API's own host. Like every route, they need the bearer token. */
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const noteSchema = z.object({
  id,
  scheduleId: id,
  body: z.string(),
  authorId: id,
  authorName: z.string(),
  createdAt: instant,
  changeKey,
});
export type Note = z.infer<typeof noteSchema>;

export const historyPayloadSchema = z
  .object({
    /** When the user tapped, before that time was kept in order with the earlier steps. */
    tappedAt: instant,
    /** `bay_assigned` and `bay_cleared`. */
    bayId: id,
    bayCode: z.string(),
    clearedBecause: z.enum(['dock_taken', 'bay_inactive']),
    /** `rejected`. */
    reason: z.string(),
    /** `rescheduled`. */
    slotStart: instant,
    slotEnd: instant,
    previousSlotStart: instant,
    previousSlotEnd: instant,
    noteId: id,
    attachmentId: id,
  })
  .partial();
export type HistoryPayload = z.infer<typeof historyPayloadSchema>;

export const historyEventSchema = z.object({
  id,
  scheduleId: id,
  type: z.enum(HISTORY_TYPES),
  fromStatus: status.nullable(),
  toStatus: status.nullable(),
  payload: historyPayloadSchema,
  /** Null for the server's own work: the automatic no-show and the import. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  /** When it happened. */
  at: instant,
  /** When it reached the server. Later than `at` for a change made offline. */
  recordedAt: instant,
  changeKey,
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;

export const scheduleDetailSchema = scheduleSchema.extend({
  supplier: supplierSchema,
  orders: z.array(orderSchema),
  invoices: z.array(invoiceSchema),
  attachments: z.array(attachmentSchema),
  notes: z.array(noteSchema),
  history: z.array(historyEventSchema),
});
export type ScheduleDetail = z.infer<typeof scheduleDetailSchema>;

export const notificationSchema = z.object({
  id,
  userId: id,
  scheduleId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  readAt: instant.nullable(),
  createdAt: instant,
  locationId: id,
  supplierName: z.string(),
  plate: z.string(),
  slotStart: instant,
});
export type InboxNotification = z.infer<typeof notificationSchema>;
