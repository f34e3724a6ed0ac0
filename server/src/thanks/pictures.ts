import { cardPicturePath, endpoint, notFound, type CardTemplateId } from "@memorial/domain";
import type { Context } from "../lib/context";
import { fileAnswer, route } from "../lib/http";
import { packagePath } from "../lib/package-path";
import { fileUrl } from "../lib/signed-url";

const getPicture = endpoint({
  method: "GET",
  path: "/pictures/:name",
  summary: "A bundled picture of a card or a gift",
});

export const pictureRoute = route(getPicture, "anyone", (ctx) => {
  if (!/^[a-z-]{1,40}\.jpg$/.test(ctx.params.name)) throw notFound();
  return fileAnswer(ctx, packagePath(`assets/pictures/${ctx.params.name}`), "public, max-age=86400");
});

export const cardPictureUrl = ({ settings }: Context, templateId: CardTemplateId): string =>
  settings.publicUrl + cardPicturePath(templateId);

export const giftPictureUrl = (ctx: Context, item: { pictureKey: string | null; drawing: string }): string =>
  fileUrl(ctx, item.pictureKey) ?? `${ctx.settings.publicUrl}/pictures/gift-${item.drawing}.jpg`;
