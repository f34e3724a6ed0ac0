import {
  createPairCode,
  DONE,
  getMonitor,
  isDisplayOnline,
  makePairCode,
  PAIR_CODE_MS,
  refusalForPrice,
  unpairDisplay,
} from "@memorial/domain";
import { randomInt } from "node:crypto";
import { lockHall } from "../halls";
import { publish } from "../lib/events";
import { route } from "../lib/http";
import { priceDue } from "../sales";
import { readFeed } from "./feed";

export const controlRoutes = [
  route(getMonitor, "monitor.read", async (ctx) => {
    const { db, hall } = ctx;
    const now = ctx.clock.now();
    const rows = await db
      .selectFrom("displays")
      .where("hallId", "=", hall.id)
      .orderBy("createdAt")
      .selectAll()
      .execute();
    const [pairing = null] = rows.flatMap(({ pairCode, codeExpiresAt: expiresAt }) =>
      pairCode && expiresAt && expiresAt > now.toISOString() ? { pairCode, expiresAt } : [],
    );
    return {
      displayUrl: `${ctx.settings.publicUrl}/display`,
      pairing,
      priceDue: await priceDue(db, hall.id, "monitor"),
      displays: rows.flatMap(({ id, hallId, lastSeen }) =>
        lastSeen ? { id, hallId, lastSeen, online: isDisplayOnline(lastSeen, now) } : [],
      ),
      feed: await readFeed(ctx, hall.id),
    };
  }),

  route(createPairCode, "monitor.control", async (ctx) => {
    const { db, hall, body } = ctx;
    const now = ctx.clock.now();
    await lockHall(ctx, hall.id);
    const confirmedPrice = await priceDue(db, hall.id, "monitor");
    const refusal = refusalForPrice(confirmedPrice, body.expectedPrice);
    if (refusal) throw refusal;
    await db
      .deleteFrom("displays")
      .where("tokenHash", "is", null)
      .where((eb) => eb("hallId", "=", hall.id).or("codeExpiresAt", "<", now.toISOString()))
      .execute();
    const pairCode = makePairCode(randomInt);
    const expiresAt = new Date(now.getTime() + PAIR_CODE_MS).toISOString();
    await db
      .insertInto("displays")
      .values({ hallId: hall.id, pairCode, codeExpiresAt: expiresAt, confirmedPrice, createdAt: now })
      .execute();
    await publish(ctx, { hallId: hall.id, topic: "monitor" });
    return { pairCode, expiresAt };
  }),

  route(unpairDisplay, "monitor.unpair", async (ctx) => {
    await ctx.db.deleteFrom("displays").where("id", "=", ctx.params.id).execute();
    await publish(ctx, { hallId: ctx.hall.id, topic: "monitor" });
    return DONE;
  }),
];
