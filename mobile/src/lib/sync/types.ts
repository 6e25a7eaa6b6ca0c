import type {
  Base,
  Bay,
  BayRefusal,
  ErrorCode,
  HistoryEvent,
  Instant,
  PanelGroup,
  Refused,
  Schedule,
  Step,
  User,
} from '@dock-scheduling/domain';
import type { ZodType } from 'zod';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut'; expired: boolean; lastEmail: string }
  | { status: 'signedIn'; user: User };

export type SignInResult =
  | 'ok'
  | 'invalid_credentials'
  | 'unknown_account'
  | 'too_many_requests'
  | 'timeout'
  | 'unreachable'
  | 'storage_failed'
  | 'failed';

export interface ApiCall<T> {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  schema?: ZodType<T>;
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type ApiRequest = <T = void>(call: ApiCall<T>) => Promise<T>;

export type QueuedChange =
  | { action: 'transition'; step: Step }
  | { action: 'bay'; bayId: string; bayCode: string }
  | { action: 'notes'; body: string };

export interface PendingChange {
  key: string;
  scheduleId: string;
  locationId: string;
  plate: string;
  supplierName: string;
  change: QueuedChange;
  tappedAt: Instant;
}

export interface Conflict {
  id: string;
  code: ErrorCode;
  message: string;
  refused: PendingChange;
  heldBack: readonly PendingChange[];
  /** What happened to the schedule since the user looked, oldest first. */
  byOthers: readonly HistoryEvent[];
}

export interface QueueView {
  waiting: readonly PendingChange[];
  /** The server keeps failing on these, so the rest go ahead of them. */
  setAside: readonly PendingChange[];
  conflicts: readonly Conflict[];
  /** Stored by a newer release, or damaged. They are kept as they are. */
  unreadable: number;
}

export interface RetryAnswers {
  bayId?: string;
  replaceBay?: boolean;
}

export type RetryOutcome =
  | { type: 'done'; queued: number; skipped: number }
  | { type: 'needsBay'; scheduleId: string }
  | { type: 'askReplaceBay'; theirs: string; mine: string }
  | { type: 'impossible'; code: ErrorCode };

export interface ScheduleRow {
  /** The server's state with the pending changes applied. `updatedAt` is always the server's. */
  schedule: Schedule;
  bayCode: string | null;
  pending: boolean;
  conflicted: boolean;
}

export interface PanelSection {
  group: PanelGroup;
  ids: readonly string[];
}

export interface BayOption {
  bay: Bay;
  occupants: readonly Schedule[];
  refusal: BayRefusal | null;
  current: boolean;
}

/** What the user saw when a confirmation or the bay sheet opened. Nothing that arrives later changes it. */
export interface Sighting {
  schedule: Schedule;
  step: Step | null;
  needsBay: boolean;
  base: Base;
  /** The last step or bay change recorded here on this schedule, by which a second tap is recognised. */
  lastRecordedKey: string | undefined;
}

export type RecordResult = 'saved' | 'repeat' | Refused['code'];

export type PhotoRefusal = ErrorCode | 'file_missing';

export interface NewPhoto {
  scheduleId: string;
  uri: string;
  mimeType: string;
  caption: string;
}

export interface QueuedPhoto {
  key: string;
  scheduleId: string;
  plate: string;
  caption: string;
  tappedAt: Instant;
  refusal: { code: PhotoRefusal; message: string } | null;
}

export type SyncNotice =
  | {
      type: 'refused';
      code: ErrorCode;
      message: string;
      scheduleId: string;
      plate: string;
      change: QueuedChange;
      conflictId: string;
    }
  | { type: 'bayCleared'; scheduleId: string; plate: string; bayCode: string }
  | { type: 'photoRefused'; scheduleId: string; code: PhotoRefusal; message: string }
  | { type: 'backlogSynced'; count: number };
