-- Without these, one hall's rows are sought among every hall's.
create index on notice_batches (hall_id);
create index on gift_orders (hall_id, status, seq);
