-- Compares one page of the bank's statement, which covers the ids after `p_after` through
-- `p_through`, with our instructions. What was still under way at `p_read_at` is no difference.
create or replace function reconcile_statement(
  p_lines jsonb, p_after uuid, p_through uuid, p_read_at timestamptz
) returns setof text language sql stable as $$
  select format(
    'Bank instruction %s: the bank has %s, we have %s',
    coalesce(line.id, ours.transaction_id),
    coalesce('a ' || line.direction || ' of ' || line.amount || ' yen', 'nothing'),
    coalesce('a ' || ours.status || ' ' || ours.direction || ' of ' || ours.amount || ' yen', 'nothing')
  )
  from jsonb_to_recordset(p_lines) line (id uuid, direction text, amount bigint)
  full join (
    select * from bank_instructions
    where (p_after is null or transaction_id > p_after) and transaction_id <= coalesce(p_through, highest_id())
  ) ours on ours.transaction_id = line.id
  where case
    when line.id is null then ours.status = 'completed' and ours.answered_at < p_read_at
    else ours.status = 'refused' or (line.direction, line.amount) is distinct from (ours.direction, ours.amount)
  end
$$;
