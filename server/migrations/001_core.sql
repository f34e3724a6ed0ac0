-- Stored files never change: the key is the content's SHA-256 and an extension.
create table files (
  key text primary key,
  sha256 text not null,
  bytes bigint not null,
  stored_at timestamptz not null default now()
);

create table idempotency_keys (
  key_hash text primary key,
  request_hash text not null,
  sealed_answer text,
  created_at timestamptz not null
);

create table allowances (
  key text primary key,
  spent integer not null,
  resets_at timestamptz not null
);
