import {
  addGiftItem,
  CARD_TEMPLATES,
  cardTemplateIdSchema,
  forbidden,
  listCardTemplates,
  listGiftItems,
  notFound,
  setGiftPicture,
  tidyLine,
  updateGiftItem,
  usualGreetings,
  wholeList,
} from "@memorial/domain";
import type { Selectable, Updateable } from "kysely";
import { randomUUID } from "node:crypto";
import type { Context } from "../lib/context";
import type { Tables } from "../lib/database";
import { commitOnce, route } from "../lib/http";
import { storeBytes } from "../lib/storage";
import { cleanPicture, receiveUpload } from "../video";
import { cardPictureUrl, giftPictureUrl } from "./pictures";

const PICTURE_LONG_SIDE = 960;

const withImage = (ctx: Context, item: Selectable<Tables["giftItems"]>) => ({
  ...item,
  imageUrl: giftPictureUrl(ctx, item),
});

async function changeItem(ctx: Context, typedId: string, changes: Updateable<Tables["giftItems"]>) {
  const id = tidyLine(typedId);
  const item = await ctx.db
    .updateTable("giftItems")
    .set({ id, ...changes, ...(changes.price !== undefined && { examplePrice: false }) })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return withImage(ctx, item);
}

export const catalogueRoutes = [
  route(listCardTemplates, "signedIn", (ctx) =>
    wholeList(
      cardTemplateIdSchema.options.map((id) => ({
        id,
        name: CARD_TEMPLATES[id].name[ctx.language],
        paper: CARD_TEMPLATES[id].paper,
        imageUrl: cardPictureUrl(ctx, id),
        ...usualGreetings("none"),
      })),
    ),
  ),

  route(listGiftItems, "signedIn", async (ctx) => {
    if (ctx.query.include && ctx.actor.role !== "admin") throw forbidden();
    const items = await ctx.db
      .selectFrom("giftItems")
      .selectAll()
      .$if(!ctx.query.include, (all) => all.where("active", "=", true))
      .orderBy("seq")
      .execute();
    return wholeList(items.map((item) => withImage(ctx, item)));
  }),

  route(addGiftItem, "admin", async (ctx) => {
    const added = ctx.db.insertInto("giftItems").values({ ...ctx.body, id: randomUUID() });
    return withImage(ctx, await added.returningAll().executeTakeFirstOrThrow());
  }),

  route(updateGiftItem, "admin", (ctx) => changeItem(ctx, ctx.params.id, ctx.body)),

  route(
    setGiftPicture,
    "admin",
    (ctx) =>
      receiveUpload(ctx, {
        async use(upload) {
          const { jpeg } = await cleanPicture(upload, PICTURE_LONG_SIDE);
          return commitOnce(ctx, upload.sha256, async (tx) =>
            changeItem(tx, ctx.params.id, { pictureKey: await storeBytes(tx, jpeg, "jpg") }),
          );
        },
      }),
    { upload: true },
  ),
];
