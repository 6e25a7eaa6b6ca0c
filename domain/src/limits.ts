/** Every stated limit on input. The phone, the server and the import all read them here. */
export const LIMITS = {
  weightKg: 60_000,
  nameLength: 120,
  codeLength: 64,
  bayCodeLength: 30,
  noteLength: 1000,
  reasonLength: 500,
  captionLength: 200,
  searchLength: 100,
  passwordLength: 200,
  ordersPerSchedule: 50,
  invoicesPerSchedule: 50,
  invoiceTotal: 999_999_999_999,
  toleranceMin: 1440,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 110_000_000,
  photosPerSchedule: 20,
  replayItems: 200,
  pageSize: 100,
  rangeDays: 366,
} as const;

export const DEFAULT_PAGE_SIZE = 30;
export const DEFAULT_TOLERANCE_MIN = 30;
export const DEFAULT_INDICATOR_DAYS = 30;
