-- A send's status is its outgoing message's.
create table notice_sends (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  notice_id uuid not null references notices,
  phone text not null,
  name text,
  message_id uuid not null references outgoing_messages,
  created_at timestamptz not null
);
create index on notice_sends (hall_id, seq);
