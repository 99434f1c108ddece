-- The only writer of the ledger, and of the balances that follow from it.
-- The caller holds the lock of every wallet involved. Moves of zero yen are left out.
create or replace function post_entries(p_moves ledger_move[], p_now timestamptz) returns void
language plpgsql as $$
begin
  with entry as (
    insert into ledger_entries
      (booked_at, transaction_id, from_account, from_id, to_account, to_id, amount)
    select p_now, move.* from unnest(p_moves) move where move.amount <> 0
    returning from_account, from_id, to_account, to_id, amount
  ),
  side as (
    select from_account as account, from_id as id, -amount::integer as change
    from entry where from_account in ('member_charged', 'member_received', 'coupon')
    union all
    select to_account, to_id, amount::integer
    from entry where to_account in ('member_charged', 'member_received', 'coupon')
  ),
  coupons_changed as (
    update held_coupons
    set remaining_value = remaining_value + total.change
    from (select id, sum(change) as change from side where account = 'coupon' group by id) total
    where held_coupons.id = any (array[total.id])
  )
  update wallets
  set balance_charged = balance_charged + total.charged,
      balance_received = balance_received + total.received,
      version = version + 1,
      updated_at = p_now
  from (
    select id,
           sum(case account when 'member_charged' then change else 0 end) as charged,
           sum(case account when 'member_received' then change else 0 end) as received
    from side where account <> 'coupon' group by id
  ) total
  where wallets.member_id = any (array[total.id]);
end $$;
