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
create or replace function purchase_refusal(
  p_wallet wallets, p_offer coupon_offers, p_quantity integer, p_now timestamptz
) returns jsonb language plpgsql as $$
declare
  v_status text := offer_status(p_offer, p_now);
  v_stock_left integer := p_offer.stock_total - p_offer.stock_sold;
  v_limit_left integer;
begin
  if p_offer.id is null then
    return refusal('NOT_ON_SALE');
  elsif v_status <> 'on_sale' then
    return refusal('NOT_ON_SALE', v_status);
  elsif p_quantity > v_stock_left then
    return refusal('NOT_ON_SALE', 'not_enough_stock') || jsonb_build_object('remaining', v_stock_left);
  end if;

  select units into v_limit_left from coupon_limit_left(p_offer.id, p_offer.per_user_limit, p_wallet.member_id);
  if p_quantity > v_limit_left then
    return limit_exceeded('coupon_per_user', p_offer.per_user_limit, v_limit_left);
  elsif p_offer.price * p_quantity > balance_of(p_wallet) then
    return refusal('INSUFFICIENT_BALANCE');
  end if;
  return null;
end $$;

-- Each purchase sees the stock that the one before it left. Each is by a different member, so their
-- money is posted together, which keeps the offer locked for less time. Gives the decisions in order.
create or replace function book_coupon_purchases(p_requests money_request[], p_now timestamptz)
returns decision[] language plpgsql as $$
declare
  v_request money_request;
  v_quantity integer;
  v_offer coupon_offers;
  v_wallet wallets;
  v_refusal jsonb;
  v_price integer;
  v_coupon_id uuid;
  v_purchase transactions;
  v_decisions decision[];
  v_moves ledger_move[];
begin
  foreach v_request in array coalesce(p_requests, '{}') loop
    v_quantity := (v_request.body -> 'quantity')::integer;
    select * into v_offer from coupon_offers where id = (v_request.body ->> 'offerId')::uuid;
    select * into v_wallet from wallets where member_id = v_request.caller_id;
    v_refusal := purchase_refusal(v_wallet, v_offer, v_quantity, p_now);
    if v_refusal is not null then
      v_decisions := v_decisions || refused(v_refusal);
      continue;
    end if;

    update coupon_offers set stock_sold = stock_sold + v_quantity where id = v_offer.id;

    v_coupon_id := new_id_at(p_now);
    insert into held_coupons (id, member_id, person_id, offer_id, quantity)
    select v_coupon_id, id, person_id, v_offer.id, v_quantity from members where id = v_request.caller_id;

    v_price := v_offer.price * v_quantity;
    insert into transactions
      (id, created_at, member_id, type, status, amount, received_part, client_tx_id, coupon_id)
    values (
      new_id_at(p_now), p_now, v_request.caller_id, 'coupon_purchase', 'completed', v_price,
      received_part_of(v_wallet, v_price), v_request.client_tx_id, v_coupon_id
    )
    returning * into v_purchase;

    v_moves := v_moves || cash_moves(v_purchase, 'coupon', v_coupon_id) || row(
      v_purchase.id, 'subsidy', v_offer.id, 'coupon', v_coupon_id, v_offer.face_value * v_quantity - v_price
    )::ledger_move;
    v_decisions := v_decisions || accepted(v_purchase.id);
  end loop;

  if v_moves is not null then
    perform post_entries(v_moves, p_now);
  end if;
  return v_decisions;
end $$;
