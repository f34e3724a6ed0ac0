create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('admin', 'family')),
  phone text not null unique,
  email text unique,
  name text,
  manages_staff boolean not null default false,
  -- Someone who has left the staff. Their role is then 'family', as they may yet be bereaved.
  deactivated_at timestamptz,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  push_token text,
  device text not null default 'other',
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- One for each number or address that was tried, a stranger's too. The key and the code are keyed hashes.
create table code_challenges (
  key text primary key,
  code_hash text,
  code_expires_at timestamptz,
  wrong_tries integer not null default 0,
  locked_until timestamptz,
  wrong_this_week integer not null default 0,
  week_ends_at timestamptz
);

create table funeral_home (
  singleton boolean primary key default true check (singleton),
  name text not null,
  address text not null,
  phone text not null
);
