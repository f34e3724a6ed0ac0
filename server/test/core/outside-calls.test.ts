import { expect, test } from "vitest";
import { anAccount, MOURNER } from "../notice/support";
import { createClient, newPhone, serverForThisFile } from "../support";
import { ADDRESS, giftsOn } from "../thanks/gifts";
import { flat, upload } from "../video/support";

const server = await serverForThisFile();
const { nobody, vendor } = server;

/** The body of an answer that succeeded and has these fields. */
async function having(fields: string, call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  for (const field of fields.match(/\S+/g) ?? []) expect(body).toHaveProperty(field);
  return body;
}
const firstOf = async (fields: string, call) =>
  (await having(`nextCursor ${fields.replace(/\S+/g, "items.0.$&")}`, call)).items[0];

test("the calls in docs/api.md take their smallest bodies and answer with the fields that it names", async () => {
  const { hall, admin, family } = await server.newHall();
  const path = `/halls/${hall.id}`;
  expect((await nobody.post("/auth/code", { identifier: newPhone() })).status).toBe(202);
  await firstOf("id", admin.get("/halls?q=&status="));
  await having("counts", admin.patch(path, { status: "active" }));
  const member = await having("userId phone role", admin.post(`${path}/members`, { phone: newPhone() }));
  await firstOf("userId phone role", family.get(`${path}/members`));
  await having("", admin.delete(`${path}/members/${member.userId}`));

  await firstOf("code name", family.get("/banks"));
  await having(
    "accounts.0",
    family.patch(`${path}/notice`, { changes: { mourners: [MOURNER], accounts: [anAccount()] } }),
  );
  const { publicUrl } = await having("publicUrl", family.post(`${path}/notice/publish`));
  await firstOf("phone status error", family.post(`${path}/notice/sends`, { recipients: [{ phone: newPhone() }] }));
  await firstOf("phone status error", family.get(`${path}/notice/sends`));
  await having("", nobody.post(`${publicUrl}/condolences`, { kind: "remote", name: "김조문" }));
  const visit = await having("id", admin.post(`${path}/condolences`, { name: "이조문" }));
  await having("hidden", family.patch(`/condolences/${visit.id}`, { hidden: true }));
  await firstOf("id", family.get(`${path}/condolences?kind=&q=`));

  const templateId = (await firstOf("id", family.get("/card-templates"))).id;
  const itemId = (await firstOf("id", family.get("/gift-items"))).id;
  const phone = newPhone();
  await having(
    "id",
    family.post(`${path}/gift-batches`, { templateId, greeting: "감사합니다", itemId, recipients: [{ phone }] }),
  );
  await having("", nobody.post((await giftsOn(server).textTo(phone)).path, { ...ADDRESS, addressDetail: undefined }));
  const order = await firstOf("id", vendor.get("/vendor/orders"));
  await having("id status", vendor.post(`/vendor/orders/${order.id}/status`, { status: "shipped" }));
  await having("settlement", admin.post(`/orders/${order.id}/settlement`, { settlement: "settled" }));
  await having("", admin.get("/sales?from=&to="));

  const { pairCode } = await having("pairCode", admin.post(`${path}/displays`));
  const { token } = await having("token", nobody.post("/display/pair", { pairCode }));
  await having("messages", createClient(server.url, token).get("/display/feed"));

  const photo = await having("id", upload(family, hall.id, await flat("grey", 64, 64).jpeg().toBuffer()));
  await having("caption order", family.patch(`/media/${photo.id}`, { caption: "봄날" }));
  const musicId = (await firstOf("id title url", family.get("/music"))).id;
  await having(
    "id state progress error url",
    family.post("/videos", { hallId: hall.id, itemIds: [photo.id], musicId }),
  );
});
