import { z } from 'zod';

import { LIMITS } from '../limits';
import { BAY_KINDS, CARGO_TYPES, PLATFORMS, STEPS, VEHICLE_TYPES } from '../model/vocabulary';
import type { Instant } from '../time';
import {
  amountField,
  dayField,
  emailField,
  idField,
  instantField,
  oneOf,
  optionalText,
  plateField,
  requiredText,
  ticketCodeField,
  toleranceField,
  weightField,
} from './fields';

export const signInSchema = z.object({
  email: emailField,
  password: z.string('Required').min(1, 'May not be blank').max(LIMITS.passwordLength, 'Is too long'),
});

export const refreshTokenSchema = z.object({ refreshToken: requiredText(200) });

const slotFields = { slotStart: instantField, slotEnd: instantField };
const slotEndsAfterStart = z.refine<{ slotStart: Instant; slotEnd: Instant }>((slot) => slot.slotEnd > slot.slotStart, {
  path: ['slotEnd'],
  error: 'The slot must end after it starts',
});

export const slotSchema = z.object(slotFields).check(slotEndsAfterStart);

export const newOrderSchema = z.object({ number: requiredText(LIMITS.codeLength), expectedDate: dayField });

export const newInvoiceSchema = z.object({
  number: requiredText(LIMITS.codeLength),
  series: optionalText(LIMITS.codeLength).default(''),
  issueDate: dayField,
  totalAmount: amountField,
  accessKey: optionalText(LIMITS.codeLength).default(''),
});

export const newScheduleSchema = z
  .object({
    locationId: idField,
    ticketCode: ticketCodeField.optional(),
    supplier: z.object({ name: requiredText(LIMITS.nameLength), taxId: requiredText(LIMITS.codeLength) }),
    ...slotFields,
    driverName: requiredText(LIMITS.nameLength),
    plate: plateField,
    vehicleType: oneOf(VEHICLE_TYPES),
    cargoType: oneOf(CARGO_TYPES),
    weightKg: weightField,
    orders: z.array(newOrderSchema).max(LIMITS.ordersPerSchedule).optional(),
    invoices: z.array(newInvoiceSchema).max(LIMITS.invoicesPerSchedule).optional(),
  })
  .check(slotEndsAfterStart);
export type NewSchedule = z.infer<typeof newScheduleSchema>;

/** What a write builds on: the version that the user saw, or the key of their own earlier write. */
export type Base = { expectedUpdatedAt: Instant } | { after: string };

const baseFields = { expectedUpdatedAt: instantField.optional(), after: idField.optional() };
const hasOneBase = z.refine<{ expectedUpdatedAt?: Instant; after?: string }>(
  (write) => (write.expectedUpdatedAt === undefined) !== (write.after === undefined),
  { path: ['expectedUpdatedAt'], error: 'Give either expectedUpdatedAt or after' },
);

const tapFields = { occurredAt: instantField.optional(), sentAt: instantField.optional() };
const tapHasSendTime = z.refine<{ occurredAt?: Instant; sentAt?: Instant }>(
  (write) => write.occurredAt === undefined || write.sentAt !== undefined,
  { path: ['sentAt'], error: 'Required with occurredAt' },
);

export const noteBodyField = requiredText(LIMITS.noteLength);
export const rejectReasonField = requiredText(LIMITS.reasonLength);
export const captionField = optionalText(LIMITS.captionLength);

/** The text parts of a photo's form. */
export const photoFieldsSchema = z.object({ caption: captionField.default(''), ...tapFields }).check(tapHasSendTime);
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

const decisionFields = { expectedUpdatedAt: instantField };

/** The body of `POST /schedules/:id/<action>`, by action. */
export const WRITE_SCHEMAS = {
  transition: z.object({ step: oneOf(STEPS), ...baseFields, ...tapFields }).check(hasOneBase, tapHasSendTime),
  bay: z.object({ bayId: idField, ...baseFields, ...tapFields }).check(hasOneBase, tapHasSendTime),
  notes: z.object({ body: noteBodyField, ...tapFields }).check(tapHasSendTime),
  confirm: z.object(decisionFields),
  reject: z.object({ ...decisionFields, reason: rejectReasonField }),
  reschedule: z.object({ ...decisionFields, ...slotFields }).check(slotEndsAfterStart),
  cancel: z.object(decisionFields),
} as const;

export type WriteAction = keyof typeof WRITE_SCHEMAS;

/** A checked body together with its action. */
export type ScheduleWrite = { [A in WriteAction]: { action: A } & z.infer<(typeof WRITE_SCHEMAS)[A]> }[WriteAction];

export const REPLAY_ACTIONS = ['transition', 'bay', 'notes'] as const;
export type ReplayAction = (typeof REPLAY_ACTIONS)[number];

/** An item's own fields. The rest is checked by its action's entry in `WRITE_SCHEMAS`. */
export const replayItemSchema = z.looseObject({ key: idField, scheduleId: idField, action: oneOf(REPLAY_ACTIONS) });

export const replaySchema = z.object({
  sentAt: instantField,
  // Items are checked one by one, so that a malformed one spoils no other.
  items: z.array(z.unknown()).max(LIMITS.replayItems, `At most ${LIMITS.replayItems} items`),
});

export const bayCodeField = requiredText(LIMITS.bayCodeLength);

export const newBaySchema = z.object({ locationId: idField, code: bayCodeField, kind: oneOf(BAY_KINDS) });
export type NewBay = z.infer<typeof newBaySchema>;

export const bayPatchSchema = z
  .object({ code: bayCodeField.optional(), active: z.boolean().optional() })
  .refine((patch) => patch.code !== undefined || patch.active !== undefined, 'Give code or active');
export type BayPatch = z.infer<typeof bayPatchSchema>;

export const toleranceSchema = z.object({ waitToleranceMin: toleranceField });

export const readInboxSchema = z.object({ upTo: idField });

export const deviceTokenSchema = z.object({ platform: oneOf(PLATFORMS), token: requiredText(512) });
