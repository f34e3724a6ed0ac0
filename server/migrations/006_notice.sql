-- Every hall has exactly one, made with the hall.
create table notices (
  id uuid primary key default gen_random_uuid(),
  hall_id uuid not null unique references halls,
  portrait_key text references files,
  title text not null default '',
  age integer,
  birth_date date,
  death_date date,
  sex text check (sex in ('male', 'female')),
  faith text not null default 'none',
  room_state text not null default 'named' check (room_state in ('named', 'undecided', 'none')),
  encoffining jsonb,
  departure jsonb,
  resting_place text not null default '',
  schedule text not null default '',
  mourners jsonb not null default '[]',
  accounts jsonb not null default '[]' check (jsonb_array_length(accounts) <= 5),
  message text not null default '',
  declines_visits boolean not null default false,
  declines_money boolean not null default false,
  declines_wreaths boolean not null default false,
  video_id uuid references memorial_videos,
  state text not null default 'draft' check (state in ('draft', 'published')),
  public_slug text not null unique,
  first_published_at timestamptz,
  extended_until date,
  -- When each field and row was last edited, and by whom, as [key, stamp] pairs.
  stamps jsonb not null default '[]',
  updated_at timestamptz not null
);

create table account_changes (
  seq bigint generated always as identity primary key,
  hall_id uuid not null references halls,
  user_id uuid not null references users,
  before jsonb,
  after jsonb,
  at timestamptz not null
);
create index on account_changes (hall_id, seq);

-- An edit that lost to a later one, kept until its author has seen it.
create table replaced_edits (
  hall_id uuid not null references halls,
  loser_id uuid not null references users,
  key text not null,
  value jsonb,
  winner_id uuid not null references users,
  at timestamptz not null,
  primary key (hall_id, loser_id, key)
);
