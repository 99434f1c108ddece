create schema api;
comment on schema api is 'Views in the shapes that the HTTP API answers with';

create table region (
  is_only_row boolean primary key default true check (is_only_row),
  mode text not null check (mode in ('sandbox', 'live')),
  clock_offset interval not null default '0',
  -- Of the SQL that was last applied, and of the secret key that sealed the photos and PINs.
  sql_digest text,
  secret_digest text,
  pay_token_prefix text check (pay_token_prefix ~ '^[0-9]{8}$'),
  constraint "only a sandbox can move its clock" check (mode = 'sandbox' or clock_offset = '0')
);

create table terms (
  version text primary key,
  text text not null,
  text_en text,
  published_at timestamptz not null default clock_timestamp(),
  constraint "a terms version has 1 to 40 characters" check (length(trim(version)) between 1 and 40),
  constraint "the terms need a text" check (trim(text) <> '')
);

-- Members ------------------------------------------------------------------------------------

create type onboarding_state as enum ('terms', 'profile', 'kyc', 'bank', 'active');

create table members (
  id uuid primary key,
  member_no text collate "C" not null unique,
  -- One human's accounts share this, so that registering again does not reset a coupon limit.
  person_id uuid not null,
  phone text constraint "a phone number belongs to one member" unique,
  email text constraint "an e-mail address belongs to one member" unique,
  onboarding_state onboarding_state not null default 'terms',
  terms_version_accepted text references terms,
  terms_accepted_at timestamptz,
  frozen boolean not null default false,
  -- A member has one sign-in at most. The generation is that of the last refresh token used.
  sign_in_id uuid,
  refresh_generation integer not null default 0,
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table pins (
  member_id uuid primary key references members,
  -- Argon2, or for an operator's temporary PIN what temporary_pin_hash() makes.
  pin_hash text not null,
  temporary_until timestamptz,
  wrong_tries integer not null default 0
);

create table challenges (
  id uuid primary key,
  address text not null,
  code_digest bytea not null,
  tries_left integer not null,
  expires_at timestamptz not null
);

create table rate_limits (
  subject text primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table identities (
  member_id uuid primary key references members,
  full_name text not null,
  kana_name text not null,
  birth_date date not null,
  kyc_status text not null check (kyc_status in ('pending', 'approved', 'rejected')),
  reject_reason text,
  submitted_at timestamptz not null,
  decided_at timestamptz
);
create index on identities (birth_date);
create index on identities (submitted_at) where kyc_status = 'pending';

create table identity_photos (
  member_id uuid primary key references identities,
  media_type text not null,
  sealed_photo bytea not null
);

create table bank_accounts (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  institution_code text not null,
  branch_code text not null,
  account_type text not null check (account_type in ('ordinary', 'current')),
  account_number_last4 text not null,
  -- Encrypted, and erased as soon as the gateway has it.
  sealed_account_number bytea,
  holder_name text not null,
  status text not null default 'pending'
    check (status in ('pending', 'verified', 'failed', 'removed')),
  failure_reason text,
  auth_url text,
  gateway_ref text,
  fingerprint text,
  created_at timestamptz not null
);
create index on bank_accounts (member_id, created_at);
create unique index on bank_accounts (member_id) where status = 'verified';
create unique index on bank_accounts (member_id) where status = 'pending';
-- The second condition keeps the planner from walking this to find a member's verified account.
create unique index on bank_accounts (fingerprint) where status = 'verified' and fingerprint is not null;

-- Stores and coupons -------------------------------------------------------------------------

create table stores (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  kana_name text,
  category text not null default '',
  area text not null default '',
  address text,
  acceptance text not null default 'own',
  store_code text not null,
  jpqr_id text constraint "a JPQR shop id belongs to one store" unique,
  active boolean not null default true,
  note text,
  -- Derived by a trigger.
  code_key text collate "C" not null constraint "a store code belongs to one store" unique,
  sort_key text collate "C" not null,
  search_text text collate "C" not null,
  constraint "a store name has 1 to 200 characters" check (length(trim(name)) between 1 and 200),
  constraint "acceptance is own or network" check (acceptance in ('own', 'network')),
  constraint "a store code has 1 to 64 letters, digits, _ or ." check (code_key ~ '^[A-Z0-9_.]{1,64}$'),
  constraint "a JPQR shop id has 29 digits" check (jpqr_id ~ '^[0-9]{29}$')
);
create index on stores (sort_key, id) where active;
create index on stores (category, sort_key, id) where active;
create index on stores (area, sort_key, id) where active;
create index on stores (category, area, sort_key, id) where active;

-- The search index, kept by a trigger: the stores that have each piece of text, in list order.
-- A GIN index would have to find every match, and sort them, to give the first page.
create table store_grams (
  store_id uuid,
  gram text collate "C",
  sort_key text collate "C",
  primary key (gram, sort_key, store_id)
);

create table store_keys (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  key_hash bytea not null unique,
  label text,
  created_at timestamptz not null default now(),
  revoked_at timestamptz
);

create table coupon_offers (
  id uuid primary key default gen_random_uuid(),
  issuer text not null,
  title text not null,
  face_value integer not null,
  price integer not null,
  sale_start timestamptz not null,
  sale_end timestamptz not null,
  use_end date not null,
  stock_total integer not null,
  stock_sold integer not null default 0,
  per_user_limit integer not null,
  store_ids uuid[] not null,
  -- Derived by a trigger.
  store_count integer not null default 0,
  constraint "an offer needs an issuer and a title" check (trim(issuer) <> '' and trim(title) <> ''),
  constraint "the price is at least 1 yen and at most the face value" check (price between 1 and face_value),
  constraint "the face value is at most 1,000,000 yen" check (face_value <= 1000000),
  constraint "the sale must end after it starts" check (sale_start < sale_end),
  constraint "the last usable day cannot come before the sale"
    check (use_end >= (sale_start at time zone interval '9 hours')::date),
  constraint "the stock cannot be less than what is sold" check (stock_sold between 0 and stock_total),
  constraint "the limit per member is at least 1" check (per_user_limit >= 1)
) with (fillfactor = 50);

-- coupon_offers.store_ids as rows, kept by a trigger, so that a payment need not read the array.
create table offer_stores (
  offer_id uuid references coupon_offers on delete cascade,
  store_id uuid references stores,
  primary key (offer_id, store_id)
);

-- One row per purchase. It expires with its offer, and its owner's wallet lock guards it.
create table held_coupons (
  id uuid primary key,
  member_id uuid not null references members,
  person_id uuid not null,
  offer_id uuid not null references coupon_offers,
  quantity integer not null check (quantity > 0),
  remaining_value integer not null default 0 check (remaining_value >= 0)
) with (fillfactor = 70);
create index on held_coupons (member_id);
create index on held_coupons (offer_id, person_id);

-- Money --------------------------------------------------------------------------------------
-- The tables that every payment writes have no foreign keys: each would lock its parent row, and
-- a busy store's row would be shared by all. Parents are never deleted, and the audit checks them.

create table wallets (
  member_id uuid primary key references members,
  balance_charged integer not null default 0,
  balance_received integer not null default 0,
  -- Pending charges and returns keep their room, so that the bank's answer always fits.
  pending_amount integer not null default 0,
  last_sent_on date,
  sent_that_day integer not null default 0,
  version bigint not null default 1,
  updated_at timestamptz not null,
  constraint "a balance is never negative"
    check (least(balance_charged, balance_received, pending_amount) >= 0),
  constraint "a wallet never passes its cap"
    check (balance_charged + balance_received + pending_amount <= limits.max_balance_yen())
) with (fillfactor = 50);

create type transaction_type as enum (
  'charge', 'payment', 'transfer_out', 'transfer_in', 'return',
  'coupon_purchase', 'coupon_use', 'correction_in', 'correction_out'
);
create type transaction_status as enum ('pending', 'completed', 'failed', 'reversed');
create type payment_method as enum ('scan', 'present');

create table transactions (
  -- Ordered by created_at: see new_id_at().
  id uuid primary key,
  created_at timestamptz not null,
  member_id uuid not null,
  type transaction_type not null,
  status transaction_status not null,
  amount integer not null check (amount > 0),
  coupon_amount integer not null default 0,
  -- What was taken from balance_received, so that a reversal restores the same split.
  received_part integer not null default 0,
  method payment_method,
  store_id uuid,
  client_tx_id text,
  counterparty_id uuid,
  coupon_id uuid,
  payment_id uuid,
  message text,
  reversed_at timestamptz
);
create index on transactions (member_id, type, id);
create index on transactions (store_id, id) where type = 'payment';

create type ledger_account as enum (
  'bank',            -- money that came in or went out through the gateway
  'member_charged',  -- by member
  'member_received', -- by member
  'returning',       -- by member: left the wallet, not yet confirmed by the bank
  'store',           -- by store: what it is owed
  'payout',          -- by store: what it has been paid
  'coupon',          -- by held coupon
  'subsidy',         -- by offer: the issuer's share of the face value
  'expired',         -- by offer
  'forfeited',       -- by offer
  'correction'       -- an operator's corrections
);

-- Each row is both sides of one entry, so the books cannot be unbalanced.
create table ledger_entries (
  id bigint generated always as identity primary key,
  booked_at timestamptz not null,
  -- Null when no member did anything: an expiry, a forfeit or a payout.
  transaction_id uuid,
  from_account ledger_account not null,
  from_id uuid,
  to_account ledger_account not null,
  to_id uuid,
  amount bigint not null check (amount > 0)
);
create index on ledger_entries using brin (booked_at) with (autosummarize = on);

create type request_kind as enum (
  'charge', 'payment', 'transfer', 'return', 'coupon_purchase', 'pay_token', 'redemption', 'refund'
);

-- One row per clientTxId of a member or a store, kept as long as the ledger.
create table requests (
  caller_id uuid not null,
  created_at timestamptz not null,
  -- Null, with the body, when the id was abandoned before its request came.
  kind request_kind,
  -- The outcome is one of these two. Only a live pay token has neither.
  transaction_id uuid,
  refusal jsonb,
  client_tx_id text collate "C" not null,
  body jsonb,
  primary key (caller_id, client_tx_id)
);

create table pay_tokens (
  token text collate "C" primary key,
  member_id uuid not null,
  sign_in_id uuid not null,
  client_tx_id text collate "C" not null,
  use_coupons boolean not null,
  expires_at timestamptz not null,
  -- Set when a store redeems it, whether or not the payment is declined.
  used_at timestamptz,
  store_id uuid,
  amount integer
) with (fillfactor = 80);
create index on pay_tokens (member_id, expires_at);

create table bank_instructions (
  transaction_id uuid primary key references transactions,
  bank_account_id uuid not null references bank_accounts,
  direction text not null check (direction in ('debit', 'credit')),
  amount integer not null,
  status text not null default 'pending' check (status in ('pending', 'completed', 'refused')),
  created_at timestamptz not null default clock_timestamp(),
  answered_at timestamptz
);
create index on bank_instructions (created_at) where status = 'pending';

-- What the money functions pass to each other ------------------------------------------------

create type money_request as (
  -- Its place in the batch.
  n integer,
  caller_id uuid,
  client_tx_id text,
  body jsonb,
  -- A transfer's recipient, or the customer in a store's request.
  other_member_id uuid
);

create type decision as (transaction_id uuid, refusal jsonb);

create type payment_order as (
  member_id uuid,
  client_tx_id text,
  store_id uuid,
  amount integer,
  -- Null means as much as the coupons cover.
  coupon_amount integer,
  -- Set when the order is refused before the payment's own rules are looked at.
  refusal jsonb
);

create type ledger_move as (
  transaction_id uuid,
  from_account ledger_account,
  from_id uuid,
  to_account ledger_account,
  to_id uuid,
  amount bigint
);
