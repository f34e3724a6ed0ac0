create table condolences (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  kind text not null check (kind in ('message', 'inperson', 'remote')),
  name text not null,
  phone text,
  phone_from_guest boolean not null default false,
  relation text,
  body text,
  hidden boolean not null default false,
  family_only boolean not null default false,
  created_at timestamptz not null
);
create index on condolences (hall_id, seq);
