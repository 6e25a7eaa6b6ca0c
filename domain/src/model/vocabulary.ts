export const ROLES = ['operator', 'coordinator', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const STATUSES = [
  'requested',
  'confirmed',
  'rejected',
  'rescheduled',
  'arrived',
  'unloading',
  'verifying',
  'received',
  'no_show',
  'cancelled',
] as const;
export type Status = (typeof STATUSES)[number];

/** The receiving steps in order. Each is named after the status that it leads to. */
export const STEPS = ['arrived', 'unloading', 'verifying', 'received'] as const;
export type Step = (typeof STEPS)[number];

export const DECISIONS = ['confirm', 'reject', 'reschedule', 'cancel'] as const;
export type Decision = (typeof DECISIONS)[number];

export const BAY_KINDS = ['dock', 'parking'] as const;
export type BayKind = (typeof BAY_KINDS)[number];

export const VEHICLE_TYPES = ['van', 'truck', 'semi', 'other'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const CARGO_TYPES = ['dry', 'chilled', 'frozen', 'bulk', 'hazardous'] as const;
export type CargoType = (typeof CARGO_TYPES)[number];

export const ORDER_STATUSES = ['open', 'partial', 'received', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const NOTIFICATION_KINDS = ['requested', 'confirmed', 'rescheduled'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

/** A change of status is recorded under the new status's name. */
export const HISTORY_TYPES = [
  ...STATUSES,
  'bay_assigned',
  'bay_cleared',
  'no_show_withdrawn',
  'note_added',
  'photo_added',
] as const;
export type HistoryType = (typeof HISTORY_TYPES)[number];
