create or replace function submit_identity(
  p_member_id uuid, p_full_name text, p_kana_name text, p_birth_date date,
  p_media_type text, p_sealed_photo bytea
) returns void language plpgsql as $$
declare
  v_member members;
begin
  perform lock_wallet(p_member_id);
  v_member := require_member(p_member_id);
  if v_member.frozen or v_member.onboarding_state = 'terms' then
    perform refuse(inactive_refusal(v_member));
  elsif not exists (select from pins where member_id = p_member_id) then
    perform refuse(refusal('PIN_REQUIRED'));
  end if;

  -- Only a rejected one can be replaced: a reviewer must approve what they looked at.
  insert into identities as earlier (member_id, full_name, kana_name, birth_date, kyc_status, submitted_at)
  values (p_member_id, p_full_name, p_kana_name, p_birth_date, 'pending', region_now())
  on conflict (member_id) do update
  set (full_name, kana_name, birth_date, kyc_status, submitted_at, reject_reason, decided_at)
    = (p_full_name, p_kana_name, p_birth_date, 'pending', excluded.submitted_at, null, null)
  where earlier.kyc_status = 'rejected';
  if not found then
    perform refuse(refusal('INVALID_REQUEST', 'identity_submitted'));
  end if;

  -- A sandbox's ready-made members have no photo.
  insert into identity_photos select p_member_id, p_media_type, p_sealed_photo where p_sealed_photo is not null
  on conflict (member_id) do update set (media_type, sealed_photo) = (p_media_type, p_sealed_photo);
  perform update_onboarding_state(p_member_id);
end $$;

-- A bank takes キョウコ and キヨウコ for one name, so a second account must not hide behind that.
create or replace function spoken_name(p_kana_name text) returns text language sql immutable as $$
  select translate(p_kana_name, 'ァィゥェォッャュョヮヵヶヰヱヲヂヅー・ ', 'アイウエオツヤユヨワカケイエオジズ')
$$;

-- Other accounts, deleted ones too, with the same kana name and birth date.
create or replace function namesakes_of(p_identity identities) returns setof identities
language sql stable as $$
  select * from identities
  where birth_date = p_identity.birth_date
    and spoken_name(kana_name) = spoken_name(p_identity.kana_name)
    and member_id <> p_identity.member_id
$$;

-- `p_same_person_as` names another account of the same human, whose coupon limits carry over.
create or replace function decide_identity(
  p_member_id uuid, p_decision text, p_reason text, p_same_person_as uuid default null
) returns void language plpgsql as $$
begin
  perform lock_wallet(p_member_id);
  perform require_member(p_member_id);
  if p_decision = 'rejected' and coalesce(trim(p_reason), '') = '' then
    perform refuse(refusal('INVALID_REQUEST'), 'A rejection needs a reason, which the member will read');
  end if;

  update identities
  set kyc_status = p_decision,
      reject_reason = case when p_decision = 'rejected' then p_reason end,
      decided_at = region_now()
  where member_id = p_member_id and kyc_status = 'pending';
  if not found then
    perform refuse(refusal('NOT_FOUND'), 'This member has no identity waiting for review');
  end if;

  update members set person_id = other.person_id
  from members other where members.id = p_member_id and other.id = p_same_person_as;
  perform update_onboarding_state(p_member_id);
  perform announce('kyc.updated', p_member_id);
end $$;
