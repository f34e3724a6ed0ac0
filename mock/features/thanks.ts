import {
  addGiftItem,
  addresseesOf,
  batchSizeRefusal,
  batchTotal,
  CARD_TEMPLATES,
  cardPicturePath,
  cardTemplateIdSchema,
  createGiftBatch,
  getThanksBasis,
  giftRetired,
  listCardTemplates,
  listGiftItems,
  listSentCards,
  setGiftPicture,
  startOrder,
  totalChanged,
  updateGiftItem,
  usualGreetings,
  wholeList,
  type GiftBatch,
  type NewGiftBatch,
} from "@memorial/domain";
import { keepPicture } from "../files";
import { routesAbout } from "../route";
import { byId, matches, newRow, page, refuseIf, type Hall, type Store } from "../store";
import { thankedIn } from "./condolences";

const route = routesAbout("orders");

const NEW_ORDER = {
  settlement: "open",
  cancelReason: null,
  carrier: null,
  trackingNumber: null,
  reminders: 0,
  remindedAt: null,
} as const;

export function thank(store: Store, hall: Hall, form: NewGiftBatch): GiftBatch {
  const addressees = addresseesOf(form.recipients, hall.condolences);
  const people = addressees.filter(({ problem }) => !problem);
  refuseIf(batchSizeRefusal(people.length));
  const gift = form.itemId ? byId(store.gifts, form.itemId) : null;
  if (gift && !gift.active) throw giftRetired();
  const total = batchTotal(people.length, gift);
  if ((form.expectedTotal ?? total) !== total) throw totalChanged(total);

  const batch = newRow();
  for (const { phone, name, condolenceId } of people) {
    const text = { recipientName: name, phone, condolenceId, textStatus: "sent", textError: null } as const;
    const [card, order] = [newRow(), newRow()];
    hall.cards.unshift({ ...card, ...text, orderId: gift && order.id });
    if (!gift) continue;
    const item = { itemId: gift.id, itemName: gift.name, price: gift.price, imageUrl: gift.imageUrl };
    hall.orders.unshift({
      ...order,
      ...text,
      ...item,
      ...NEW_ORDER,
      ...startOrder(new Date()),
      hallId: hall.id,
      batchId: batch.id,
      cardId: card.id,
    });
  }
  const invalid = addressees.filter(({ problem }) => problem).map(({ phone }) => phone);
  return { ...form, ...batch, hallId: hall.id, count: people.length, total, invalid };
}

export const thanksRoutes = [
  route(listCardTemplates, "signedIn", ({ store, language }) =>
    wholeList(
      cardTemplateIdSchema.options.map((id) => {
        const { name, paper } = CARD_TEMPLATES[id];
        return {
          id,
          name: name[language],
          paper,
          imageUrl: store.url + cardPicturePath(id),
          ...usualGreetings("none"),
        };
      }),
    ),
  ),
  route(listGiftItems, "signedIn", ({ store, person, query }) =>
    wholeList(store.gifts.filter(({ active }) => active || (query.include && person.role === "admin"))),
  ),
  route(addGiftItem, "admin", ({ store, body }) => {
    const gift = {
      ...newRow(),
      description: "",
      active: true,
      imageUrl: `${store.url}/pictures/gift-parcel.jpg`,
      ...body,
    };
    store.gifts.push(gift);
    return gift;
  }),
  route(updateGiftItem, "admin", ({ store, params, body }) =>
    Object.assign(byId(store.gifts, params.id), body, body.price !== undefined && { examplePrice: false }),
  ),
  route(setGiftPicture, "admin", async ({ store, params, request }) =>
    Object.assign(byId(store.gifts, params.id), { imageUrl: await keepPicture(store, request) }),
  ),
  route(getThanksBasis, "hall.read", ({ store, hall }) => ({
    deceasedName: hall.deceasedName,
    faith: hall.notice.faith,
    mournerNames: hall.notice.mourners.map(({ name }) => name),
    funeralHome: store.funeralHome,
    publicUrl: store.url,
    guests: hall.condolences.toReversed(),
    notified: hall.sends.flatMap(({ name, phone, status }) => (name && status !== "invalid" ? { name, phone } : [])),
    thanked: thankedIn(hall),
  })),
  route(createGiftBatch, "thanks.send", ({ store, hall, body }) => {
    const batch = thank(store, hall, body);
    store.publish(hall, "condolences");
    return batch;
  }),
  route(listSentCards, "hall.read", ({ hall, query }) => {
    const cards = hall.cards.filter(({ orderId }) => !query.only || (query.only === "without_gift" && !orderId));
    return page(
      cards.filter((card) => matches(query.q, card.recipientName, card.phone)),
      query,
    );
  }),
];
