import { addDays } from "@memorial/domain";
import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { newPhone } from "../../server/test/support/people";
import { giftsOn } from "../../server/test/thanks/gifts";
import { drawPhoto } from "./media";

const LONG_NAME = "남궁하늘빛누리";
const COMPANY = "가상건설 주식회사 경영지원본부 임직원 일동";
const WORDS = "늘 따뜻하게 맞아 주시던 모습을 오래도록 기억하겠습니다. 부디 편히 쉬십시오.";

async function accepted(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(400);
  return body;
}

async function photoForm(folder, number, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set("file", new Blob([await readFile(await drawPhoto(`${folder}/${number}.jpg`, number))]), "photo.jpg");
  return form;
}

/** A funeral with something on every screen, and names long enough to strain a narrow phone. */
export async function fillHall(server) {
  const funeral = await server.newHall({ deceasedName: LONG_NAME, room: "본관 지하 2층 특실 201호" });
  const { hall, family, admin } = funeral;
  const path = `/halls/${hall.id}`;
  const changes = {
    age: 87,
    mourners: [
      { name: "남궁철수", relation: "아들", phone: newPhone() },
      { name: "남궁영미", relation: "딸" },
      { name: "알렉산더 크리스토퍼", relation: "사위" },
    ],
    accounts: [
      { bank: "004", number: "01234560123456", holder: "남궁철수" },
      { bank: "088", number: "110000000000", holder: "알렉산더 크리스토퍼" },
    ],
    departure: { day: addDays(hall.startDate, 2), time: "07:30" },
    restingPlace: "가상시립 추모공원 제2봉안당",
    message: "바쁘신 중에도 마음 써 주셔서 깊이 감사드립니다.",
  };
  await accepted(family.patch(`${path}/notice`, { changes }));
  await accepted(family.post(`${path}/notice/portrait`, await photoForm(server.dataDir, 1)));
  const { publicSlug } = await accepted(family.post(`${path}/notice/publish`));
  await accepted(family.post(`${path}/members`, { phone: newPhone(), name: "알렉산더 크리스토퍼" }));
  const recipients = [COMPANY, "김영희"].map((name) => ({ name, phone: newPhone() }));
  await accepted(family.post(`${path}/notice/sends`, { recipients }));

  for (const name of [COMPANY, "박민수"]) {
    await accepted(server.nobody.post(`/n/${publicSlug}/condolences`, { kind: "message", name, body: WORDS }));
    await accepted(admin.post(`${path}/condolences`, { name, phone: newPhone(), relation: "고교 동창" }));
  }
  for (const order of [2, 3, 4]) {
    const form = await photoForm(server.dataDir, order, { hallId: hall.id, kind: "photo", order });
    await accepted(family.post("/media", form));
  }

  const gifts = giftsOn(server);
  const shipped = await gifts.orderToShip(funeral, COMPANY);
  await accepted(shipped.report("shipped", { carrier: "우체국택배", trackingNumber: "6000123456789" }));
  const awaiting = await gifts.newOrder(funeral, "이순자");
  const publicPages = { "public-notice": `/n/${publicSlug}`, gift: awaiting.path, shipped: shipped.path };
  return { ...funeral, publicPages };
}

const HALL_SCREENS = ["notice", "video", "condolences", "thanks", "send", "deliveries", "members", "details"];
const MORE_HALL_SCREENS = ["activity", "account-history", "keepsake", "paste-visits", "monitor"];
const OFFICE_SCREENS = ["halls", "halls/new", "sales", "settings", "staff", "catalogue", "choose"];

/** The address of every screen that a hall's admin can open, by name. */
export const screensOf = (hall): Record<string, string> => ({
  home: `/app/hall/${hall.id}`,
  ...Object.fromEntries([...HALL_SCREENS, ...MORE_HALL_SCREENS].map((name) => [name, `/app/hall/${hall.id}/${name}`])),
  ...Object.fromEntries(OFFICE_SCREENS.map((name) => [name.replace("/", "-"), `/app/${name}`])),
});
