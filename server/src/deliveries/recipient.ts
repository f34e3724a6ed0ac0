import { declineGift, giveAddress, notFound, showCardPage, type Refusal } from "@memorial/domain";
import type { Context } from "../lib/context";
import { route, type RequestContext } from "../lib/http";
import { sha256 } from "../lib/secrets";
import { isFormPost, pageAnswer, redirectAnswer, refusalPage, withTicks } from "../pages";
import { cardPage, type RefusedForm } from "../pages/card/card-page";
import { readFuneralHome } from "../settings";
import { cardPictureUrl, cardRows, giftPictureUrl, letterOf } from "../thanks";
import { cancel, lockOrder, takeAddress } from "./progress";

const findCard = (ctx: Context, token: string) =>
  cardRows(ctx).where("cards.tokenHash", "=", sha256(token)).executeTakeFirst();

async function readGift(ctx: Context, orderId: string) {
  const order = await ctx.db
    .selectFrom("giftOrders as orders")
    .innerJoin("giftItems as items", "items.id", "orders.itemId")
    .where("orders.id", "=", orderId)
    .select(["itemName", "status", "history", "cancelReason", "carrier", "trackingNumber", "addressCorrectedAt"])
    .select(["description", "pictureKey", "drawing"])
    .executeTakeFirstOrThrow();
  return { ...order, imageUrl: giftPictureUrl(ctx, order) };
}

async function showCard(ctx: RequestContext, token: string, refused?: RefusedForm): Promise<string> {
  const card = await findCard(ctx, token);
  if (!card) {
    ctx.reply.code(404);
    return refusalPage(ctx, notFound());
  }
  const [funeralHome, gift] = await Promise.all([
    readFuneralHome(ctx),
    card.orderId ? readGift(ctx, card.orderId) : null,
  ]);
  const { templateId } = card;
  const pictureUrl = cardPictureUrl(ctx, templateId);
  const letter = letterOf(card, funeralHome);
  return pageAnswer(ctx, cardPage({ path: `/g/${token}`, letter, templateId, pictureUrl, gift, refused }));
}

const lockOrderOf = async (ctx: Context, token: string) =>
  lockOrder(ctx, (await findCard(ctx, token))?.orderId ?? null);

const answerWith = (ctx: RequestContext, token: string, status: string) =>
  isFormPost(ctx) ? redirectAnswer(ctx, `/g/${token}#gift`) : { ok: true, status };

const readAddressForm = withTicks("consent");

/** Shows the card again, with what was typed and why it was not taken. */
function whenRefused(ctx: RequestContext, refusal: Refusal) {
  if (!isFormPost(ctx)) return undefined;
  const { token } = ctx.request.params as { token: string };
  return showCard(ctx, token, { refusal, typed: readAddressForm(ctx.request) as RefusedForm["typed"] });
}

export const recipientRoutes = [
  route(showCardPage, "anyone", (ctx) => showCard(ctx, ctx.params.token)),

  route(
    giveAddress,
    "anyone",
    async (ctx) => {
      const { name, postalCode, address, addressDetail } = ctx.body;
      await takeAddress(ctx, await lockOrderOf(ctx, ctx.params.token), { name, postalCode, address, addressDetail });
      return answerWith(ctx, ctx.params.token, "ordered");
    },
    { readBody: readAddressForm, whenRefused },
  ),

  route(
    declineGift,
    "anyone",
    async (ctx) => {
      await cancel(ctx, await lockOrderOf(ctx, ctx.params.token), "declined");
      return answerWith(ctx, ctx.params.token, "cancelled");
    },
    { whenRefused },
  ),
];
