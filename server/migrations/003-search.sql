-- Every text that finds a schedule, filed by the week of its slot. A search reads one week at a time, newest first,
-- so it costs little whether its text matches one schedule or all of them. Triggers keep the table.
create table search_keys (
  schedule_id uuid not null,
  kind text collate "C" not null check (kind in ('plate', 'ticket', 'order', 'invoice')),
  key text collate "C" not null,
  company_id uuid not null,
  location_id uuid not null,
  slot_start timestamptz(3) not null,
  week timestamptz not null generated always as (date_bin('168 hours', slot_start, timestamptz 'epoch')) stored,
  primary key (schedule_id, kind, key),
  foreign key (schedule_id, location_id) references schedules (id, location_id)
);
create index search_keys_week on search_keys (company_id, week, kind, key) include (location_id, slot_start, schedule_id);

alter table search_keys enable row level security, force row level security;
grant select, insert, update (slot_start) on search_keys to dock_app;
create policy owner_sees_all on search_keys to pg_database_owner using (true);
create policy separation on search_keys to dock_app using (location_id = any ((select app_location_ids())::uuid[]));

-- "offset 0" keeps each look-up on its index, whatever the size of the insert that the plan was first made for.
create function file_search_keys() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'schedules' then
    insert into public.search_keys
    select id, kind, key, company_id, location_id, slot_start
    from added, lateral (values ('plate', plate), ('ticket', ticket_key)) as keys (kind, key);
  elsif tg_table_name = 'invoices' then
    insert into public.search_keys
    select schedule_id, 'invoice', number_key, s.* from added,
      lateral (select company_id, location_id, slot_start from public.schedules where id = schedule_id offset 0) s
    on conflict do nothing;
  else
    insert into public.search_keys
    select schedule_id, 'order', (select number_key from public.purchase_orders where id = order_id), s.* from added,
      lateral (select company_id, location_id, slot_start from public.schedules where id = schedule_id offset 0) s
    on conflict do nothing;
  end if;
  return null;
end $$;
create trigger file_keys after insert on schedules referencing new table as added execute function file_search_keys();
create trigger file_keys after insert on invoices referencing new table as added execute function file_search_keys();
create trigger file_keys after insert on schedule_orders referencing new table as added execute function file_search_keys();

create function move_search_keys() returns trigger language plpgsql as $$
begin
  update public.search_keys set slot_start = new.slot_start where schedule_id = new.id;
  return null;
end $$;
create trigger move_keys after update of slot_start on schedules
  for each row when (old.slot_start <> new.slot_start) execute function move_search_keys();

-- Nearly everything ends up received, so only the other statuses narrow a search.
create index schedules_status on schedules (company_id, status, slot_start) include (location_id, id)
  where status <> 'received';
create index purchase_orders_status on purchase_orders (company_id, status) where status <> 'received';

create index schedules_dock_stays on schedules (location_id, received_at, unload_start_at)
  where bay_kind = 'dock' and received_at is not null;

create index notifications_unread on notifications (user_id, location_id) where read_at is null;
