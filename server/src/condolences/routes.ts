import {
  addVisit,
  addVisits,
  changeCondolence,
  getCondolenceSummary,
  hidingSummaryOf,
  LIMITS,
  listCondolences,
  listGuestsToThank,
  markCondolencesSeen,
  refusalForChanges,
  type NewVisit,
} from "@memorial/domain";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { insertMany } from "../lib/database";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import { route, type HallContext } from "../lib/http";
import { pageOfCondolences, pageOfGuests, readCondolence, summariseCondolences } from "./queries";

async function recordVisits(ctx: HallContext, visits: NewVisit[]): Promise<string[]> {
  const shared = { hallId: ctx.hall.id, recordedBy: ctx.actor.userId, createdAt: ctx.clock.now() };
  const rows = visits.map((visit) => ({ ...visit, id: randomUUID() }));
  await insertMany(ctx.db, "condolences", rows, shared);
  await publish(ctx, { hallId: ctx.hall.id, topic: "condolences" });
  return rows.map((row) => row.id);
}

export const recordRoutes = [
  route(listCondolences, "hall.read", (ctx) => pageOfCondolences(ctx, ctx.hall.id, ctx.query)),

  route(listGuestsToThank, "hall.read", (ctx) => pageOfGuests(ctx, ctx.hall.id, ctx.query)),

  route(getCondolenceSummary, "hall.read", (ctx) => summariseCondolences(ctx, ctx.hall.id, ctx.actor.userId)),

  route(markCondolencesSeen, "condolences.edit", async ({ db, hall, actor, body }) => {
    await db
      .insertInto("condolenceBookmarks")
      .values({ hallId: hall.id, userId: actor.userId, tab: body.tab, seenSeq: body.seq })
      .onConflict((conflict) =>
        conflict
          .columns(["hallId", "userId", "tab"])
          .doUpdateSet({ seenSeq: sql`greatest(condolence_bookmarks.seen_seq, excluded.seen_seq)` }),
      )
      .execute();
    return summariseCondolences({ db }, hall.id, actor.userId);
  }),

  route(addVisit, "visits.record", async (ctx) => {
    const [id = ""] = await recordVisits(ctx, [ctx.body]);
    return readCondolence(ctx, ctx.hall.id, id);
  }),

  route(addVisits, "visits.record", async (ctx) => ({ added: (await recordVisits(ctx, ctx.body.visits)).length }), {
    bodyLimit: LIMITS.visitListBytes,
  }),

  route(changeCondolence, "condolences.edit", async (ctx) => {
    const { hall, body: changes } = ctx;
    const record = await readCondolence(ctx, hall.id, ctx.params.id);
    const refusal = refusalForChanges(record, changes);
    if (refusal) throw refusal;
    if (Object.keys(changes).length === 0) return record;

    const hasOtherNumber = changes.phone !== undefined && changes.phone !== record.phone;
    await ctx.db
      .updateTable("condolences")
      .set({ ...changes, ...(hasOtherNumber && { phoneFromGuest: false }) })
      .where("id", "=", record.id)
      .execute();
    if (changes.hidden !== undefined && changes.hidden !== record.hidden) {
      const summary = hidingSummaryOf(record.name, changes.hidden);
      await recordDeed(ctx, { hallId: hall.id, userId: ctx.actor.userId, subject: "hiding", summary });
    }
    await publish(ctx, { hallId: hall.id, topic: "condolences", id: record.id });
    return readCondolence(ctx, hall.id, record.id);
  }),
];
