-- Statuses are checked text because row-level security keeps indexes on enums from being used.
-- Times have milliseconds only, so that they survive a trip through JavaScript.
-- Foreign keys include the company or location, because a plain one would accept another company's row.

create table settings (
  name text primary key,
  value text not null
);

create table companies (
  id uuid primary key,
  name text not null
);
create unique index companies_name on companies (lower(name));

create table locations (
  id uuid primary key,
  company_id uuid not null references companies,
  name text not null,
  timezone text not null,
  wait_tolerance_min integer not null default 30 check (wait_tolerance_min >= 0),
  unique (id, company_id)
);
create unique index locations_name on locations (company_id, lower(name));

create table users (
  id uuid primary key,
  company_id uuid not null references companies,
  auth_subject text not null unique,
  name text not null,
  role text not null check (role in ('operator', 'coordinator', 'manager', 'admin')),
  disabled boolean not null default false,
  unique (id, company_id)
);

create table user_locations (
  user_id uuid not null,
  location_id uuid not null,
  company_id uuid not null,
  primary key (user_id, location_id),
  foreign key (user_id, company_id) references users (id, company_id),
  foreign key (location_id, company_id) references locations (id, company_id)
);
create index user_locations_location on user_locations (location_id);

create table credentials (
  user_id uuid primary key references users,
  password_hash text not null
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  refresh_token_hash text not null unique,
  expires_at timestamptz(3) not null
);
create index sessions_user on sessions (user_id);

create table sign_in_attempts (
  address text not null,
  email text not null,
  attempts integer not null,
  expires_at timestamptz(3) not null,
  primary key (address, email)
);

create table device_tokens (
  id uuid primary key,
  user_id uuid not null references users,
  -- Sign-out ends the session, and so removes its tokens.
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  token text not null unique,
  endpoint_id text
);
create index device_tokens_session on device_tokens (session_id);

create table bays (
  id uuid primary key,
  location_id uuid not null references locations,
  code text not null,
  kind text not null check (kind in ('dock', 'parking')),
  active boolean not null default true,
  unique (id, location_id, kind)
);
create unique index bays_code on bays (location_id, lower(code));

-- Each *_key column holds its neighbour in the form in which it is matched and searched.

create table suppliers (
  id uuid primary key,
  company_id uuid not null references companies,
  name text not null,
  tax_id text not null,
  tax_id_key text collate "C" not null,
  unique (id, company_id),
  unique (company_id, tax_id_key)
);

create table purchase_orders (
  id uuid primary key,
  company_id uuid not null,
  number text not null,
  number_key text collate "C" not null,
  supplier_id uuid not null,
  expected_date date not null,
  status text not null default 'open' check (status in ('open', 'partial', 'received', 'cancelled')),
  unique (id, company_id),
  unique (company_id, number_key, supplier_id),
  foreign key (supplier_id, company_id) references suppliers (id, company_id)
);

create table schedules (
  id uuid primary key,
  company_id uuid not null,
  location_id uuid not null,
  ticket_code text not null,
  ticket_key text collate "C" not null,
  supplier_id uuid not null,
  -- The name as booked, and a copy of schedule_orders. Neither changes, and the Panel needs no join.
  supplier_name text not null,
  order_ids uuid[] not null default '{}',
  slot_start timestamptz(3) not null,
  slot_end timestamptz(3) not null check (slot_end > slot_start),
  driver_name text not null,
  plate text collate "C" not null,
  vehicle_type text not null check (vehicle_type in ('van', 'truck', 'semi', 'other')),
  cargo_type text not null check (cargo_type in ('dry', 'chilled', 'frozen', 'bulk', 'hazardous')),
  weight_kg numeric not null,
  bay_id uuid,
  -- A copy of the bay's kind, so that one_holder_per_dock can leave parking out.
  bay_kind text check ((bay_kind is null) = (bay_id is null)),
  status text not null check (status in ('requested', 'confirmed', 'rejected', 'rescheduled', 'arrived',
                                         'unloading', 'verifying', 'received', 'no_show', 'cancelled')),
  requested_by uuid,
  requested_at timestamptz(3),
  responded_at timestamptz(3),
  confirmed_at timestamptz(3),
  arrived_at timestamptz(3),
  unload_start_at timestamptz(3),
  verify_start_at timestamptz(3),
  received_at timestamptz(3),
  reject_reason text,
  updated_at timestamptz(3) not null,
  updated_at_before_no_show timestamptz(3),
  -- The row as the API sends it. A trigger keeps it, because the Panel reads a row far more often than it changes.
  document text not null,
  unique (id, location_id),
  constraint one_schedule_per_ticket unique (company_id, ticket_key),
  foreign key (location_id, company_id) references locations (id, company_id),
  foreign key (supplier_id, company_id) references suppliers (id, company_id),
  foreign key (requested_by, company_id) references users (id, company_id),
  foreign key (bay_id, location_id, bay_kind) references bays (id, location_id, kind)
);
create unique index one_holder_per_dock on schedules (bay_id)
  where bay_kind = 'dock' and status in ('arrived', 'unloading', 'verifying');
