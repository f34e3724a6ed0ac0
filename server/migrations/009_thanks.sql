create table gift_items (
  id text primary key,
  seq bigint generated always as identity,
  name text not null,
  price integer not null check (price >= 0),
  active boolean not null default true,
  description text not null default '',
  -- One of the bundled pictures, shown until a picture is uploaded.
  drawing text not null default 'parcel',
  picture_key text references files
);

insert into gift_items (id, drawing, name, description, price) values
  ('towels', 'towels', '순면 수건 세트', '도톰한 순면 수건 3장', 15000),
  ('tea', 'tea', '녹차 세트', '잎차 2통', 22000),
  ('rice-cakes', 'rice-cakes', '답례 떡 세트', '낱개 포장한 떡 9개', 25000),
  ('honey', 'honey', '아카시아 벌꿀', '벌꿀 600g과 나무 꿀봉', 30000);

create table gift_batches (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  greeting text not null,
  remote_greeting text,
  sender_name text not null default '',
  template_id text not null,
  count integer not null check (count between 1 and 100),
  total bigint not null,
  created_at timestamptz not null
);

-- One for each person thanked, with or without a gift.
create table thank_you_cards (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  batch_id uuid not null references gift_batches,
  condolence_id uuid references condolences,
  -- Null once erased.
  phone text,
  recipient_name text not null default '',
  came boolean,
  token_hash text not null unique,
  -- The latest text: the thank-you, or a reminder.
  message_id uuid not null references outgoing_messages
);
create index on thank_you_cards (hall_id, phone);
create index on thank_you_cards (condolence_id);

create table gift_orders (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  batch_id uuid not null references gift_batches,
  condolence_id uuid references condolences,
  card_id uuid not null unique references thank_you_cards,
  recipient_name text not null,
  -- Empty once erased.
  phone text not null,
  item_id text not null references gift_items,
  item_name text not null,
  price integer not null,
  status text not null
    check (status in ('address_pending', 'ordered', 'shipped', 'delivered', 'cancelled', 'failed')),
  history jsonb not null,
  settlement text not null default 'open' check (settlement in ('open', 'settled', 'refunded')),
  cancel_reason text check (cancel_reason in ('withdrawn', 'declined', 'lapsed')),
  sealed_address text,
  address_corrected_at timestamptz,
  carrier text,
  tracking_number text,
  reminders integer not null default 0,
  reminded_at timestamptz,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on gift_orders (hall_id, seq);
create index on gift_orders (created_at);
create index on gift_orders (status, seq);
