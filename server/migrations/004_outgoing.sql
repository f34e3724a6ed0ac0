-- The text is sealed, since it may hold a sign-in code or a private link.
create table outgoing_messages (
  id uuid primary key,
  hall_id uuid references halls,
  topic text,
  channel text not null check (channel in ('sms', 'email')),
  recipient text not null,
  subject text,
  sealed_text text not null,
  status text not null default 'queued' check (status in ('queued', 'sent', 'failed')),
  failure text,
  failure_detail text,
  handed_over_at timestamptz,
  sent_at timestamptz,
  created_at timestamptz not null
);
create index on outgoing_messages (hall_id);
