-- Checks that the settlements, which the bank files are written from, agree with the ledger.
create or replace function audit_payouts() returns setof text language sql stable set jit = off as $$
  with last_closed as (select max(day) as day from settlements),
  booked as (
    select store_id,
           sum(case kind when 'payout' then amount when 'returned' then -amount else 0 end) as paid,
           sum(case
             when kind = 'payout' then -amount
             when japan_day(booked_at) <= last_closed.day
               then case kind when 'refund' then -amount else amount end
             else 0
           end) as carried
    from store_entries_between(null, null), last_closed
    group by store_id
  ),
  settled as (
    select store_id,
           sum(paid) filter (where returned_at is null) as paid,
           sum(carried_forward) filter (where line.day = last_closed.day) as carried
    from settlement_lines line, last_closed
    group by store_id
  )
  select format(
    'Store %s: the ledger gives %s yen paid out and %s carried forward, the settlements say %s and %s',
    store_id, booked_paid, booked_carried, settled_paid, settled_carried
  )
  from booked full join settled using (store_id),
  lateral (
    select coalesce(booked.paid, 0), coalesce(booked.carried, 0),
           coalesce(settled.paid, 0), coalesce(settled.carried, 0)
  ) _ (booked_paid, booked_carried, settled_paid, settled_carried)
  where (booked_paid, booked_carried) <> (settled_paid, settled_carried)
$$;
