import {
  endpoint,
  getDisplayFeed,
  LIMITS,
  PAIR_CODE_MS,
  pairDisplay,
  streamDisplayFeed,
  tooOften,
  wrongPairCode,
  type LiveTopic,
} from "@memorial/domain";
import { spend, type Allowance } from "../lib/allowance";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import { eventStream, identifyDisplay, networkOf, route, type PairedDisplay, type SendEvent } from "../lib/http";
import { randomToken, sha256 } from "../lib/secrets";
import { recordAddOnSale } from "../sales";
import { displayPage } from "./display-page";
import { readFeed } from "./feed";

// There are 47 million codes, so an address that guesses has one chance in two million while a code lasts.
const WRONG_CODES: Allowance = { name: "pairing", most: LIMITS.wrongPairCodes, windowMs: PAIR_CODE_MS };
const SEEN_EVERY_MS = 5000;
const ON_DISPLAY: readonly LiveTopic[] = ["hall", "notice", "media", "video", "condolences"];

const getDisplayPage = endpoint({ method: "GET", path: "/display", summary: "The room display's page" });

async function markSeen({ db, clock }: Context, { id }: PairedDisplay) {
  const lastSeen = clock.now();
  const stale = new Date(lastSeen.getTime() - SEEN_EVERY_MS).toISOString();
  await db.updateTable("displays").set({ lastSeen }).where("id", "=", id).where("lastSeen", "<", stale).execute();
}

/**
 * Lets an open stream count as a sign of life, but only until the display gives one of its own. A television that is
 * unplugged closes nothing, and its stream goes on taking heartbeats for a quarter of an hour.
 */
function vouchFor({ db, clock }: Context, { id }: PairedDisplay): () => Promise<void> {
  let vouchedAt: string | undefined;
  return async () => {
    const lastSeen = clock.now().toISOString();
    const display = db.updateTable("displays").set({ lastSeen }).where("id", "=", id);
    const unchanged = vouchedAt ? display.where("lastSeen", "=", vouchedAt) : display;
    if (await unchanged.returning("id").executeTakeFirst()) vouchedAt = lastSeen;
  };
}

export const displayRoutes = [
  route(getDisplayPage, "anyone", displayPage),

  route(pairDisplay, "anyone", async (ctx) => {
    // Counted before it is tried, so that guesses sent together can't pass the ceiling.
    const wait = await spend(ctx, WRONG_CODES, networkOf(ctx.request));
    if (wait !== null) throw tooOften(wait);
    const now = ctx.clock.now();
    const token = randomToken();
    const display = await ctx.db
      .updateTable("displays")
      .set({ tokenHash: sha256(token), pairCode: null, codeExpiresAt: null, lastSeen: now })
      .where("pairCode", "=", ctx.body.pairCode)
      .where("codeExpiresAt", ">", now.toISOString())
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("halls")
            .whereRef("halls.id", "=", "displays.hallId")
            .where("status", "!=", "archived")
            .select("halls.id"),
        ),
      )
      .returning(["hallId", "confirmedPrice"])
      .executeTakeFirst();
    if (!display) return wrongPairCode();
    await spend(ctx, WRONG_CODES, networkOf(ctx.request), -1);
    await recordAddOnSale(ctx.db, display.hallId, "monitor", now, display.confirmedPrice);
    await publish(ctx, { hallId: display.hallId, topic: "monitor" });
    return { token };
  }),

  route(getDisplayFeed, "display", async (ctx) => {
    await markSeen(ctx, ctx.display);
    return readFeed(ctx, ctx.display.hallId);
  }),

  route(streamDisplayFeed, "display", (ctx) => {
    const { hallId } = ctx.display;
    const sendFeed = async (send: SendEvent) => send("feed", await readFeed(ctx, hallId));
    const vouch = vouchFor(ctx, ctx.display);
    return eventStream(ctx, {
      hallId,
      guardedBy: "monitor",
      checkAccess: () => identifyDisplay(ctx, ctx.request),
      onOpen: (send) => vouch().then(() => sendFeed(send)),
      onEvents: (send, events) => events.some(({ topic }) => ON_DISPLAY.includes(topic)) && sendFeed(send),
      async onHeartbeat(send) {
        await vouch();
        send("heartbeat", {});
      },
    });
  }),
];
