import type {
  BayKind,
  CargoType,
  Day,
  DevicePlatform,
  HistoryPayload,
  HistoryType,
  Instant,
  NotificationKind,
  OrderStatus,
  Role,
  Status,
  VehicleType,
} from '@dock-scheduling/domain';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** Written as ISO text, and read as the `Date` that pg gives. Select `iso(column)` for the wire's form. */
type Time = ColumnType<Date, Instant, Instant>;
type OptionalTime = ColumnType<Date | null, Instant | null | undefined, Instant | null>;
type DayColumn = ColumnType<Date, Day, Day>;
type Decimal = ColumnType<string, number, number>;

interface OfSchedule {
  schedule_id: string;
  location_id: string;
}

/** The tables that `server/migrations` makes. */
export interface Tables {
  settings: { name: string; value: string };
  companies: { id: string; name: string };
  locations: { id: string; company_id: string; name: string; timezone: string; wait_tolerance_min: Generated<number> };
  users: {
    id: string;
    company_id: string;
    auth_subject: string;
    name: string;
    role: Role;
    disabled: Generated<boolean>;
  };
  user_locations: { user_id: string; location_id: string; company_id: string };
  credentials: { user_id: string; password_hash: string };
  sessions: { id: string; user_id: string; refresh_token_hash: string; expires_at: Time };
  sign_in_attempts: { address: string; email: string; attempts: number; expires_at: Time };
  device_tokens: {
    id: string;
    user_id: string;
    session_id: string;
    platform: DevicePlatform;
    token: string;
    endpoint_id: string | null;
  };
  bays: { id: string; location_id: string; code: string; kind: BayKind; active: Generated<boolean> };
  suppliers: { id: string; company_id: string; name: string; tax_id: string; tax_id_key: string };
  purchase_orders: {
    id: string;
    company_id: string;
    number: string;
    number_key: string;
    supplier_id: string;
    expected_date: DayColumn;
    status: Generated<OrderStatus>;
  };
  schedules: {
    id: string;
    company_id: string;
    location_id: string;
    ticket_code: string;
    ticket_key: string;
    supplier_id: string;
    supplier_name: string;
    order_ids: string[];
    slot_start: Time;
    slot_end: Time;
    driver_name: string;
    plate: string;
    vehicle_type: VehicleType;
    cargo_type: CargoType;
    weight_kg: Decimal;
    bay_id: string | null;
    bay_kind: BayKind | null;
    status: Status;
    requested_by: string | null;
    requested_at: OptionalTime;
    responded_at: OptionalTime;
    confirmed_at: OptionalTime;
    arrived_at: OptionalTime;
    unload_start_at: OptionalTime;
    verify_start_at: OptionalTime;
    received_at: OptionalTime;
    reject_reason: string | null;
    updated_at: Time;
    updated_at_before_no_show: OptionalTime;
    document: GeneratedAlways<string>;
  };
  schedule_orders: OfSchedule & { order_id: string; company_id: string };
  invoices: OfSchedule & {
    id: string;
    number: string;
    number_key: string;
    series: string;
    issue_date: DayColumn;
    total_amount: Decimal;
    access_key: string;
  };
  attachments: OfSchedule & {
    id: string;
    seq: GeneratedAlways<string>;
    storage_path: string;
    mime_type: string;
    caption: string;
    created_by: string;
    created_at: Time;
    change_key: string | null;
  };
  attachment_files: { attachment_id: string; location_id: string; content: Buffer; thumbnail: Buffer };
  notes: OfSchedule & {
    id: string;
    seq: GeneratedAlways<string>;
    body: string;
    author_id: string;
    created_at: Time;
    change_key: string | null;
  };
  history_events: OfSchedule & {
    id: Generated<string>;
    seq: GeneratedAlways<string>;
    type: HistoryType;
    from_status: Status | null;
    to_status: Status | null;
    payload: HistoryPayload;
    actor_id: string | null;
    at: Time;
    recorded_at: Time;
    change_key: string | null;
  };
  notifications: OfSchedule & {
    id: string;
    seq: GeneratedAlways<string>;
    user_id: string;
    kind: NotificationKind;
    read_at: OptionalTime;
    created_at: Time;
  };
  verdicts: {
    user_id: string;
    key: string;
    schedule_id: string;
    fingerprint: string;
    status: number;
    body: string;
    produced_updated_at: OptionalTime;
  };
}
