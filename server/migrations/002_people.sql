create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('admin', 'family')),
  phone text not null unique,
  email text unique,
  name text,
  deactivated_at timestamptz,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  push_token text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table funeral_home (
  singleton boolean primary key default true check (singleton),
  name text not null,
  address text not null,
  phone text not null
);
