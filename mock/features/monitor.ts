import {
  BLANK_FEED,
  createPairCode,
  DISPLAY_MESSAGES,
  displayFeedSchema,
  DONE,
  getDisplayFeed,
  getMonitor,
  isDisplayOnline,
  makePairCode,
  PAIR_CODE_MS,
  pairDisplay,
  refusalForPrice,
  secondsOnDisplay,
  signInNeeded,
  streamDisplayFeed,
  unpairDisplay,
  wrongPairCode,
  type DisplayFeed,
} from "@memorial/domain";
import { randomInt, randomUUID } from "node:crypto";
import { routesAbout, tokenOf, type HallCall } from "../route";
import { now, refuseIf, type Hall } from "../store";
import { eventStream } from "../stream";
import { mediaOf } from "./media";
import { priceDue, sellOnce } from "./sales";

const route = routesAbout("monitor");

const waitingCode = ({ pairing }: Hall) => (pairing && pairing.expiresAt > now() ? pairing : null);

function feedOf(hall: Hall): DisplayFeed {
  const secondsLeft = secondsOnDisplay(hall, new Date());
  if (secondsLeft === 0) return BLANK_FEED;
  const film = hall.videos.find(({ state }) => state === "ready");
  const footage = mediaOf(hall, true).flatMap(({ id, url, durationSec }) =>
    url ? ({ id, url, kind: durationSec ? "clip" : "photo" } as const) : [],
  );
  const messages = hall.condolences.filter(
    ({ kind, hidden, familyOnly }) => kind === "message" && !hidden && !familyOnly,
  );
  return displayFeedSchema.parse({
    hall: { ...hall, portraitUrl: hall.notice.portraitUrl, noticeQr: null, secondsLeft },
    playlist: film?.url ? [{ id: film.id, kind: "memorial", url: film.url }, ...footage] : footage,
    messages: messages.slice(0, DISPLAY_MESSAGES),
  });
}

/** The display whose token this is, now marked as seen. */
function seeDisplay({ store, request }: Pick<HallCall, "store" | "request">) {
  for (const hall of store.halls) {
    const display = hall.displays.find(({ token }) => token === tokenOf(request));
    if (display) return { hall, display: Object.assign(display, { lastSeen: now() }) };
  }
  throw signInNeeded();
}

export const monitorRoutes = [
  route(getMonitor, "monitor.read", (call) => {
    const { store, hall } = call;
    const displays = hall.displays.map((display) => ({
      ...display,
      hallId: hall.id,
      online: isDisplayOnline(display.lastSeen, new Date()),
    }));
    return {
      displayUrl: `${store.url}/display`,
      pairing: waitingCode(hall),
      priceDue: priceDue(store, hall, "monitor"),
      displays,
      feed: feedOf(hall),
    };
  }),
  route(createPairCode, "monitor.control", (call) => {
    refuseIf(refusalForPrice(priceDue(call.store, call.hall, "monitor"), call.body.expectedPrice));
    const expiresAt = new Date(Date.now() + PAIR_CODE_MS).toISOString();
    return (call.hall.pairing = { pairCode: makePairCode(randomInt), expiresAt });
  }),
  route(pairDisplay, "anyone", ({ store, body }) => {
    const hall = store.halls.find((each) => waitingCode(each)?.pairCode === body.pairCode);
    if (!hall) throw wrongPairCode();
    hall.pairing = null;
    const token = randomUUID();
    hall.displays.push({ id: randomUUID(), token, lastSeen: now() });
    sellOnce(store, hall, "monitor");
    store.publish(hall, "monitor");
    return { token };
  }),
  route(getDisplayFeed, "anyone", (call) => feedOf(seeDisplay(call).hall)),

  route(streamDisplayFeed, "anyone", (call) => {
    const { hall, display } = seeDisplay(call);
    return eventStream(call, {
      hall,
      hasAccess: () => hall.displays.includes(display),
      onOpen: (send) => send("feed", feedOf(hall)),
      onEvent: (send) => send("feed", feedOf(hall)),
      onHeartbeat: () => (display.lastSeen = now()),
    });
  }),

  route(unpairDisplay, "monitor.unpair", ({ hall, params }) => {
    hall.displays = hall.displays.filter(({ id }) => id !== params.id);
    return DONE;
  }),
];
