-- A wallet's lock guards all of its member's money: balances, coupons, tokens and request ids.
-- A batch never waits for one, so batches cannot deadlock.

create or replace function lock_wallet(p_member_id uuid) returns wallets language plpgsql as $$
declare
  v_wallet wallets;
begin
  select * into v_wallet from wallets where member_id = p_member_id for no key update;
  if not found then
    perform refuse(refusal('MEMBER_NOT_FOUND'), 'There is no such member');
  end if;
  return v_wallet;
end $$;

-- Gives the members whose wallets it got.
create or replace function try_lock_wallets(p_member_ids uuid[]) returns uuid[] language plpgsql as $$
begin
  return array(
    select member_id from wallets where member_id = any (p_member_ids) for no key update skip locked
  );
end $$;
