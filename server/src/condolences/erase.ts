import { DONE, eraseGuestNumber } from "@memorial/domain";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import { route } from "../lib/http";
import { eraseNumberFromSends } from "../sending";
import { eraseNumberFromThanks } from "../thanks";

export const eraseRoute = route(eraseGuestNumber, "personalData.erase", async (ctx) => {
  const { db, body } = ctx;
  const hallId = ctx.hall.id;
  await eraseNumberFromSends(ctx, hallId, body.phone);
  await eraseNumberFromThanks(ctx, hallId, body.phone);
  await db
    .updateTable("condolences")
    .set({ phone: null, phoneFromGuest: false })
    .where("hallId", "=", hallId)
    .where("phone", "=", body.phone)
    .execute();

  // Every other text to the number: a thank-you, a reminder or an invitation.
  const texts = db.updateTable("outgoingMessages").where("hallId", "=", hallId).where("recipient", "=", body.phone);
  await texts.where("status", "=", "queued").set({ status: "failed" }).execute();
  await texts.set({ recipient: "", failureDetail: null }).execute();

  const summary = { ko: "조문객 한 분의 연락처를 지웠습니다", en: "Erased a guest's number" };
  await recordDeed(ctx, { hallId, userId: ctx.actor.userId, subject: "details", summary });
  await publish(ctx, { hallId, topic: "condolences" });
  return DONE;
});
