-- Every hall has exactly one, made with the hall.
create table notices (
  id uuid primary key default gen_random_uuid(),
  hall_id uuid not null unique references halls,
  portrait_key text references files,
  birth_date date,
  death_date date,
  sex text check (sex in ('male', 'female')),
  faith text not null default 'none',
  schedule text not null default '',
  mourners jsonb not null default '[]',
  accounts jsonb not null default '[]' check (jsonb_array_length(accounts) <= 5),
  message text not null default '',
  video_id uuid references memorial_videos,
  state text not null default 'draft' check (state in ('draft', 'published')),
  public_slug text not null unique,
  updated_at timestamptz not null
);
