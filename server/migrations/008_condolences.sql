create table condolences (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  hall_id uuid not null references halls,
  kind text not null check (kind in ('message', 'inperson', 'remote')),
  name text not null,
  phone text,
  phone_from_guest boolean not null default false,
  relation text,
  body text,
  hidden boolean not null default false,
  family_only boolean not null default false,
  recorded_by uuid references users,
  created_at timestamptz not null,
  by_guest boolean not null generated always as (
    kind = 'message' or (kind = 'remote' and recorded_by is null)
  ) stored,
  -- Folded once, so that a search only compares bytes.
  search_text text not null generated always as (
    replace(lower(normalize(name || E'\n' || coalesce(relation, '') || E'\n' || coalesce(body, ''), NFKC)), ' ', '')
  ) stored
) with (toast_tuple_target = 8160);
create index on condolences (hall_id, seq);

create function refuse_to_lose_condolences() returns trigger language plpgsql as $$
begin
  raise exception 'Condolences are permanent: this % is refused', lower(tg_op) using errcode = 'restrict_violation';
end $$;

create trigger never_deleted before delete or truncate on condolences
  for each statement execute function refuse_to_lose_condolences();

-- What may change: `hidden`, the number, and the details of a visit that the staff recorded.
create trigger never_rewritten before update on condolences
  for each row when (
    (new.id, new.seq, new.hall_id, new.kind, new.family_only, new.recorded_by, new.created_at)
      is distinct from (old.id, old.seq, old.hall_id, old.kind, old.family_only, old.recorded_by, old.created_at)
    or (old.by_guest and (new.name, new.relation, new.body) is distinct from (old.name, old.relation, old.body))
  ) execute function refuse_to_lose_condolences();

-- How far each person has read each list.
create table condolence_bookmarks (
  hall_id uuid not null references halls,
  user_id uuid not null references users,
  tab text not null check (tab in ('message', 'visit')),
  seen_seq bigint not null,
  primary key (hall_id, user_id, tab)
);
