create or replace function guard_sold_offer() returns trigger language plpgsql security definer
set search_path = public, pg_temp as $$
begin
  if (new.price, new.face_value) <> (old.price, old.face_value) then
    raise check_violation using message = 'The price and face value are fixed once a unit is sold';
  elsif new.use_end < old.use_end then
    raise check_violation using message = 'The last usable day can only be extended once a unit is sold';
  elsif new.use_end > old.use_end and old.use_end < japan_day(region_now()) then
    raise check_violation using message = 'The last usable day has passed, and the unused value has expired';
  elsif new.store_ids = '{}' and old.store_ids <> '{}' then
    raise check_violation using message = 'Coupons that are sold need at least one store';
  end if;
  return new;
end $$;

create or replace trigger guard_sold_offer
before update of price, face_value, use_end, store_ids on coupon_offers
for each row when (old.stock_sold > 0) execute function guard_sold_offer();

create or replace function check_offer_stores() returns trigger language plpgsql security definer
set search_path = public, pg_temp as $$
declare
  v_unknown text := (
    select string_agg(coalesce(listed::text, 'null'), ', ')
    from unnest(new.store_ids) listed where not exists (select from stores where id = listed)
  );
begin
  if v_unknown is not null then
    raise check_violation using message = 'These store ids belong to no store: ' || v_unknown;
  end if;
  new.store_count := (select count(distinct listed) from unnest(new.store_ids) listed);
  return new;
end $$;

create or replace trigger check_offer_stores before insert or update of store_ids on coupon_offers
for each row execute function check_offer_stores();

create or replace function index_offer_stores() returns trigger language plpgsql security definer
set search_path = public, pg_temp as $$
begin
  delete from offer_stores where offer_id = new.id;
  insert into offer_stores select distinct new.id, unnest(new.store_ids);
  return null;
end $$;

create or replace trigger index_offer_stores after insert or update of store_ids on coupon_offers
for each row execute function index_offer_stores();
