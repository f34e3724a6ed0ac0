import {
  DONE,
  hallArchived,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  postGuestCondolence,
  tooOften,
  type GuestCondolence,
  type Refusal,
} from "@memorial/domain";
import { recordGuestCondolence } from "../../condolences";
import { spend, type Allowance } from "../../lib/allowance";
import { networkOf, route, type RequestContext } from "../../lib/http";
import { isFormPost, pageAnswer, redirectAnswer, refusalPage, withTicks } from "../../pages";
import { pagePathOf } from "../read";
import type { RECEIPTS } from "./guest-book";
import { noticePage } from "./notice-page";
import { publishedRow, viewOf } from "./view";

const POSTS_FROM_ONE_ADDRESS: Allowance = { name: "guest posts", most: LIMITS.guestPostsAnHour, windowMs: HOUR_MS };
const SAME_POST: Allowance = { name: "same guest post", most: 1, windowMs: 2 * MINUTE_MS };

/** The page carries no token, being the same for all, so a second tap is known by its sender and its words. */
async function isSecondTap(ctx: RequestContext, sender: string, guest: GuestCondolence): Promise<boolean> {
  if (ctx.request.headers["idempotency-key"]) return false;
  return (await spend(ctx, SAME_POST, `${sender} ${JSON.stringify(guest)}`)) !== null;
}

function receiptFor({ kind, familyOnly }: GuestCondolence): keyof typeof RECEIPTS {
  if (kind === "remote") return "left-remotely";
  return familyOnly ? "left-privately" : "left";
}

async function showFormAgain(ctx: RequestContext, refusal: Refusal): Promise<string | undefined> {
  if (!isFormPost(ctx)) return undefined;
  if (refusal.status === 404) return refusalPage(ctx, refusal);
  const row = await publishedRow(ctx, (ctx.request.params as { slug: string }).slug);
  return pageAnswer(ctx, noticePage(await viewOf(ctx, row), { typed: { ...(ctx.request.body as object) }, refusal }));
}

export const guestPostRoute = route(
  postGuestCondolence,
  "anyone",
  async (ctx) => {
    const { hallId, status, publicSlug } = await publishedRow(ctx, ctx.params.slug);
    if (status === "archived") throw hallArchived();
    const sender = `${hallId} ${networkOf(ctx.request)}`;
    if (!(await isSecondTap(ctx, sender, ctx.body))) {
      await recordGuestCondolence(ctx, hallId, ctx.body);
      // Last, since a whole room waits on this one row until the commit.
      const wait = await spend(ctx, POSTS_FROM_ONE_ADDRESS, sender);
      if (wait !== null) throw tooOften(wait);
    }
    return isFormPost(ctx) ? redirectAnswer(ctx, `${pagePathOf(publicSlug)}#${receiptFor(ctx.body)}`) : DONE;
  },
  { readBody: withTicks("familyOnly", "consent"), whenRefused: showFormAgain },
);
