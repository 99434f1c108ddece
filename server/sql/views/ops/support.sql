create or replace view ops.identity_queue as
select member_no, full_name, kana_name, birth_date, submitted_at,
       namesake.numbers is not null as is_possible_duplicate,
       namesake.numbers as namesakes
from identities
join members member on member.id = member_id,
lateral (select string_agg(namesake_no, ', ') from ops.namesakes(member_no)) namesake (numbers)
where kyc_status = 'pending' and deleted_at is null
order by submitted_at;

create or replace view ops.members as
select member_no, full_name, kana_name, birth_date, phone, email, onboarding_state, kyc_status, frozen,
       coalesce(wrong_tries >= limits.pin_tries() or temporary_until <= now(), false) as is_pin_locked,
       balance_of(wallet) as balance,
       pending_amount,
       (select coalesce(sum(remaining_value), 0) from held_coupons where member_id = member.id) as coupon_value,
       institution_code, branch_code, account_number_last4,
       member.created_at, deleted_at, member.id
from members member
join wallets wallet on wallet.member_id = member.id
left join identities identity on identity.member_id = member.id
left join pins pin on pin.member_id = member.id
left join bank_accounts account on account.member_id = member.id and account.status = 'verified';

-- What members write to each other is left out.
create or replace view ops.transactions as
select member.member_no, booked.created_at, type, status, amount, coupon_amount,
       receipt_no(coalesce(payment_id, booked.id)) as receipt_no,
       store.store_code, store.name as store_name,
       counterparty.member_no as counterparty_no,
       case when type in ('correction_in', 'correction_out') then message end as correction_reason,
       reversed_at, booked.id
from transactions booked
join members member on member.id = booked.member_id
left join stores store on store.id = booked.store_id
left join members counterparty on counterparty.id = booked.counterparty_id;

create or replace view ops.pending_bank_instructions as
select transaction_id, member_no, direction, amount, institution_code, instruction.created_at,
       date_trunc('second', now() - instruction.created_at) as waiting_for
from bank_instructions instruction
join bank_accounts account on account.id = bank_account_id
join members member on member.id = account.member_id
where instruction.status = 'pending'
order by instruction.created_at;

create or replace view ops.store_keys as
select key.id as key_id, store_code, name as store_name, label, created_at, revoked_at
from store_keys key join stores store on store.id = store_id;

create or replace view ops.log as
select id, logged_at, operator, login, action, subject, details from operator_log;
