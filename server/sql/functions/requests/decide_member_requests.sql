-- Books new requests of active members whose wallets are locked. Gives the decisions in order.
create or replace function decide_member_requests(
  p_kind request_kind, p_requests money_request[], p_now timestamptz
) returns decision[] language plpgsql as $$
begin
  if p_kind = 'payment' then
    return book_payments('scan', array(
      select row(
        caller_id,
        client_tx_id,
        (select id from stores where code_key = store_code_key(body ->> 'storeCode')),
        (body -> 'amount')::integer,
        (body -> 'couponAmount')::integer,
        null
      )::payment_order
      from unnest(p_requests)
    ), p_now);
  elsif p_kind = 'transfer' then
    return book_transfers(p_requests, p_now);
  elsif p_kind = 'coupon_purchase' then
    return book_coupon_purchases(p_requests, p_now);
  end if;

  return array(
    select case p_kind
      when 'charge' then book_charge(caller_id, client_tx_id, (body -> 'amount')::integer, p_now)
      when 'return' then book_return(caller_id, client_tx_id, (body -> 'amount')::integer, p_now)
      when 'pay_token' then issue_pay_token(caller_id, client_tx_id, (body -> 'useCoupons')::boolean, p_now)
    end
    from unnest(p_requests)
  );
end $$;
