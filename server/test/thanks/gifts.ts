import { newPhone, type peopleOn } from "../support/people";

type People = ReturnType<typeof peopleOn>;
type Funeral = Awaited<ReturnType<People["newHall"]>>;

export const ADDRESS = {
  name: "받는이",
  postalCode: "01234",
  address: "가상시 예시로 77",
  addressDetail: "101동 202호",
  consent: true,
};

export const numbers = (count: number) => Array.from({ length: count }, () => ({ phone: newPhone() }));

export const batchFor = (recipients: object[], fields = {}) => ({
  templateId: "chrysanthemum",
  greeting: "와 주셔서 감사합니다.",
  itemId: "towels",
  recipients,
  ...fields,
});

/** Gifts on a running server, sent and received as people do it. */
export function giftsOn(server: People) {
  /** The nth thank-you or reminder that a number gets, and the path of its link. */
  async function textTo(phone: string, nth = 0) {
    for (let tries = 0; tries < 1500; tries++) {
      const text = server.outbox(phone).filter((message) => message.text.includes("/g/"))[nth]?.text;
      if (text) return { text, path: /\/g\/\w+/.exec(text)![0] };
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    throw new Error("No text arrived.");
  }

  /** One order that awaits its address. */
  async function newOrder({ hall, family }: Funeral, name?: string) {
    const phone = newPhone();
    await family.post(`/halls/${hall.id}/gift-batches`, batchFor([{ phone, name }]));
    const [order] = (await family.get(`/halls/${hall.id}/orders?q=${phone}`)).body.items;
    const read = async () => (await family.get(`/orders/${order.id}`)).body;
    const report = (status: string, details = {}) =>
      server.vendor.post(`/vendor/orders/${order.id}/status`, { status, ...details });
    return { ...order, ...(await textTo(phone)), read, report };
  }

  async function orderToShip(funeral: Funeral, name?: string, address = {}) {
    const order = await newOrder(funeral, name);
    await server.nobody.post(order.path, { ...ADDRESS, ...address });
    return order;
  }

  return { textTo, newOrder, orderToShip };
}
