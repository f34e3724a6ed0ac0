import { createHall, getHall, listHalls, pageOf, streamHallEvents, updateHall } from "@memorial/domain";
import { containing } from "../lib/database";
import { publish } from "../lib/events";
import { authorise, eventStream, identifyUser, route, standingColumn } from "../lib/http";
import { queueMessages } from "../lib/outgoing";
import { createDraftNotice } from "../notice";
import { userIdForPhone } from "../sign-in";
import { readHallDetail } from "./detail";

export const hallRoutes = [
  route(listHalls, "signedIn", async ({ db, actor, query: { q, status, cursor, limit } }) => {
    let halls = db
      .selectFrom("halls")
      .innerJoin("hallMembers", "hallMembers.hallId", "halls.id")
      .where("hallMembers.userId", "=", actor.userId)
      .selectAll("halls")
      .select(standingColumn);
    if (status) halls = halls.where("status", "=", status);
    if (q) halls = halls.where((eb) => eb("deceasedName", "ilike", containing(q)).or("room", "ilike", containing(q)));
    if (cursor) halls = halls.where("seq", "<", Number(cursor));
    return pageOf(
      await halls
        .orderBy("seq", "desc")
        .limit(limit + 1)
        .execute(),
      limit,
    );
  }),

  route(createHall, "admin", async (ctx) => {
    const { chiefMournerPhone, ...facts } = ctx.body;
    const ownerUserId = await userIdForPhone(ctx, chiefMournerPhone);
    const { id: hallId } = await ctx.db
      .insertInto("halls")
      .values({ ...facts, ownerUserId, createdBy: ctx.actor.userId, createdAt: ctx.clock.now() })
      .returning("id")
      .executeTakeFirstOrThrow();
    await ctx.db
      .insertInto("hallMembers")
      .values([
        { hallId, userId: ctx.actor.userId, role: "admin" },
        { hallId, userId: ownerUserId, role: "family" },
      ])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await createDraftNotice(ctx, hallId);
    const text = `故 ${facts.deceasedName} 님의 추모관이 열렸습니다.\n${ctx.settings.publicUrl}/app/`;
    await queueMessages(ctx, [{ to: chiefMournerPhone, text }], { hallId, topic: "members", urgent: true });
    return readHallDetail(ctx, { id: hallId, standing: "admin" });
  }),

  route(getHall, "hall.read", (ctx) => readHallDetail(ctx, ctx.hall)),

  route(updateHall, "hall.setStatus", async (ctx) => {
    const { status, ...facts } = ctx.body;
    if (Object.keys(facts).length > 0) await authorise(ctx, ctx.actor, "hall.edit", { halls: ctx.hall.id });
    await ctx.db
      .updateTable("halls")
      .set({ ...facts, status: status ?? ctx.hall.status })
      .where("id", "=", ctx.hall.id)
      .execute();
    await publish(ctx, { hallId: ctx.hall.id, topic: "hall" });
    return readHallDetail(ctx, ctx.hall);
  }),

  route(streamHallEvents, "hall.read", (ctx) =>
    eventStream(ctx, {
      hallId: ctx.hall.id,
      guardedBy: "members",
      checkAccess: async () =>
        authorise(ctx, await identifyUser(ctx, ctx.request), "hall.read", { halls: ctx.hall.id }),
      onOpen: (send) => send("ready", {}),
      onEvent: (send, event) => send("change", event),
      onHeartbeat: (send) => send("heartbeat", {}),
    }),
  ),
];
