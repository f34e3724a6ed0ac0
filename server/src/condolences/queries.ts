import {
  notFound,
  pageOf,
  searchTermsOf,
  type BriefListQuery,
  type Condolence,
  type CondolenceFilter,
  type CondolenceSummary,
  type CondolenceTab,
  type GuestToThank,
  type List,
  type ListQuery,
  type SearchTerm,
} from "@memorial/domain";
import { sql, type SqlBool } from "kysely";
import type { Context } from "../lib/context";
import { containing } from "../lib/database/like";

type Reader = Pick<Context, "db">;

const GUEST_COLUMNS = ["id", "seq", "kind", "name", "phone", "phoneFromGuest"] as const;
const OTHER_COLUMNS = ["hallId", "relation", "body", "byGuest", "hidden", "familyOnly", "createdAt"] as const;

/** Each set of the hall's cards is read once, where a look-up for each record would take ten times as long. */
const thankedIn = (hallId: string) => sql<boolean>`coalesce(
  id in (select condolence_id from thank_you_cards where hall_id = ${hallId})
  or phone in (select phone from thank_you_cards where hall_id = ${hallId}), false)`;

function matches({ words, digits, namePattern }: SearchTerm) {
  const ways = [sql`search_text like lower(${containing(words)})`];
  if (digits) ways.push(sql`phone like ${containing(digits)}`);
  if (namePattern) ways.push(sql`name ~ ${namePattern}`);
  return sql<SqlBool>`(${sql.join(ways, sql` or `)})`;
}

function guestsMatching({ db }: Reader, hallId: string, filter: CondolenceFilter) {
  const thanked = thankedIn(hallId);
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

export async function pageOfGuests(
  ctx: Reader,
  hallId: string,
  { limit, cursor, ...filter }: BriefListQuery & CondolenceFilter,
): Promise<List<GuestToThank>> {
  const rows = await guestsMatching(ctx, hallId, filter)
    .where("seq", ">", Number(cursor ?? 0))
    .orderBy("seq")
    .limit(limit ? limit + 1 : null)
    .execute();
  return pageOf(rows, limit ?? Infinity);
}

export function summariseCondolences({ db }: Reader, hallId: string, userId: string): Promise<CondolenceSummary> {
  const tallyOf = (tab: CondolenceTab) => {
    const isListed = sql`(kind = 'message') = ${tab === "message"}`;
    const seenSeq = sql`coalesce((select seen_seq from condolence_bookmarks
      where hall_id = ${hallId} and user_id = ${userId} and tab = ${tab}), 0)`;
    return sql<CondolenceSummary[CondolenceTab]>`json_build_object('seenSeq', ${seenSeq},
      'count', count(*) filter (where ${isListed}), 'unseen', count(*) filter (where ${isListed} and seq > ${seenSeq}))`;
  };
  return db
    .selectFrom("condolences")
    .where("hallId", "=", hallId)
    .select([tallyOf("message").as("message"), tallyOf("visit").as("visit")])
    .executeTakeFirstOrThrow();
}
