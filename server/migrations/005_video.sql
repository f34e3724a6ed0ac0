create table media_items (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  kind text not null check (kind in ('photo', 'video', 'onsite')),
  -- What may be served: a clean JPEG, or an MP4 that any browser plays. Null until a clip's has been made.
  storage_key text references files,
  -- A clip as it was uploaded. It may carry a location, so it is never served.
  source_key text references files,
  thumbnail_key text not null references files,
  upload_sha256 text not null,
  file_name text not null,
  width integer not null,
  height integer not null,
  taken_at timestamptz,
  clip jsonb,
  duration_sec integer,
  caption text,
  "order" integer not null,
  created_at timestamptz not null
);
create unique index on media_items (hall_id, (kind = 'onsite'), upload_sha256);

create table memorial_videos (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  item_ids uuid[] not null,
  -- The items and the opening card as they were at Create.
  items jsonb not null default '[]',
  opening jsonb not null default '{"name": "", "years": "", "portraitKey": null}',
  price integer not null default 0,
  progress integer not null default 0,
  music_id text not null,
  state text not null default 'queued' check (state in ('queued', 'rendering', 'ready', 'failed')),
  output_key text references files,
  poster_key text references files,
  error jsonb,
  created_at timestamptz not null
);
create index on memorial_videos (hall_id, seq);

-- Keeps what an unfinished video is made from out of the sweep, even after the hall has removed it.
create table video_sources (
  video_id uuid not null references memorial_videos on delete cascade,
  file_key text not null references files,
  primary key (video_id, file_key)
);
