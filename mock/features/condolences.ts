import {
  addVisit,
  addVisits,
  changeCondolence,
  earlierThanks,
  getCondolenceSummary,
  hidingSummaryOf,
  listCondolences,
  listGuestsToThank,
  markCondolencesSeen,
  postGuestCondolence,
  refusalForChanges,
  searchCondolences,
  tabOf,
  wholeList,
  type Condolence,
  type CondolenceFilter,
  type CondolenceTab,
  type GuestCondolence,
  type NewVisit,
  DONE,
  hallArchived,
} from "@memorial/domain";
import { routesAbout, type HallCall } from "../route";
import { byId, found, newRow, page, refuseIf, type Hall } from "../store";
import { recordDeed } from "./halls";

const route = routesAbout("condolences");

export function addCondolence(hall: Hall, given: NewVisit | GuestCondolence, byGuest: boolean): Condolence {
  const { phone = null, relation = null, body = null } = given;
  const record = {
    ...newRow(),
    familyOnly: false,
    ...given,
    hallId: hall.id,
    phone,
    relation,
    body,
    byGuest,
    phoneFromGuest: byGuest && phone !== null,
    hidden: false,
  };
  hall.condolences.unshift(record);
  return { ...record, thanked: false };
}

export const thankedIn = (hall: Hall) => hall.cards.map((card) => ({ ...card, withGift: card.orderId !== null }));

function recordsOf(hall: Hall, { kind, q = "", thanked }: CondolenceFilter = {}): Condolence[] {
  const thankedWith = earlierThanks(thankedIn(hall));
  const records = hall.condolences
    .map((record) => ({ ...record, thanked: thankedWith(record.id, record.phone) !== null }))
    .filter((record) => !kind || kind === record.kind || kind === tabOf(record.kind))
    .filter((record) => !thanked || thanked === String(record.thanked));
  return searchCondolences(records, q);
}

function summaryOf({ hall, person }: HallCall) {
  const tally = (kind: CondolenceTab) => {
    const records = recordsOf(hall, { kind });
    const seenSeq = hall.seen.get(person.id + kind) ?? 0;
    return { count: records.length, unseen: records.filter(({ seq }) => seq > seenSeq).length, seenSeq };
  };
  return { message: tally("message"), visit: tally("visit") };
}

export const condolenceRoutes = [
  route(listCondolences, "hall.read", ({ hall, query }) => page(recordsOf(hall, query), query)),
  route(listGuestsToThank, "hall.read", ({ hall, query }) => wholeList(recordsOf(hall, query).reverse())),
  route(getCondolenceSummary, "hall.read", summaryOf),
  route(markCondolencesSeen, "condolences.edit", (call) => {
    const key = call.person.id + call.body.tab;
    call.hall.seen.set(key, Math.max(call.body.seq, call.hall.seen.get(key) ?? 0));
    return summaryOf(call);
  }),
  route(addVisit, "visits.record", ({ hall, body }) => addCondolence(hall, body, false)),
  route(addVisits, "visits.record", ({ hall, body }) => {
    for (const visit of body.visits) addCondolence(hall, visit, false);
    return { added: body.visits.length };
  }),
  route(changeCondolence, "condolences.edit", (call) => {
    const { hall, params, body } = call;
    const before = byId(recordsOf(hall), params.id);
    refuseIf(refusalForChanges(before, body));
    const after = Object.assign(byId(hall.condolences, params.id), body);
    if (after.phone !== before.phone) after.phoneFromGuest = false;
    if (after.hidden !== before.hidden) recordDeed(call, "hiding", hidingSummaryOf(after.name, after.hidden));
    call.store.publish(hall, "monitor");
    return { ...before, ...after };
  }),
  route(postGuestCondolence, "anyone", ({ store, params, body }) => {
    const hall = found(
      store.halls.find(({ notice }) => notice.state === "published" && notice.publicSlug === params.slug),
    );
    if (hall.status === "archived") throw hallArchived();
    const record = addCondolence(hall, body, true);
    store.publish(hall, "condolences", record.kind === "message" ? "new_condolence" : undefined);
    return DONE;
  }),
];
