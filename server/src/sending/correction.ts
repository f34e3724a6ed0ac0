import { arrangementsOf, changesSince, type Notice, type Recipient } from "@memorial/domain";
import type { HallContext } from "../lib/http";
import type { Batch } from "./dispatch";
import { sendsOf } from "./rows";

const lastTextsOf = (ctx: HallContext) =>
  sendsOf(ctx)
    // An unconfirmed text may have arrived. A correction that failed waits for its retry, not for a second one.
    .where((is) =>
      is.or([is("status", "!=", "failed"), is("failure", "=", "unconfirmed"), is("kind", "=", "correction")]),
    )
    .distinctOn("phone")
    .orderBy("phone")
    .orderBy("noticeSends.seq", "desc")
    .select(["phone", "name", "batchId"])
    .execute();

/** Everyone whose last text gave a time or a place that has changed since, and the correction for them all. */
export async function dueCorrection(ctx: HallContext, notice: Notice): Promise<Batch & { recipients: Recipient[] }> {
  const batches = await ctx.db
    .selectFrom("noticeBatches")
    .where("hallId", "=", ctx.hall.id)
    .select(["id", "arrangements"])
    .execute();
  const now = arrangementsOf(notice);
  const changesOf = new Map(batches.map(({ id, arrangements }) => [id, changesSince(arrangements, now)]));
  const anyChanged = [...changesOf.values()].some((changes) => changes.length > 0);
  const lastTold = anyChanged ? await lastTextsOf(ctx) : [];
  const outdated = lastTold.filter(({ batchId }) => changesOf.get(batchId)?.length);
  const changed = [...new Set(outdated.flatMap(({ batchId }) => changesOf.get(batchId) ?? []))];
  return { kind: "correction", sender: { name: "", relation: "" }, changed, recipients: outdated };
}
