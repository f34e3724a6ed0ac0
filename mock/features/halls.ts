import {
  BLANK_NOTICE,
  createHall,
  getHall,
  HALL_DEEDS,
  listHallHistory,
  listHalls,
  listRoomBookings,
  mergeFacts,
  nameOrNumber,
  refusalFor,
  streamHallEvents,
  updateHall,
  wholeList,
  type HallDetail,
  type HistorySubject,
  type NewHall,
  type Wording,
} from "@memorial/domain";
import { routesAbout, standingIn, type HallCall } from "../route";
import { byId, matches, newRow, now, page, refuseIf, type Hall, type Person, type Store } from "../store";
import { eventStream } from "../stream";

const route = routesAbout("hall");

export function recordDeed(
  { hall, person }: Pick<HallCall, "hall" | "person">,
  subject: HistorySubject,
  wording: Wording,
) {
  hall.history.unshift({ seq: newRow().seq, at: now(), subject, wording, by: nameOrNumber(person) });
}

const blankNotice = (): Hall["notice"] => ({
  id: newRow().id,
  state: "draft",
  publicSlug: newRow().id,
  portraitUrl: null,
  updatedAt: now(),
  stamps: {},
  extendedUntil: null,
  ...BLANK_NOTICE,
});

export function openHall(store: Store, admin: Person, { chiefMournerPhone, ...facts }: NewHall): Hall {
  const chief = store.person(chiefMournerPhone);
  const hall: Hall = {
    ...newRow(),
    ...facts,
    factEdits: {},
    status: "active",
    ownerUserId: chief.id,
    createdBy: admin.id,
    members: new Set([admin, chief]),
    notice: blankNotice(),
    seen: new Map(),
    pairing: null,
    history: [],
    accountChanges: [],
    sends: [],
    media: [],
    videos: [],
    condolences: [],
    cards: [],
    orders: [],
    addOns: [],
    displays: [],
  };
  store.halls.unshift(hall);
  recordDeed({ hall, person: admin }, "status", HALL_DEEDS.opened);
  return hall;
}

function detailOf(hall: Hall, person: Person): HallDetail {
  const messages = hall.condolences.filter(({ kind }) => kind === "message").length;
  return {
    ...hall,
    standing: standingIn(hall, person),
    portraitUrl: hall.notice.portraitUrl,
    noticeState: hall.notice.state,
    noticeHasVideo: hall.notice.videoId !== null,
    videoState: hall.videos[0]?.state ?? null,
    counts: {
      noticesSent: hall.sends.filter(({ status }) => status === "sent").length,
      mediaItems: hall.media.filter(({ kind }) => kind !== "onsite").length,
      messages,
      visits: hall.condolences.length - messages,
      thanked: hall.cards.length,
      gifts: hall.orders.filter(({ status }) => status !== "cancelled").length,
      giftsDelivered: hall.orders.filter(({ status }) => status === "delivered").length,
      displays: hall.displays.length,
    },
  };
}

export const hallRoutes = [
  route(listHalls, "signedIn", ({ store, person, query }) => {
    const halls = store
      .hallsOf(person)
      .filter(({ status }) => !query.status || status === query.status)
      .filter((hall) => matches(query.q, hall.deceasedName, hall.room, byId(store.people, hall.ownerUserId).phone));
    return page(
      halls.map((hall) => ({ ...hall, standing: standingIn(hall, person) })),
      query,
    );
  }),
  route(createHall, "admin", ({ store, person, body }) => detailOf(openHall(store, person, body), person)),
  route(getHall, "hall.read", ({ hall, person }) => detailOf(hall, person)),
  route(updateHall, "hall.setStatus", (call) => {
    const { store, hall, person, standing } = call;
    const { status = hall.status, ...edits } = call.body;
    if (Object.keys(edits).length > 0) refuseIf(refusalFor("hall.edit", { standing, status: hall.status }));
    const { after, changed } = mergeFacts(hall, edits, { at: now(), userId: person.id });
    for (const fact of changed) recordDeed(call, "details", HALL_DEEDS.fact(fact, hall, after));
    if (status !== hall.status) recordDeed(call, "status", HALL_DEEDS.status(status));
    if (edits.chiefMournerPhone) {
      const [previous, chief] = [byId(store.people, hall.ownerUserId), store.person(edits.chiefMournerPhone)];
      if (!edits.keepPreviousChief && previous !== person) hall.members.delete(previous);
      hall.members.add(chief);
      hall.ownerUserId = chief.id;
      store.publish(hall, "members");
    }
    store.publish(Object.assign(hall, after, { status }), "notice");
    return detailOf(hall, person);
  }),
  route(listRoomBookings, "admin", ({ store, query }) =>
    wholeList(
      store.halls
        .filter(({ id, status, room }) => id !== query.exceptHallId && status === "active" && room === query.room)
        .filter(({ startDate, endDate }) => startDate <= query.endDate && endDate >= query.startDate),
    ),
  ),
  route(listHallHistory, "hall.read", ({ hall, query, language }) =>
    page(
      hall.history.map((deed) => ({ ...deed, summary: deed.wording[language] })),
      query,
    ),
  ),
  route(streamHallEvents, "hall.read", (call) =>
    eventStream(call, {
      hall: call.hall,
      hasAccess: () => call.hall.members.has(call.person),
      onOpen: (send) => send("ready"),
      onEvent: (send, event) => send("change", event),
    }),
  ),
];