create index schedules_slot on schedules (location_id, slot_start, id);
create index schedules_on_site on schedules (location_id) where status in ('arrived', 'unloading', 'verifying');
create index schedules_awaited on schedules (location_id, slot_start) where status = 'confirmed';

create function iso(timestamptz) returns text language sql stable
  return to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function write_schedule_document() returns trigger language plpgsql as $$
begin
  select row_to_json(d) into new.document from (select
    new.id, new.company_id as "companyId", new.location_id as "locationId", new.ticket_code as "ticketCode",
    new.supplier_id as "supplierId", new.supplier_name as "supplierName", new.order_ids as "orderIds",
    public.iso(new.slot_start) as "slotStart", public.iso(new.slot_end) as "slotEnd",
    new.driver_name as "driverName", new.plate, new.vehicle_type as "vehicleType", new.cargo_type as "cargoType",
    new.weight_kg as "weightKg", new.bay_id as "bayId", new.status,
    public.iso(new.requested_at) as "requestedAt", public.iso(new.responded_at) as "respondedAt",
    public.iso(new.confirmed_at) as "confirmedAt", public.iso(new.arrived_at) as "arrivedAt",
    public.iso(new.unload_start_at) as "unloadStartAt", public.iso(new.verify_start_at) as "verifyStartAt",
    public.iso(new.received_at) as "receivedAt", new.reject_reason as "rejectReason",
    public.iso(new.updated_at) as "updatedAt") d;
  return new;
end $$;
create trigger write_document before insert or update on schedules
  for each row execute function write_schedule_document();

create table schedule_orders (
  schedule_id uuid not null,
  order_id uuid not null,
  location_id uuid not null,
  company_id uuid not null,
  primary key (order_id, schedule_id),
  foreign key (schedule_id, location_id) references schedules (id, location_id),
  foreign key (order_id, company_id) references purchase_orders (id, company_id),
  foreign key (location_id, company_id) references locations (id, company_id)
);

create table invoices (
  id uuid primary key,
  schedule_id uuid not null,
  location_id uuid not null,
  number text not null,
  number_key text collate "C" not null,
  series text not null,
  issue_date date not null,
  total_amount numeric not null,
  access_key text not null,
  foreign key (schedule_id, location_id) references schedules (id, location_id)
);
create index invoices_schedule on invoices (schedule_id);

create table attachments (
  id uuid primary key,
  seq bigint generated always as identity,
  schedule_id uuid not null,
  location_id uuid not null,
  storage_path text not null,
  mime_type text not null,
  caption text not null,
  created_by uuid not null references users,
  created_at timestamptz(3) not null,
  change_key uuid,
  unique (id, location_id),
  foreign key (schedule_id, location_id) references schedules (id, location_id)
);
create index attachments_schedule on attachments (schedule_id);

-- Photos live in the database so that every instance has them and one backup holds everything.
create table attachment_files (
  attachment_id uuid primary key,
  location_id uuid not null,
  content bytea not null,
  thumbnail bytea not null,
  foreign key (attachment_id, location_id) references attachments (id, location_id)
);
-- Photos are compressed already.
alter table attachment_files alter content set storage external, alter thumbnail set storage external;

create table notes (
  id uuid primary key,
  seq bigint generated always as identity,
  schedule_id uuid not null,
  location_id uuid not null,
  body text not null check (char_length(body) <= 1000),
  author_id uuid not null references users,
  created_at timestamptz(3) not null,
  change_key uuid,
  foreign key (schedule_id, location_id) references schedules (id, location_id)
);
create index notes_schedule on notes (schedule_id);

create table history_events (
  id uuid not null default gen_random_uuid(),
  -- Writers hold the schedule's row lock, so this is the order in which its entries were recorded.
  seq bigint generated always as identity,
  schedule_id uuid not null,
  location_id uuid not null,
  type text not null,
  from_status text,
  to_status text,
  payload jsonb not null,
  actor_id uuid references users,
  at timestamptz(3) not null,
  recorded_at timestamptz(3) not null,
  change_key uuid,
  primary key (schedule_id, seq),
  foreign key (schedule_id, location_id) references schedules (id, location_id)
);

create function refuse_history_change() returns trigger language plpgsql as $$
begin
  raise exception 'History is append-only';
end $$;
create trigger append_only before update or delete or truncate on history_events
  for each statement execute function refuse_history_change();

create table notifications (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  schedule_id uuid not null,
  location_id uuid not null,
  kind text not null check (kind in ('requested', 'confirmed', 'rescheduled')),
  read_at timestamptz(3),
  created_at timestamptz(3) not null,
  foreign key (schedule_id, location_id) references schedules (id, location_id)
);
create index notifications_inbox on notifications (user_id, seq);

-- The answer that each idempotency key was given. Never pruned: a phone may stay offline for any length of time.
create table verdicts (
  user_id uuid not null,
  key uuid not null,
  schedule_id uuid not null,
  fingerprint text not null,
  status smallint not null,
  body text not null,
  -- What `after` stands for. Null when the write was refused or left updatedAt alone.
  produced_updated_at timestamptz(3),
  constraint one_verdict_per_key primary key (user_id, key)
);
