import { z } from 'zod';

import { ERROR_CODES } from '../errors';
import {
  invoiceSchema,
  noteSchema,
  notificationSchema,
  orderSchema,
  scheduleDetailSchema,
  scheduleSchema,
  userSchema,
  type InboxNotification,
  type Schedule,
} from '../model/records';
import { CARGO_TYPES, VEHICLE_TYPES } from '../model/vocabulary';

/**
 * On every reply: the server's clock as an ISO time. A phone keeps its offset from it, and knows by its
 * absence that a reply came from something else, such as a captive portal.
 */
export const SERVER_TIME_HEADER = 'x-server-time';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export interface List<T> {
  items: T[];
}

export interface Page<T> extends List<T> {
  nextCursor: string | null;
}

export function listOf<T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return listOf(item).extend({ nextCursor: z.string().nullable() });
}

export const errorBodySchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  /** With a 409 or 422 on a schedule. Its history tells who changed what. */
  schedule: scheduleDetailSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const panelSchema = listOf(scheduleSchema).extend({ carriedOver: z.array(scheduleSchema) });
export type PanelReply = z.infer<typeof panelSchema>;

export const replayReplySchema = listOf(
  z.object({
    /** Null for an item that came without a key. */
    key: z.string().nullable(),
    status: z.number(),
    body: z.union([scheduleSchema, noteSchema, errorBodySchema]),
  }),
);
export type ReplayReply = z.infer<typeof replayReplySchema>;

export const orderDetailSchema = orderSchema.extend({ schedules: z.array(scheduleSchema) });
export type OrderDetail = z.infer<typeof orderDetailSchema>;

/** An invoice as `GET /search` and `GET /invoices/:id` give it. */
export const invoiceDetailSchema = invoiceSchema.extend({ schedule: scheduleSchema });
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

const efficiencyFields = { count: z.number(), meanMinutes: z.number().nullable(), onTimeShare: z.number().nullable() };

export const indicatorsSchema = z.object({
  total: z.number(),
  approvalRate: z.number().nullable(),
  noShowRate: z.number().nullable(),
  avgResponseMin: z.number().nullable(),
  dockOccupancy: z.number().nullable(),
  byVehicleType: z.array(z.object({ type: z.enum(VEHICLE_TYPES), ...efficiencyFields })),
  byCargoType: z.array(z.object({ type: z.enum(CARGO_TYPES), ...efficiencyFields })),
});
export type Indicators = z.infer<typeof indicatorsSchema>;

export const inboxSchema = pageOf(notificationSchema).extend({ unreadCount: z.number() });
export type Inbox = z.infer<typeof inboxSchema>;

export const liveAuthSchema = z.object({ type: z.literal('auth'), accessToken: z.string() });

/** The server closes a socket with this code when its token is refused or its session ends. */
export const LIVE_CLOSE_UNAUTHORIZED = 4401;

export const LIVE_HEARTBEAT_MS = 20_000;

export type LiveEvent =
  | { type: 'ready' }
  /** Lets a phone notice a socket that has died without closing. */
  | { type: 'heartbeat' }
  | { type: 'schedule.updated'; schedule: Schedule }
  /** A note or photo was added, which leaves `updatedAt` alone. */
  | { type: 'schedule.annotated'; scheduleId: string }
  | { type: 'notification.created'; notification: InboxNotification }
  /** Bays, the tolerance, the user's access or many schedules changed, or events were missed: fetch again. */
  | { type: 'resync' };
