create or replace view api.stores as
select id,
       name,
       kana_name as "kanaName",
       category,
       area,
       address,
       acceptance,
       store_code as "storeCode",
       active,
       note
from stores;
