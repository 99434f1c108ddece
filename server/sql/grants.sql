-- The operator role works through the ops schema, and cannot reach the tables behind it.

-- Roles belong to the whole cluster, so another database may be making this one right now.
do $$
begin
  begin
    if to_regrole('qrpay_operator') is null then
      create role qrpay_operator nologin;
    end if;
  exception when duplicate_object or unique_violation then
    null;
  end;

  -- The qrpay commands step down to the role.
  if not pg_has_role('qrpay_operator', 'usage') then
    grant qrpay_operator to current_user;
  end if;
exception
  when unique_violation then
    null;
  when insufficient_privilege then
    raise exception 'Ask a database administrator to run: %', format(
      'create role qrpay_operator nologin; grant qrpay_operator to %I;', current_user
    );
end $$;

-- PostgreSQL lets everyone call a new function.
revoke all on all functions in schema public, ops from public;

grant usage on schema ops to qrpay_operator;
grant select on all tables in schema ops to qrpay_operator;
grant execute on all functions in schema ops to qrpay_operator;

-- The commands check that the database is of their version.
grant select (mode, sql_digest) on region to qrpay_operator;

-- A view calls its functions as the reader. These only compute, and read no table.
grant execute on function balance_of, japan_day, offer_status, random_bits, receipt_no, store_code_key
to qrpay_operator;

grant insert,
      update (store_code, name, kana_name, category, area, address, acceptance, jpqr_id, active, note)
on ops.stores to qrpay_operator;

-- Not stock_sold. An offer that has sold a unit cannot be deleted, since coupons refer to it.
grant insert (issuer, title, face_value, price, sale_start, sale_end, use_end, stock_total, per_user_limit, store_ids),
      update (issuer, title, face_value, price, sale_start, sale_end, use_end, stock_total, per_user_limit, store_ids),
      delete
on ops.coupon_offers to qrpay_operator;

grant insert, update, delete on ops.terms, ops.payout_accounts, ops.payer_account to qrpay_operator;
