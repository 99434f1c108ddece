-- Undoes a whole payment, once: cash to the parts it came from, coupon value to its coupons.
-- The payer's wallet is locked.
create or replace function book_refund(
  p_store_id uuid, p_payment_id uuid, p_payer_id uuid, p_now timestamptz
) returns decision language plpgsql as $$
declare
  v_payment transactions;
  v_wallet wallets;
  v_coupon_moves ledger_move[];
begin
  select * into v_payment from transactions
  where id = p_payment_id and type = 'payment' and store_id = p_store_id and member_id = p_payer_id;
  if not found then
    return refused(refusal('NOT_FOUND'));
  end if;

  select * into v_wallet from wallets where member_id = p_payer_id;
  if v_payment.status = 'reversed' then
    return refused(refusal('ALREADY_REFUNDED'));
  elsif (select deleted_at is not null from members where id = p_payer_id) then
    return refused(refusal('MEMBER_NOT_FOUND'));
  elsif v_payment.amount - v_payment.coupon_amount > headroom_of(v_wallet) then
    return refused(limit_exceeded('recipient_balance', limits.max_balance_yen(), null));
  end if;

  update transactions set status = 'reversed', reversed_at = p_now where id = p_payment_id;
  with undone as (
    update transactions use set status = 'reversed', reversed_at = p_now
    where member_id = p_payer_id and type = 'coupon_use' and payment_id = p_payment_id
    returning use
  )
  select array_agg(coupon_move(use)) into v_coupon_moves from undone;

  perform post_entries(reversed_moves(cash_moves(v_payment, 'store', p_store_id) || v_coupon_moves), p_now);
  perform expire_coupons_of(array[p_payer_id], p_now);
  perform announce('transaction.updated', p_payer_id, p_payment_id::text);
  return accepted(p_payment_id);
end $$;
