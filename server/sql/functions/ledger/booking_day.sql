create or replace function booking_day_lock(p_day date) returns bigint language sql immutable as $$
  select (p_day - date '1970-01-01')::bigint
$$;

-- Gives the time to book at, and holds that day open until commit. Call it after locking wallets,
-- so that a member's transactions are in the order of their times.
create or replace function begin_booking() returns timestamptz language plpgsql as $$
declare
  v_now timestamptz := region_now();
  v_day date;
begin
  loop
    v_day := japan_day(v_now);
    perform pg_advisory_xact_lock_shared(booking_day_lock(v_day));
    v_now := region_now();
    exit when japan_day(v_now) = v_day;
  end loop;
  return v_now;
end $$;

-- Once this returns, every entry of that day is committed, and no more can come.
create or replace function await_end_of_day(p_day date) returns void language plpgsql as $$
begin
  if p_day >= japan_day(region_now()) then
    perform refuse(refusal('INVALID_REQUEST'), format('%s has not ended yet in Japan', p_day));
  end if;
  perform pg_advisory_xact_lock(booking_day_lock(p_day));
end $$;
