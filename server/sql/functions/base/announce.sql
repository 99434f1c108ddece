-- Tells every server process, on commit, that something changed for these members, stores or
-- credentials. Only ids travel; a process that holds the socket reads the rest.
-- A notification costs the same for one as for many, and holds 8,000 bytes at most.
create or replace function announce_all(p_event text, p_recipients uuid[], p_refs text[] default null)
returns void language plpgsql as $$
declare
  v_chunk constant integer := 80;
begin
  for v_first in 1 .. coalesce(cardinality(p_recipients), 0) by v_chunk loop
    perform pg_notify('announcements', json_build_object(
      'event', p_event,
      'recipients', p_recipients[v_first : v_first + v_chunk - 1],
      'refs', p_refs[v_first : v_first + v_chunk - 1]
    )::text);
  end loop;
end $$;

create or replace function announce(p_event text, p_recipient uuid, p_ref text default null)
returns void language sql as $$
  select announce_all(p_event, array[p_recipient], array[p_ref])
$$;
