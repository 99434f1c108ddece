create or replace function forget_expired() returns void language sql as $$
  delete from challenges where expires_at < now();
  delete from rate_limits where resets_at < now();
$$;
