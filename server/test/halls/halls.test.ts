import { addDays, formatPhone, seoulDay } from "@memorial/domain";
import { expect, test } from "vitest";
import { newPhone, serverForThisFile } from "../support";

const server = await serverForThisFile();
const today = seoulDay(new Date());

test("the list pages, filters and finds a name, a room or the chief mourner's number", async () => {
  const admin = await server.newAdmin();
  const { family } = await server.newHall({ deceasedName: "김순자", room: "특 2호실" }, admin);
  const { hall } = await server.newHall({ deceasedName: "Mary O'Neil" }, admin);
  await server.newHall({ deceasedName: "김순자" });
  await admin.patch(`/halls/${hall.id}`, { status: "closed" });
  const list = async (query) => (await admin.get(`/halls?${new URLSearchParams(query)}`)).body;
  const names = async (query) => (await list(query)).items.map((item) => item.deceasedName);

  for (const q of ["순자".normalize("NFD"), "故 김순자", "특2호", formatPhone(family.phone), family.phone.slice(-4)]) {
    expect(await names({ q }), q).toEqual(["김순자"]);
  }
  expect(await names({ q: "o'neil" })).toEqual(["Mary O'Neil"]);
  expect(await names({ q: "%" })).toEqual([]);
  expect(await names({ status: "closed" })).toEqual(["Mary O'Neil"]);
  expect(await names({ q: "", status: "" })).toHaveLength(2);
  expect(await names({ limit: 1, cursor: (await list({ limit: 1 })).nextCursor })).toEqual(["김순자"]);
});

test("dates must be real and in order, when a hall is made and when one of them changes", async () => {
  const { hall, admin } = await server.newHall();
  const form = { deceasedName: "김순자", room: "1호실", chiefMournerPhone: newPhone(), startDate: "2027-02-27" };
  for (const endDate of ["2027-02-26", "2027-02-30"]) {
    expect(Object.keys((await admin.post("/halls", { ...form, endDate })).body.error.fields)).toEqual(["endDate"]);
  }
  const late = await admin.patch(`/halls/${hall.id}`, { room: "9호실", startDate: addDays(hall.endDate, 1) });
  expect(Object.keys(late.body.error.fields)).toEqual(["startDate"]);
  expect((await admin.get(`/halls/${hall.id}`)).body.room).toBe(hall.room);
});

test("a room's bookings show a colleague's hall by its dates alone", async () => {
  const { hall, admin } = await server.newHall({ room: "VIP 국화실" });
  const colleague = await server.newAdmin();
  const bookings = async (asker, more = {}) => {
    const query = new URLSearchParams({
      room: "vip국화실",
      startDate: hall.endDate,
      endDate: addDays(today, 9),
      ...more,
    });
    return (await asker.get(`/room-bookings?${query}`)).body.items;
  };
  expect(await bookings(admin)).toEqual([{ deceasedName: "홍길동", startDate: today, endDate: hall.endDate }]);
  expect(await bookings(colleague)).toMatchObject([{ deceasedName: null }]);
  expect(await bookings(admin, { startDate: addDays(hall.endDate, 1) })).toEqual([]);
  expect(await bookings(admin, { exceptHallId: hall.id })).toEqual([]);
  await admin.patch(`/halls/${hall.id}`, { status: "closed" });
  expect(await bookings(admin)).toEqual([]);
});

test("an archived hall is read-only but for removing access and reopening, and its history tells the story", async () => {
  const { hall, admin, family } = await server.newHall();
  const path = `/halls/${hall.id}`;
  const { body: relative } = await family.post(`${path}/members`, { phone: newPhone(), name: "홍서연" });
  await admin.patch(path, { status: "closed", room: "2호실" });
  await admin.patch(path, { status: "archived" });
  await admin.patch(path, { status: "archived" });

  for (const changes of [{ room: "3호실" }, { chiefMournerPhone: newPhone() }]) {
    expect((await admin.patch(path, changes)).body.error.code).toBe("hall_archived");
  }
  expect((await family.delete(`${path}/members/${relative.userId}`)).status).toBe(200);
  expect((await admin.patch(path, { status: "active" })).body.status).toBe("active");

  const { items } = (await family.get(`${path}/history`, { "accept-language": "en" })).body;
  const chief = formatPhone(family.phone);
  expect(items.map(({ by, summary }) => `${by}: ${summary}`).reverse()).toEqual([
    "김직원: Opened the hall",
    `김직원: Invited ${chief}`,
    `${chief}: Invited 홍서연`,
    "김직원: Changed the room: 특1호실 → 2호실",
    "김직원: Marked the funeral as over",
    "김직원: Archived the hall",
    `${chief}: Removed 홍서연`,
    "김직원: Reopened the hall",
  ]);
});
