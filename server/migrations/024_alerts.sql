-- What a hall's people were told of in the last days, for an app that has no delivery service to read.
create table alerts (
  seq bigint generated always as identity primary key,
  hall_id uuid not null references halls on delete cascade,
  alert text not null,
  created_at timestamptz not null
);
