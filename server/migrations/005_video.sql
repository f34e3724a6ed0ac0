create table media_items (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  kind text not null check (kind in ('photo', 'video', 'onsite')),
  storage_key text not null references files,
  duration_sec integer,
  caption text,
  "order" integer not null,
  created_at timestamptz not null
);
create index on media_items (hall_id);

create table memorial_videos (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  item_ids uuid[] not null,
  music_id text not null,
  state text not null default 'queued' check (state in ('queued', 'rendering', 'ready', 'failed')),
  output_key text references files,
  poster_key text references files,
  error jsonb,
  created_at timestamptz not null
);
create index on memorial_videos (hall_id, seq);
