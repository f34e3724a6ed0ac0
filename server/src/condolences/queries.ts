import {
  notFound,
  pageOf,
  searchTermsOf,
  type Condolence,
  type CondolenceFilter,
  type CondolenceSummary,
  type GuestToThank,
  type List,
  type ListQuery,
  type SearchTerm,
} from "@memorial/domain";
import { sql, type SqlBool } from "kysely";
import type { Context } from "../lib/context";
import { containing } from "../lib/database/like";

type Reader = Pick<Context, "db">;

const GUEST_COLUMNS = ["id", "kind", "name", "phone", "phoneFromGuest"] as const;
const OTHER_COLUMNS = ["seq", "hallId", "relation", "body", "byGuest", "hidden", "familyOnly", "createdAt"] as const;

const thanked = sql<boolean>`(
  exists (select from thank_you_cards card where card.condolence_id = condolences.id)
  or exists (select from thank_you_cards card where card.hall_id = condolences.hall_id and card.phone = condolences.phone)
)`;

function matches({ words, digits, namePattern }: SearchTerm) {
  const ways = [sql`search_text like lower(${containing(words)})`];
  if (digits) ways.push(sql`phone like ${containing(digits)}`);
  if (namePattern) ways.push(sql`name ~ ${namePattern}`);
  return sql<SqlBool>`(${sql.join(ways, sql` or `)})`;
}

function guestsMatching({ db }: Reader, hallId: string, filter: CondolenceFilter) {
  let query = db
    .selectFrom("condolences")
    .where("hallId", "=", hallId)
    .select(GUEST_COLUMNS)
    .select(thanked.as("thanked"));
  if (filter.kind === "visit") query = query.where("kind", "!=", "message");
  else if (filter.kind) query = query.where("kind", "=", filter.kind);
  if (filter.thanked) query = query.where(thanked, "=", filter.thanked === "true");
  for (const term of searchTermsOf(filter.q ?? "")) query = query.where(matches(term));
  return query;
}

const recordsMatching = (ctx: Reader, hallId: string, filter: CondolenceFilter = {}) =>
  guestsMatching(ctx, hallId, filter).select(OTHER_COLUMNS);

export const readCondolence = (ctx: Reader, hallId: string, id: string): Promise<Condolence> =>
  recordsMatching(ctx, hallId).where("id", "=", id).executeTakeFirstOrThrow(notFound);

export async function pageOfCondolences(
  ctx: Reader,
  hallId: string,
  { limit, cursor, ...filter }: ListQuery & CondolenceFilter,
): Promise<List<Condolence>> {
  const rows = await recordsMatching(ctx, hallId, filter)
    .$if(cursor !== undefined, (query) => query.where("seq", "<", Number(cursor)))
    .orderBy("seq", "desc")
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit);
}

export const readWholeRecord = (ctx: Reader, hallId: string): Promise<Condolence[]> =>
  recordsMatching(ctx, hallId).orderBy("seq").execute();

export const readGuests = (ctx: Reader, hallId: string, filter: CondolenceFilter): Promise<GuestToThank[]> =>
  guestsMatching(ctx, hallId, filter).orderBy("seq").execute();

export async function summariseCondolences({ db }: Reader, hallId: string, userId: string): Promise<CondolenceSummary> {
  const { rows } = await sql<CondolenceSummary["message"] & { tab: keyof CondolenceSummary }>`
    select tabs.tab, coalesce(seen_seq, 0) as seen_seq, tally.*
    from (values ('message'), ('visit')) tabs (tab)
    left join condolence_bookmarks mark on mark.tab = tabs.tab and hall_id = ${hallId} and user_id = ${userId},
    lateral (
      select count(*), count(*) filter (where seq > coalesce(seen_seq, 0)) as unseen
      from condolences where hall_id = ${hallId} and (kind = 'message') = (tabs.tab = 'message')
    ) tally`.execute(db);
  return Object.fromEntries(rows.map(({ tab, ...tally }) => [tab, tally])) as CondolenceSummary;
}
