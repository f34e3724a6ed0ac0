-- A row waits with a pairing code, then holds the paired display's token.
create table displays (
  id uuid primary key default gen_random_uuid(),
  hall_id uuid not null references halls,
  pair_code text unique,
  code_expires_at timestamptz,
  confirmed_price integer not null default 0,
  token_hash text unique,
  last_seen timestamptz,
  created_at timestamptz not null
);
create index on displays (hall_id);
