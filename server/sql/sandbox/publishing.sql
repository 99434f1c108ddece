-- Takes the API's Store fields.
create or replace function sandbox.create_store(p_store jsonb) returns json language plpgsql as $$
declare
  v_id uuid;
begin
  insert into stores (name, kana_name, category, area, address, acceptance, store_code, jpqr_id, active, note)
  select name, "kanaName", coalesce(category, ''), coalesce(area, ''), address,
         coalesce(acceptance, case when p_store ->> 'jpqrId' is null then 'own' else 'network' end),
         "storeCode", p_store ->> 'jpqrId', coalesce(active, true), note
  from jsonb_populate_record(null::api.stores, p_store)
  returning id into v_id;
  return (select to_json(shown) from api.stores shown where id = v_id);
end $$;

-- Takes the API's CouponOffer fields. New members buy the units that are to be sold already.
create or replace function sandbox.create_offer(p_offer jsonb) returns jsonb language plpgsql as $$
declare
  v_now timestamptz := region_now();
  v_start timestamptz := coalesce(
    (p_offer ->> 'saleStart')::timestamptz,
    least(v_now, (p_offer ->> 'saleEnd')::timestamptz - interval '1 day')
  );
  v_end timestamptz := coalesce((p_offer ->> 'saleEnd')::timestamptz, greatest(v_start, v_now) + interval '30 days');
  v_use_end date := coalesce((p_offer ->> 'useEnd')::date, japan_day(v_end) + 30);
  v_offer coupon_offers;
begin
  insert into coupon_offers
    (issuer, title, face_value, price, sale_start, sale_end, use_end, stock_total, per_user_limit, store_ids)
  values (
    coalesce(p_offer ->> 'issuer', 'サンドボックス'),
    coalesce(p_offer ->> 'title', 'テスト商品券'),
    (p_offer -> 'faceValue')::integer,
    (p_offer -> 'price')::integer,
    -- On sale for now, whatever its dates are to be.
    v_now,
    v_now + interval '1 day',
    greatest(v_use_end, japan_day(v_now)),
    coalesce((p_offer -> 'stockTotal')::integer, 1000),
    coalesce((p_offer -> 'perUserLimit')::integer, 5),
    array(select jsonb_array_elements_text(p_offer -> 'storeIds')::uuid)
  )
  returning * into v_offer;

  for unit in 1 .. (p_offer -> 'stockSold')::integer loop
    perform sandbox.request(
      sandbox.create_member(v_offer.price, 'nobody signs in as this buyer'),
      'coupon_purchase',
      jsonb_build_object('offerId', v_offer.id, 'quantity', 1)
    );
  end loop;
  update coupon_offers set (sale_start, sale_end, use_end) = (v_start, v_end, v_use_end) where id = v_offer.id;
  return offer_json(v_offer.id, null, false, v_now);
end $$;

-- Fills a new sandbox, once, however many processes start together.
create or replace function sandbox.seed_town(p_terms jsonb, p_stores jsonb, p_offers jsonb) returns void
language plpgsql as $$
declare
  v_today date := japan_day(region_now());
begin
  insert into terms (version, text, text_en)
  select p_terms ->> 'version', p_terms ->> 'text', p_terms ->> 'textEn' where not exists (select from terms)
  on conflict do nothing;
  if not found then
    return;
  end if;

  insert into sandbox.sample_stores
  select place, (sandbox.create_store(store) ->> 'id')::uuid
  from jsonb_array_elements(p_stores) with ordinality _ (store, place);

  -- Fictional accounts, so that a day can be settled.
  insert into payer_account
  values (true, '1', '9999', '001', 'current', '0000001', 'コモレビペイ', 'コモレビ', 'ホンテン');
  insert into payout_accounts
  select id, '9999', '001', 'ordinary', right(store_code, 7), kana_name, 'コモレビ', 'ホンテン'
  from stores where active;

  perform sandbox.create_offer(offer || jsonb_build_object(
    'saleStart', japan_day_start(v_today + (offer -> 'saleStartDays')::integer) + interval '10 hours',
    'saleEnd', japan_day_start(v_today + (offer -> 'saleEndDays')::integer) + interval '23:59:59',
    'useEnd', v_today + (offer -> 'useEndDays')::integer,
    'stockSold', case when offer ? 'soldOut' then offer -> 'stockTotal' else '0' end,
    'storeIds', array(select id from stores where active and area = coalesce(offer ->> 'area', area))
  ))
  from jsonb_array_elements(p_offers) offer;
end $$;
