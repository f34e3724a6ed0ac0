create table add_on_prices (
  kind text primary key check (kind in ('video', 'monitor')),
  price integer not null default 0 check (price >= 0)
);
insert into add_on_prices (kind) values ('video'), ('monitor');

create table add_on_sales (
  id uuid primary key default gen_random_uuid(),
  -- Shared with gift orders, so that one cursor pages through both.
  seq bigint not null default nextval(pg_get_serial_sequence('gift_orders', 'seq')::regclass),
  hall_id uuid not null references halls,
  kind text not null references add_on_prices,
  price integer not null,
  settlement text not null default 'open' check (settlement in ('open', 'settled', 'refunded')),
  created_at timestamptz not null,
  unique (hall_id, kind)
);
