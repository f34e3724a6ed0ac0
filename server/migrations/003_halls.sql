create table halls (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  deceased_name text not null,
  room text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  -- When and by whom each of the four facts above was last edited.
  fact_edits jsonb not null default '{}',
  status text not null default 'active' check (status in ('active', 'closed', 'archived')),
  owner_user_id uuid not null references users,
  created_by uuid not null references users,
  created_at timestamptz not null
);

-- The role is in this hall alone: a member of staff can be family in another.
create table hall_members (
  hall_id uuid not null references halls,
  user_id uuid not null references users,
  role text not null check (role in ('admin', 'family')),
  primary key (hall_id, user_id)
);
create index on hall_members (user_id);

create table hall_history (
  seq bigint generated always as identity primary key,
  hall_id uuid not null references halls,
  user_id uuid references users,
  subject text not null,
  summary jsonb not null,
  at timestamptz not null
);
create index on hall_history (hall_id, seq);
