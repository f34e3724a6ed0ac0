import { addUpCharges, groupBy, pageOf, reportSales, type ListQuery, type salesPeriod } from "@memorial/domain";
import { sql } from "kysely";
import type { UserContext } from "../lib/http";
import { salesGroups, salesTotals, sellingHalls } from "./ledger";

type Period = ReturnType<typeof salesPeriod>;
type Groups = Awaited<ReturnType<typeof salesGroups>>;

export const isWithin = ({ since, before }: Period) =>
  sql<boolean>`sales.created_at >= ${since} and sales.created_at < ${before}`;

export const ownHallIds = ({ db, actor }: UserContext) =>
  db.selectFrom("hallMembers").where("userId", "=", actor.userId).where("role", "=", "admin").select("hallId");

const ownSellingHalls = (ctx: UserContext, period: Period) =>
  ctx.db
    .selectFrom(sellingHalls(ctx.db, isWithin(period)))
    .innerJoin("halls", "halls.id", "selling.hallId")
    .where("halls.id", "in", ownHallIds(ctx))
    .select(["halls.id", "deceasedName", "room"])
    .orderBy("halls.seq", "desc");

/** The sums and the halls are joined here: joining every tally in the database takes twice as long. */
function reportOn(period: Period, halls: { id: string; deceasedName: string; room: string }[], groups: Groups) {
  const byHall = groupBy(groups, (group) => group.hallId);
  const named = halls.flatMap(
    ({ id, deceasedName, room }) => byHall.get(id)?.map((group) => Object.assign(group, { deceasedName, room })) ?? [],
  );
  return reportSales(period, named);
}

export async function readReport(ctx: UserContext, period: Period) {
  const read = [ownSellingHalls(ctx, period).execute(), salesGroups(ctx.db, isWithin(period))] as const;
  return reportOn(period, ...(await Promise.all(read)));
}

export async function readTotals(ctx: UserContext, period: Period) {
  const groups = await salesTotals(ctx.db, sql`${isWithin(period)} and sales.hall_id in ${ownHallIds(ctx)}`);
  return { from: period.from, to: period.to, ...addUpCharges(groups) };
}

export async function readHallSales(ctx: UserContext, period: Period, { cursor, limit }: ListQuery) {
  let halls = ownSellingHalls(ctx, period)
    .select("halls.seq")
    .limit(limit + 1);
  if (cursor) halls = halls.where("halls.seq", "<", Number(cursor));
  const { items, nextCursor } = pageOf(await halls.execute(), limit);
  const ids = items.map(({ id }) => id);
  const groups = await salesGroups(ctx.db, sql`${isWithin(period)} and sales.hall_id = any(${ids})`);
  return { items: reportOn(period, items, groups).halls, nextCursor };
}
