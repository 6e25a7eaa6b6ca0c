-- With received schedules in it, the index tells a search where in a week the received ones end.
drop index schedules_status;
create index schedules_status on schedules (company_id, status, slot_start) include (location_id, id);

-- With the location as a key column, a search at one location passes over the others inside the index.
drop index search_keys_week;
create index search_keys_week on search_keys (company_id, week, kind, key, location_id) include (slot_start, schedule_id);
