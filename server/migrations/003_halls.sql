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
  -- The admin in charge, where that is no longer the creator.
  handed_to uuid references users,
  created_at timestamptz not null
);
create index on halls (end_date) where status = 'active';

-- The role is in this hall alone: a member of staff can be family in another.
create table hall_members (
  hall_id uuid not null references halls,
  user_id uuid not null references users,
  role text not null check (role in ('admin', 'family')),
  -- An admin of this hall who is one of its family too, and stays so on leaving its staff.
  also_family boolean not null default false,
  -- As the inviter typed it.
  invited_name text,
  invited_by uuid references users,
  -- The latest invitation, in outgoing_messages.
  invitation_id uuid,
  first_opened_at timestamptz,
  seq bigint generated always as identity,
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
