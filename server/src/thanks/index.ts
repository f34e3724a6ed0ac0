import { createGiftBatch, getThanksBasis } from "@memorial/domain";
import type { Feature } from "../lib/feature";
import { route } from "../lib/http";
import { readThanksBasis } from "./basis";
import { sendBatch } from "./batches";
import { cardRoutes } from "./cards";
import { catalogueRoutes } from "./catalogue";
import { pictureRoute } from "./pictures";

export { awaitsResending, recipientMatches, textErrorOf } from "./cards";
export { eraseNumberFromThanks } from "./erase";
export { cardRows, letterOf, writeAgain } from "./letters";
export { cardPictureUrl, giftPictureUrl } from "./pictures";

export const thanksFeature: Feature = {
  routes: [
    route(getThanksBasis, "hall.read", (ctx) => readThanksBasis(ctx, ctx.hall.id, ctx.query)),
    route(createGiftBatch, "thanks.send", (ctx) => sendBatch(ctx, ctx.body), {
      bodyIds: ({ recipients }) => ({ condolences: recipients.map(({ condolenceId }) => condolenceId) }),
    }),
    ...cardRoutes,
    ...catalogueRoutes,
    pictureRoute,
  ],
};
