-- Locks the batch's offers, and gives those that it could not get soon, as when an operator is in
-- the middle of editing one. Once a sale is sold out, nobody queues for it.
create or replace function lock_offers_on_sale(p_requests money_request[], p_now timestamptz)
returns uuid[] language plpgsql set lock_timeout = '100ms' as $$
declare
  v_offer_id uuid;
  v_busy_offer_ids uuid[];
begin
  -- In one order, so that batches cannot deadlock.
  for v_offer_id in select distinct (body ->> 'offerId')::uuid from unnest(p_requests) order by 1 loop
    begin
      perform from coupon_offers offer
      where id = v_offer_id and offer_status(offer, p_now) = 'on_sale' for no key update;
    exception when lock_not_available then
      v_busy_offer_ids := v_busy_offer_ids || v_offer_id;
    end;
  end loop;
  return v_busy_offer_ids;
end $$;

-- All or nothing. The wallet is locked, and so is the offer if it was on sale a moment ago.
create or replace function book_coupon_purchase(
  p_member_id uuid, p_client_tx_id text, p_offer_id uuid, p_quantity integer, p_now timestamptz
) returns decision language plpgsql as $$
declare
  v_offer coupon_offers;
  v_status text;
  v_limit_left integer;
  v_wallet wallets;
  v_price integer;
  v_coupon_id uuid;
  v_purchase transactions;
begin
  select * into v_offer from coupon_offers where id = p_offer_id;
  if not found then
    return refused(refusal('NOT_ON_SALE'));
  end if;

  v_status := offer_status(v_offer, p_now);
  if v_status <> 'on_sale' then
    return refused(refusal('NOT_ON_SALE', v_status));
  elsif v_offer.stock_sold + p_quantity > v_offer.stock_total then
    return refused(
      refusal('NOT_ON_SALE', 'not_enough_stock')
        || jsonb_build_object('remaining', v_offer.stock_total - v_offer.stock_sold)
    );
  end if;

  select units into v_limit_left from coupon_limit_left(p_offer_id, v_offer.per_user_limit, p_member_id);
  select * into v_wallet from wallets where member_id = p_member_id;
  v_price := v_offer.price * p_quantity;
  if p_quantity > v_limit_left then
    return refused(limit_exceeded('coupon_per_user', v_offer.per_user_limit, v_limit_left));
  elsif v_price > balance_of(v_wallet) then
    return refused(refusal('INSUFFICIENT_BALANCE'));
  end if;

  update coupon_offers set stock_sold = stock_sold + p_quantity where id = p_offer_id;

  v_coupon_id := new_id_at(p_now);
  insert into held_coupons (id, member_id, person_id, offer_id, quantity)
  select v_coupon_id, id, person_id, p_offer_id, p_quantity from members where id = p_member_id;

  insert into transactions
    (id, created_at, member_id, type, status, amount, received_part, client_tx_id, coupon_id)
  values (
    new_id_at(p_now), p_now, p_member_id, 'coupon_purchase', 'completed', v_price,
    received_part_of(v_wallet, v_price), p_client_tx_id, v_coupon_id
  )
  returning * into v_purchase;

  perform post_entries(
    cash_moves(v_purchase, 'coupon', v_coupon_id) || row(
      v_purchase.id, 'subsidy', p_offer_id, 'coupon', v_coupon_id, v_offer.face_value * p_quantity - v_price
    )::ledger_move,
    p_now
  );
  return accepted(v_purchase.id);
end $$;
