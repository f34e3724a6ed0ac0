create table gift_items (
  id text primary key,
  seq bigint generated always as identity,
  name text not null,
  price integer not null check (price >= 0),
  active boolean not null default true
);

create table gift_batches (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  greeting text not null,
  template_id text not null,
  count integer not null check (count between 1 and 100),
  total integer not null,
  created_at timestamptz not null
);

-- One for each person thanked, with or without a gift.
create table thank_you_cards (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  batch_id uuid not null references gift_batches,
  condolence_id uuid references condolences,
  phone text not null,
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
  recipient_name text not null,
  phone text not null,
  item_id text not null references gift_items,
  price integer not null,
  status text not null
    check (status in ('address_pending', 'ordered', 'shipped', 'delivered', 'cancelled', 'failed')),
  history jsonb not null,
  settlement text not null default 'open' check (settlement in ('open', 'settled', 'refunded')),
  created_at timestamptz not null
);
create index on gift_orders (hall_id, seq);
create index on gift_orders (created_at);
