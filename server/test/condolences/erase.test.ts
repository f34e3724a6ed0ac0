import { sql } from "kysely";
import { expect, test } from "vitest";
import { newPhone, serverForThisFile } from "../support";

const server = await serverForThisFile();

/** The tables in which a hall's rows hold this text, in any column. */
async function tablesHolding(hallId, text) {
  const { rows } = await sql`select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'hall_id' order by 1`.execute(server.db);
  const holding = [];
  for (const { name } of rows) {
    const found = sql`select from ${sql.table(name)} t where hall_id = ${hallId} and t::text like ${`%${text}%`}`;
    if ((await found.execute(server.db)).rows.length > 0) holding.push(name);
  }
  return holding;
}

async function hallThatThanked(phone) {
  const { hall, admin, family } = await server.newHall();
  const path = `/halls/${hall.id}`;
  await family.patch(`${path}/notice`, { changes: { mourners: [{ name: "홍상주", relation: "아들" }] } });
  await family.post(`${path}/notice/publish`);
  await family.post(`${path}/notice/sends`, { recipients: [{ phone }] });
  const { body: visit } = await admin.post(`${path}/condolences`, { name: "김철수", phone, body: "메모" });
  await admin.post(`${path}/condolences`, { name: "같은 번호", phone });
  await admin.post(`${path}/condolences`, { name: "아직", phone: newPhone() });
  const [[template], [item]] = await Promise.all(
    ["/card-templates", "/gift-items"].map(async (list) => (await family.get(list)).body.items),
  );
  const recipients = [{ phone, condolenceId: visit.id }];
  await family.post(`${path}/gift-batches`, { templateId: template.id, itemId: item.id, greeting: "감사", recipients });
  return { hall, admin, family, path, visit };
}

test("a record is thanked by its own card, or by one to its number in the same hall", async () => {
  const phone = newPhone();
  const { family, path } = await hallThatThanked(phone);
  const names = async (thanked) =>
    (await family.get(`${path}/condolences/guests?thanked=${thanked}`)).body.items.map((guest) => guest.name);
  expect([await names(true), await names(false)]).toEqual([["김철수", "같은 번호"], ["아직"]]);
  const other = await server.newHall();
  expect((await other.admin.post(`/halls/${other.hall.id}/condolences`, { name: "김", phone })).body.thanked).toBe(
    false,
  );
});

test("an erased number leaves the whole hall, even an archived one, and only that hall", async () => {
  const phone = newPhone();
  const [{ hall, admin, family, path, visit }, other] = [await hallThatThanked(phone), await hallThatThanked(phone)];
  const everywhere = ["condolences", "gift_orders", "notice_sends", "outgoing_messages", "thank_you_cards"];
  expect(await tablesHolding(hall.id, phone)).toEqual(everywhere);
  await admin.patch(path, { status: "archived" });
  expect((await family.patch(`/condolences/${visit.id}`, { hidden: true })).body.error.code).toBe("hall_archived");

  expect((await other.family.post(`${path}/erased-numbers`, { phone })).status).toBe(404);
  expect((await family.post(`${path}/erased-numbers`, { phone: `+82 ${phone.slice(1)}` })).status).toBe(200);
  expect(await tablesHolding(hall.id, phone)).toEqual([]);
  expect(await tablesHolding(other.hall.id, phone)).toEqual(everywhere);
  expect((await family.get(`${path}/condolences?q=김철수`)).body.items).toEqual([
    { ...visit, phone: null, thanked: true },
  ]);
  for (const list of ["notice/sends", "orders"]) expect((await family.get(`${path}/${list}`)).status).toBe(200);
});
