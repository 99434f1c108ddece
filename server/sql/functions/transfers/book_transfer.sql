-- Both wallets are locked.
create or replace function book_transfer(
  p_sender_id uuid, p_client_tx_id text, p_member_no text, p_amount integer, p_message text,
  p_now timestamptz
) returns decision language plpgsql as $$
declare
  v_recipient_id uuid := recipient_with_number(p_member_no);
  v_today date := japan_day(p_now);
  v_sender wallets;
  v_recipient wallets;
  v_sent_today integer;
  v_sent transactions;
  v_received_id uuid := new_id_at(p_now);
begin
  if v_recipient_id = p_sender_id then
    return refused(refusal('SELF_TRANSFER'));
  elsif v_recipient_id is null then
    -- Or transfers would be a way around the limit on look-ups.
    perform count_look_up(p_sender_id);
    return refused(refusal('MEMBER_NOT_FOUND'));
  end if;

  select * into v_sender from wallets where member_id = p_sender_id;
  select * into v_recipient from wallets where member_id = v_recipient_id;
  v_sent_today := case when v_sender.last_sent_on = v_today then v_sender.sent_that_day else 0 end;

  if p_amount > balance_of(v_sender) then
    return refused(refusal('INSUFFICIENT_BALANCE'));
  elsif v_sent_today + p_amount > limits.max_daily_transfer_yen() then
    return refused(limit_exceeded(
      'daily_transfer', limits.max_daily_transfer_yen(), limits.max_daily_transfer_yen() - v_sent_today
    ));
  elsif p_amount > headroom_of(v_recipient) then
    -- What is left would give the recipient's balance away.
    return refused(limit_exceeded('recipient_balance', limits.max_balance_yen(), null));
  end if;

  with counted as (
    update wallets set last_sent_on = v_today, sent_that_day = v_sent_today + p_amount
    where member_id = p_sender_id
  ),
  booked as (
    insert into transactions
      (id, created_at, member_id, type, status, amount, received_part, client_tx_id, counterparty_id, message)
    values
      (new_id_at(p_now), p_now, p_sender_id, 'transfer_out', 'completed', p_amount,
       received_part_of(v_sender, p_amount), p_client_tx_id, v_recipient_id, nullif(p_message, '')),
      (v_received_id, p_now, v_recipient_id, 'transfer_in', 'completed', p_amount,
       0, null, p_sender_id, nullif(p_message, ''))
    returning *
  )
  select * into v_sent from booked where type = 'transfer_out';

  perform post_entries(cash_moves(v_sent, 'member_received', v_recipient_id), p_now);
  perform announce('transaction.updated', v_recipient_id, v_received_id::text);
  return accepted(v_sent.id);
end $$;
