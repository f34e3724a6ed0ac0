import {
  createHall,
  getHall,
  listHallHistory,
  listHalls,
  listRoomBookings,
  refusalFor,
  streamHallEvents,
  updateHall,
} from "@memorial/domain";
import type { PassThrough } from "node:stream";
import { authorise, eventStream, identifyUser, route } from "../lib/http";
import { onSessionsEnded } from "../sign-in";
import { readHallDetail } from "./detail";
import { replaceChief } from "./family";
import { correctFacts, openHall, setStatus } from "./life";
import { readHalls, readHistory, readRoomBookings } from "./lists";
import { markOpened } from "./members";

export const hallRoutes = [
  route(listHalls, "signedIn", (ctx) => readHalls(ctx, ctx.query)),

  route(listRoomBookings, "admin", (ctx) => readRoomBookings(ctx, ctx.query)),

  route(createHall, "admin", async (ctx) => readHallDetail(ctx, await openHall(ctx, ctx.body))),

  route(getHall, "hall.read", async (ctx) => {
    if (ctx.hall.standing !== "admin") await markOpened(ctx);
    return readHallDetail(ctx, ctx.hall);
  }),

  route(updateHall, "hall.setStatus", async (ctx) => {
    const { status, chiefMournerPhone, keepPreviousChief = false, ...facts } = ctx.body;
    const editsFacts = Object.keys(facts).length > 0;
    const refusal = (editsFacts || chiefMournerPhone) && refusalFor("hall.edit", ctx.hall);
    if (refusal) throw refusal;
    if (editsFacts) await correctFacts(ctx, facts);
    if (chiefMournerPhone) await replaceChief(ctx, chiefMournerPhone, keepPreviousChief);
    if (status) await setStatus(ctx, status);
    return readHallDetail(ctx, ctx.hall);
  }),

  route(listHallHistory, "hall.read", (ctx) => readHistory(ctx, ctx.query)),

  route(streamHallEvents, "hall.read", (ctx) => {
    const checkAccess = async () =>
      authorise(ctx, await identifyUser(ctx, ctx.request), "hall.read", { halls: ctx.hall.id });
    const stream = eventStream(ctx, {
      hallId: ctx.hall.id,
      guardedBy: "members",
      checkAccess,
      onOpen: (send) => send("ready", {}),
      onEvents: (send, events) => events.forEach((event) => send("change", event)),
      onHeartbeat: (send) => send("heartbeat", {}),
    });
    const stopListening = onSessionsEnded(
      ctx,
      ctx.actor.userId,
      () => void checkAccess().catch(() => (stream as PassThrough).end()),
    );
    return stream.once("close", stopListening);
  }),
];
