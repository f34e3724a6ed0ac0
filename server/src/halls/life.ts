import {
  HALL_DEEDS,
  nameOrNumber,
  type createHall,
  type HallFacts,
  type HallStatus,
  type InputOf,
} from "@memorial/domain";
import { publish } from "../lib/events";
import { recordDeed } from "../lib/history";
import type { HallAccess, HallContext, UserContext } from "../lib/http";
import { createDraftNotice, forgetLostEdits, keepLostEdits } from "../notice";
import { userIdForPhone } from "../sign-in";
import { changeHallFacts } from "./facts";
import { admitToFamily } from "./family";
import { announceMembers } from "./members";

export async function openHall(ctx: UserContext, form: InputOf<typeof createHall>["body"]): Promise<HallAccess> {
  const { chiefMournerPhone: phone, ...facts } = form;
  const { userId } = ctx.actor;
  const ownerUserId = await userIdForPhone(ctx, phone);
  const { id, status } = await ctx.db
    .insertInto("halls")
    .values({ ...facts, ownerUserId, createdBy: userId, createdAt: ctx.clock.now() })
    .returning(["id", "status"])
    .executeTakeFirstOrThrow();
  await ctx.db.insertInto("hallMembers").values({ hallId: id, userId, role: "admin" }).execute();
  await createDraftNotice(ctx, id);
  await recordDeed(ctx, { hallId: id, userId, subject: "status", summary: HALL_DEEDS.opened });

  const inHall: HallContext = { ...ctx, hall: { id, status, standing: "admin" } };
  await admitToFamily(inHall, ownerUserId, { phone });
  await announceMembers(inHall, HALL_DEEDS.invited(nameOrNumber({ phone })));
  return inHall.hall;
}

export async function correctFacts(ctx: HallContext, facts: Partial<HallFacts>): Promise<void> {
  const [hallId, { userId }] = [ctx.hall.id, ctx.actor];
  const { before, after, changed } = await changeHallFacts(ctx, hallId, facts, { userId });
  await forgetLostEdits(ctx, changed);
  for (const fact of changed) {
    const loserId = before.factEdits[fact]?.userId ?? userId;
    if (loserId !== userId) await keepLostEdits(ctx, [{ key: fact, value: before[fact], loserId, winnerId: userId }]);
    await recordDeed(ctx, { hallId, userId, subject: "details", summary: HALL_DEEDS.fact(fact, before, after) });
  }
}

export async function setStatus(ctx: HallContext, status: HallStatus): Promise<void> {
  const hallId = ctx.hall.id;
  const changed = await ctx.db
    .updateTable("halls")
    .set({ status })
    .where("id", "=", hallId)
    .where("status", "!=", status)
    .returning("id")
    .executeTakeFirst();
  if (!changed) return;
  await recordDeed(ctx, { hallId, userId: ctx.actor.userId, subject: "status", summary: HALL_DEEDS.status(status) });
  // The public page and the room display change with the status.
  for (const topic of ["hall", "notice", "monitor"] as const) await publish(ctx, { hallId, topic });
}
