-- Requests run as dock_app, which sees one user's rows. The database's owner sees all of them, for sign-in,
-- the no-show sweep and administration.

-- Roles belong to the whole cluster, so another database may have made this one.
do $$
begin
  if not exists (select from pg_roles where rolname = 'dock_app') then
    create role dock_app nologin;
  end if;
  -- From PostgreSQL 16 on, making a role gives membership without the right to switch to it.
  if not pg_has_role('dock_app', case when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end) then
    grant dock_app to current_user;
  end if;
end $$;

create function app_user_id() returns uuid language sql stable
  return nullif(current_setting('app.user_id', true), '')::uuid;
create function app_company_id() returns uuid language sql stable
  return nullif(current_setting('app.company_id', true), '')::uuid;
create function app_location_ids() returns uuid[] language sql stable
  return nullif(current_setting('app.location_ids', true), '')::uuid[];

-- Makes the rest of the transaction run as the session's user, with the access they have at this moment.
create function enter_session(session_id uuid) returns json language plpgsql as $$
declare
  caller record;
begin
  select u.id, u.company_id as "companyId", u.name, u.role,
         array(select location_id from user_locations where user_id = u.id) as "locationIds"
    into caller
    from sessions s join users u on u.id = s.user_id
    where s.id = session_id and not u.disabled;
  if not found then
    raise exception 'The session has ended' using errcode = 'DS401';
  end if;
  perform set_config('app.user_id', caller.id::text, true),
          set_config('app.company_id', caller."companyId"::text, true),
          set_config('app.location_ids', caller."locationIds"::text, true),
          set_config('role', 'dock_app', true);
  return row_to_json(caller);
end $$;
revoke execute on function enter_session from public;

-- An order's status follows from all of its schedules, also those at locations that the caller cannot see.
create function statuses_delivering(order_id uuid) returns text[]
  language sql stable security definer set search_path = public, pg_temp as $$
  select array(
    select s.status from schedule_orders link join schedules s on s.id = link.schedule_id
    where link.order_id = $1 and link.company_id = coalesce(app_company_id(), link.company_id))
$$;

-- The settings are read in sub-selects so that each is evaluated once per query, not once per row.
do $$
declare
  own constant text := 'user_id = (select app_user_id())';
  in_company constant text := 'company_id = (select app_company_id())';
  at_location constant text := 'location_id = any ((select app_location_ids())::uuid[])';
  rule record;
begin
  for rule in select * from (values
    ('settings', null, null),
    ('credentials', null, null),
    ('sessions', null, null),
    ('sign_in_attempts', null, null),
    ('companies', 'select', 'id = (select app_company_id())'),
    ('locations', 'select, update (wait_tolerance_min)', 'id = any ((select app_location_ids())::uuid[])'),
    ('users', 'select', in_company),
    ('user_locations', 'select', at_location),
    ('device_tokens', 'select, insert, delete', own),
    ('bays', 'select, insert, update (code, active)', at_location),
    ('suppliers', 'select, insert', in_company),
    ('purchase_orders', 'select, insert, update (status)', in_company),
    ('schedules', 'select, insert, update', at_location),
    ('schedule_orders', 'select, insert', at_location),
    ('invoices', 'select, insert', at_location),
    ('attachments', 'select, insert', at_location),
    ('attachment_files', 'select, insert', at_location),
    ('notes', 'select, insert', at_location),
    ('history_events', 'select, insert', at_location),
    ('notifications', 'select, insert, update (read_at)', own || ' and ' || at_location),
    ('verdicts', 'select, insert', own)
  ) as rules (table_name, privileges, visible) loop
    execute format('alter table %I enable row level security, force row level security', rule.table_name);
    execute format('create policy owner_sees_all on %I to pg_database_owner using (true)', rule.table_name);
    if rule.privileges is not null then
      execute format('grant %s on %I to dock_app', rule.privileges, rule.table_name);
      execute format('create policy separation on %I to dock_app using (%s)', rule.table_name, rule.visible);
    end if;
  end loop;
  execute format('create policy notify_colleagues on notifications for insert to dock_app with check (%s)', at_location);
end $$;
