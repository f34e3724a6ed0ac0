import { addDays, seoulDay, usualGreetings } from "@memorial/domain";
import { addCondolence } from "./features/condolences";
import { openHall } from "./features/halls";
import { thank } from "./features/thanks";
import type { Store } from "./store";

export const PHONES = { admin: "01000000001", family: "01000000002", pastFamily: "01000000003" };
export const EMAILS = { admin: "admin@example.com", family: "family@example.com" };

const GIFTS = [
  { id: "towels", name: "수건 세트", description: "면 수건 두 장", price: 15_000 },
  { id: "tea", name: "녹차 세트", description: "잎차 한 통", price: 25_000 },
  { id: "honey", name: "벌꿀", description: "아카시아 꿀 한 병", price: 35_000, examplePrice: true },
];

/** A funeral that is on now and one that is over. The names are those of folk tales and sample forms. */
export function fillWithCannedHalls(store: Store) {
  store.funeralHome = { name: "가상장례식장", address: "서울특별시 가상구 예시로 1", phone: "02-000-0000" };
  store.prices = { video: 100_000, monitor: 50_000 };
  store.gifts.push(
    ...GIFTS.map((gift) => ({ ...gift, imageUrl: `${store.url}/pictures/gift-${gift.id}.jpg`, active: true })),
  );
  const admin = Object.assign(store.person(PHONES.admin, "김직원"), { role: "admin" as const, email: EMAILS.admin });

  function funeral(deceasedName: string, room: string, daysAgo: number, chiefMournerPhone: string, name: string) {
    const startDate = addDays(seoulDay(new Date()), -daysAgo);
    store.person(chiefMournerPhone, name);
    const hall = openHall(store, admin, {
      deceasedName,
      room,
      startDate,
      endDate: addDays(startDate, 2),
      chiefMournerPhone,
    });
    hall.notice.state = "published";
    hall.notice.deathDate = startDate;
    hall.notice.departure = { day: hall.endDate, time: "07:00" };
    hall.notice.mourners = [{ id: "chief", name, relation: "아들", phone: chiefMournerPhone }];
    hall.notice.accounts = [{ id: "chief", bank: "004", number: "000000000000", holder: name }];
    addCondolence(hall, { kind: "inperson", name: "이몽룡", phone: "01000000011", relation: "친구" }, false);
    addCondolence(hall, { kind: "message", name: "성춘향", body: "삼가 고인의 명복을 빕니다." }, true);
    return hall;
  }

  const past = funeral("연흥부", "2호실", 7, PHONES.pastFamily, "연상주");
  past.status = "closed";
  thank(store, past, {
    ...usualGreetings("none"),
    templateId: "chrysanthemum",
    itemId: "towels",
    recipients: [{ phone: "01000000011" }],
  });
  funeral("홍길동", "특1호실", 0, PHONES.family, "홍상주");
  store.person(PHONES.family).email = EMAILS.family;
}
