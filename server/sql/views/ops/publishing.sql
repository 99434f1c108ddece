-- These take plain INSERT and UPDATE. They leave out the columns that triggers derive.

create or replace view ops.stores as
select id, store_code, name, kana_name, category, area, address, acceptance, jpqr_id, active, note
from stores;

create or replace view ops.coupon_offers as
select id, issuer, title, face_value, price, sale_start, sale_end, use_end,
       stock_total, stock_sold, per_user_limit, store_count, store_ids
from coupon_offers;

create or replace view ops.terms as
select version, published_at, text, text_en from terms;

create or replace view ops.payout_accounts as
select store_id, bank_code, branch_code, account_type, account_number, holder_name, bank_name, branch_name
from payout_accounts;

create or replace view ops.payer_account as
select client_code, bank_code, branch_code, account_type, account_number, holder_name, bank_name, branch_name
from payer_account;
