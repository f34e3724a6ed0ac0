-- One text, sent to many at once.
create table notice_batches (
  id uuid primary key default gen_random_uuid(),
  hall_id uuid not null references halls,
  user_id uuid not null references users,
  kind text not null check (kind in ('notice', 'correction')),
  sender jsonb not null,
  -- The times and places that it gave, and those that it marked as changed.
  arrangements jsonb not null,
  changed jsonb not null,
  created_at timestamptz not null
);

-- A send's status is its outgoing message's. An invalid number has no message.
create table notice_sends (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  notice_id uuid not null references notices,
  batch_id uuid not null references notice_batches,
  phone text not null,
  name text,
  message_id uuid references outgoing_messages,
  -- False once the same number has been sent to again.
  latest boolean not null default true
);
create index on notice_sends (hall_id, seq);

-- The name that each member last sent under, and their last test.
create table notice_senders (
  hall_id uuid not null references halls,
  user_id uuid not null references users,
  sender jsonb,
  test_message_id uuid references outgoing_messages,
  primary key (hall_id, user_id)
);
