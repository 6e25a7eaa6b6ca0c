-- Rows are wide, and locations share their pages. With these columns, indicators are counted from the index alone.
drop index schedules_slot;
create index schedules_slot on schedules (location_id, slot_start, id)
  include (slot_end, requested_at, responded_at, confirmed_at, arrived_at, received_at, status, vehicle_type, cargo_type);
