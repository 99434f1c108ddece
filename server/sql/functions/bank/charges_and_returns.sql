-- Stores the instruction with its transaction, and keeps the amount's room in the wallet.
create or replace function instruct_bank(p_transaction transactions) returns void language plpgsql as $$
begin
  insert into bank_instructions (transaction_id, bank_account_id, direction, amount)
  values (
    p_transaction.id,
    (select id from bank_accounts where member_id = p_transaction.member_id and status = 'verified'),
    case p_transaction.type when 'charge' then 'debit' when 'return' then 'credit' end,
    p_transaction.amount
  );
  perform change_pending_amount(p_transaction.member_id, p_transaction.amount, p_transaction.created_at);
end $$;

create or replace function change_pending_amount(p_member_id uuid, p_change integer, p_now timestamptz)
returns void language plpgsql as $$
begin
  update wallets
  set pending_amount = pending_amount + p_change, version = version + 1, updated_at = p_now
  where member_id = p_member_id;
end $$;

-- The wallet is locked. No money is booked until the bank has taken it.
create or replace function book_charge(
  p_member_id uuid, p_client_tx_id text, p_amount integer, p_now timestamptz
) returns decision language plpgsql as $$
declare
  v_headroom integer := (select headroom_of(wallet) from wallets wallet where member_id = p_member_id);
  v_charge transactions;
begin
  if p_amount > limits.max_charge_yen() then
    return refused(limit_exceeded(
      'single_charge', limits.max_charge_yen(), least(limits.max_charge_yen(), v_headroom)
    ));
  elsif p_amount > v_headroom then
    return refused(limit_exceeded('balance', limits.max_balance_yen(), v_headroom));
  end if;

  insert into transactions (id, created_at, member_id, type, status, amount, client_tx_id)
  values (new_id_at(p_now), p_now, p_member_id, 'charge', 'pending', p_amount, p_client_tx_id)
  returning * into v_charge;

  perform instruct_bank(v_charge);
  return accepted(v_charge.id);
end $$;

-- The wallet is locked, and its member has a verified account. Takes received money first.
create or replace function book_return(
  p_member_id uuid, p_client_tx_id text, p_amount integer, p_now timestamptz
) returns decision language plpgsql as $$
declare
  v_wallet wallets;
  v_return transactions;
begin
  select * into v_wallet from wallets where member_id = p_member_id;
  if p_amount > balance_of(v_wallet) then
    return refused(refusal('INSUFFICIENT_BALANCE'));
  end if;

  insert into transactions (id, created_at, member_id, type, status, amount, received_part, client_tx_id)
  values (
    new_id_at(p_now), p_now, p_member_id, 'return', 'pending', p_amount,
    least(p_amount, v_wallet.balance_received), p_client_tx_id
  )
  returning * into v_return;

  perform post_entries(cash_moves(v_return, 'returning', p_member_id), p_now);
  perform instruct_bank(v_return);
  return accepted(v_return.id);
end $$;
