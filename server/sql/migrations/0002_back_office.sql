create schema ops;
comment on schema ops is 'All that an operator can see and do';

create table operator_log (
  id bigint generated always as identity primary key,
  logged_at timestamptz not null default clock_timestamp(),
  -- The name is what the operator gave; the login is what the database checked.
  operator text not null,
  login text not null,
  action text not null,
  subject text,
  details jsonb not null
);
create index on operator_log (subject);

-- The account that the stores are paid from.
create table payer_account (
  is_only_row boolean default true check (is_only_row)
    constraint "there is one payer account; update it instead" primary key,
  client_code text not null
    constraint "the client code has up to 10 digits" check (client_code ~ '^[0-9]{1,10}$'),
  bank_code text not null constraint "a bank code has 4 digits" check (bank_code ~ '^[0-9]{4}$'),
  branch_code text not null constraint "a branch code has 3 digits" check (branch_code ~ '^[0-9]{3}$'),
  account_type text not null
    constraint "the account type is ordinary or current" check (account_type in ('ordinary', 'current')),
  account_number text not null
    constraint "an account number has 7 digits" check (account_number ~ '^[0-9]{7}$'),
  holder_name text not null,
  -- Readings, for a bank or branch that the directory of banks does not have yet.
  bank_name text,
  branch_name text
);

create table payout_accounts (
  store_id uuid references stores constraint "a store has one payout account; update it instead" primary key,
  like payer_account including constraints
);
alter table payout_accounts drop column is_only_row, drop column client_code;

-- A settlement closes every day after the one before it, through `day`. It keeps all that its
-- files say, so that they can be written again at any time.
create table settlements (
  day date primary key,
  previous_day date unique references settlements check (previous_day < day),
  pay_date date not null,
  payer jsonb,
  settled_at timestamptz not null
);

create table settlement_lines (
  day date references settlements,
  store_id uuid references stores,
  store_code text not null,
  store_name text not null,
  brought_forward bigint not null,
  sales bigint not null,
  refunds bigint not null,
  -- Earlier payouts that the bank sent back in these days.
  returned bigint not null,
  paid bigint not null check (paid >= 0),
  carried_forward bigint not null
    generated always as (brought_forward + sales - refunds + returned - paid) stored,
  payee jsonb check ((payee is not null) = (paid > 0)),
  withheld_because text,
  -- When the bank sent this line's own payout back.
  returned_at timestamptz,
  primary key (day, store_id)
);
