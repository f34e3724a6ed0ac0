-- Few texts are waiting or have failed, so a hall's statuses are read from those few.
create index on outgoing_messages (hall_id, status) where status <> 'sent';

-- Deleting a text looks here for what refers to it.
create index on notice_sends (message_id);
create index on thank_you_cards (message_id);

create index on thank_you_cards (hall_id, seq);

-- Sales are listed by time, and a page's cursor is looked up by its serial number.
drop index gift_orders_created_at_idx;
create index on gift_orders (created_at, seq);
create index on gift_orders (seq);
create index on add_on_sales (created_at, seq);
create index on add_on_sales (seq);

-- Gift orders added up, so that a report costs a few rows a batch. The triggers below keep it.
create table gift_tallies (
  created_at timestamptz not null,
  hall_id uuid not null,
  status text not null,
  settlement text not null,
  count integer not null,
  sum bigint not null,
  primary key (created_at, hall_id, status, settlement)
);
create index on gift_tallies (hall_id);

insert into gift_tallies
select created_at, hall_id, status, settlement, count(*), sum(price) from gift_orders group by 1, 2, 3, 4;

create function tally_new_orders() returns trigger language plpgsql as $$
begin
  insert into gift_tallies as tally
  select created_at, hall_id, status, settlement, count(*), sum(price) from added group by 1, 2, 3, 4
  on conflict on constraint gift_tallies_pkey
    do update set count = tally.count + excluded.count, sum = tally.sum + excluded.sum;
  return null;
end $$;

create trigger tally_new after insert on gift_orders referencing new table as added
  for each statement execute function tally_new_orders();

-- Runs at the commit, once every order's lock is held, and one transaction at a time, so it can't deadlock.
create function tally_changed_order() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('gift tallies'));
  update gift_tallies set count = count - 1, sum = sum - old.price
  where (created_at, hall_id, status, settlement) = (old.created_at, old.hall_id, old.status, old.settlement);
  if tg_op = 'UPDATE' then
    insert into gift_tallies as tally values (new.created_at, new.hall_id, new.status, new.settlement, 1, new.price)
    on conflict on constraint gift_tallies_pkey do update set count = tally.count + 1, sum = tally.sum + excluded.sum;
  end if;
  return null;
end $$;

create constraint trigger tally_changed
  after update of created_at, hall_id, status, settlement, price or delete on gift_orders
  deferrable initially deferred for each row execute function tally_changed_order();
