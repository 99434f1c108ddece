create or replace function forget_expired() returns void language sql as $$
  delete from challenges where expires_at < now();
  -- Never waiting, since a batch may hold several counters.
  delete from rate_limits
  where subject in (select subject from rate_limits where resets_at < now() for update skip locked);
$$;
