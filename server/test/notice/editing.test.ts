import { MINUTE_MS } from "@memorial/domain";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { serverForThisFile } from "../support";
import { anAccount, MOURNER, newNotice } from "./support";

const server = await serverForThisFile();

describe("publishing", () => {
  test("needs only one mourner, and gives a link", async () => {
    const { family, path, publish, read } = await newNotice(server);
    expect(await read()).toMatchObject({ state: "draft", publicUrl: null, deceasedName: "홍길동" });
    expect((await family.post(`${path}/publish`)).body.error.fields).toHaveProperty("mourners");
    const notice = await publish();
    expect(notice).toMatchObject({ state: "published", publicUrl: `${server.url}/n/${notice.publicSlug}` });
  });

  test("a published notice keeps its last mourner", async () => {
    const { publish, edit } = await newNotice(server);
    const { mourners } = await publish();
    expect((await edit({ mourners: { remove: [mourners[0].id] } })).status).toBe(400);
  });

  test("another family can't read or change it, and nobody changes an archived one", async () => {
    const [{ path, edit, admin, hall }, other] = [await newNotice(server), await newNotice(server)];
    expect((await other.family.get(path)).status).toBe(404);
    expect((await edit({ message: "x" }, {}, other.family)).status).toBe(404);
    await admin.patch(`/halls/${hall.id}`, { status: "archived" });
    expect((await edit({ message: "x" })).status).toBe(409);
  });
});

describe("fields", () => {
  test("a message holds 1,000 characters as a reader counts them", async () => {
    const { edit } = await newNotice(server);
    expect((await edit({ message: "한".normalize("NFD").repeat(1000) })).body.message).toBe("한".repeat(1000));
    expect((await edit({ message: "한".repeat(1001) })).body.error.fields).toHaveProperty(["changes.message"]);
  });

  test("a misspelt field is refused, not dropped", async () => {
    const { edit } = await newNotice(server);
    expect((await edit({ mesage: "x" }, {})).status).toBe(400);
  });

  test("the name, the room and the dates are the hall's, whichever screen edits them last", async () => {
    const { edit, admin, hall, read } = await newNotice(server);
    await edit({ deceasedName: "홍길순" });
    expect((await admin.get(`/halls/${hall.id}`)).body.deceasedName).toBe("홍길순");
    await admin.patch(`/halls/${hall.id}`, { room: "7호실" });
    await edit({ room: "3호실" }, { ageMs: MINUTE_MS });
    expect(await read()).toMatchObject({ room: "7호실", replaced: [{ key: "room", value: "3호실", by: "김직원" }] });
    expect((await edit({ endDate: "2001-01-01" })).status).toBe(400);
  });

  test("a portrait is kept upright, 3:4 and without its metadata", async () => {
    const { family, path } = await newNotice(server);
    const photo = sharp({ create: { width: 1600, height: 900, channels: 3, background: "grey" } });
    const upload = (bytes) => {
      const form = new FormData();
      form.set("file", new Blob([bytes]), "photo.jpg");
      return family.post(`${path}/portrait`, form);
    };
    const { body } = await upload(
      await photo
        .withExif({ IFD0: { Artist: "someone" } })
        .jpeg()
        .toBuffer(),
    );
    const { width, height, exif } = await sharp((await server.nobody.get(body.portraitUrl)).body).metadata();
    expect({ width, height, exif }).toEqual({ width: 720, height: 960, exif: undefined });
    expect((await upload("not a picture")).status).toBe(415);
    expect((await family.delete(`${path}/portrait`)).body.portraitUrl).toBeNull();
  });
});

describe("two editors", () => {
  test("both keep edits to different fields and rows made at the same moment", async () => {
    const { edit, read, addSibling } = await newNotice(server);
    const sibling = await addSibling();
    await Promise.all([
      edit({ message: "글", accounts: { put: [{ id: "a", ...anAccount(1) }] } }),
      edit({ schedule: "일정", accounts: { put: [{ id: "b", ...anAccount(2) }] } }, {}, sibling),
    ]);
    const notice = await read();
    expect(notice).toMatchObject({ message: "글", schedule: "일정", replaced: [] });
    expect(notice.accounts).toHaveLength(2);
  });

  test("the edit made last wins though it arrived first, and the loser can see their words", async () => {
    const { edit, read, addSibling, path } = await newNotice(server);
    const sibling = await addSibling();
    await edit({ message: "나중에 쓴 글" });
    const { body } = await edit({ message: "먼저 쓴 글", age: 88 }, { ageMs: 10 * MINUTE_MS }, sibling);
    expect(body).toMatchObject({
      message: "나중에 쓴 글",
      age: 88,
      replaced: [{ key: "message", value: "먼저 쓴 글" }],
    });
    expect((await read()).replaced).toEqual([]);
    expect((await sibling.delete(`${path}/replaced`)).body.replaced).toEqual([]);
  });

  test("whoever is overwritten is told, until they write that field again", async () => {
    const { edit, read, admin } = await newNotice(server);
    await edit({ message: "가족의 글" });
    await edit({ message: "직원의 글" }, {}, admin);
    expect((await read()).replaced).toMatchObject([{ key: "message", value: "가족의 글", by: "김직원" }]);
    expect((await edit({ message: "다시 쓴 글" })).body.replaced).toEqual([]);
  });
});

describe("accounts", () => {
  test("a number keeps its leading zero and loses its hyphens", async () => {
    const { edit } = await newNotice(server);
    const { body } = await edit({ accounts: [{ ...anAccount(), number: "012-3456 789-01" }] });
    expect(body.accounts).toMatchObject([{ bank: "004", number: "012345678901", holder: "홍상주" }]);
  });

  test.each([
    ["bank", "999"],
    ["number", "123456789"],
    ["number", "12345678901234567"],
    ["number", "12345678O12"],
    ["number", 1234567890],
    ["holder", " "],
  ])("refuses the %s %s by name", async (field, value) => {
    const { edit } = await newNotice(server);
    const { status, body } = await edit({ accounts: [{ ...anAccount(), [field]: value }] }, {});
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [`changes.accounts.0.${field}`]]);
  });

  test("a sixth is refused, in a list or by itself", async () => {
    const { edit, read } = await newNotice(server);
    const six = [0, 1, 2, 3, 4, 5].map(anAccount);
    expect((await edit({ accounts: six })).body.error.message).toContain("5개");
    await edit({ accounts: six.slice(0, 5) });
    expect((await edit({ accounts: { put: [{ id: "sixth", ...six[5] }] } })).status).toBe(400);
    expect((await read()).accounts).toHaveLength(5);
  });

  test("every change is kept, and the chief mourner is texted when another changes a published one", async () => {
    const { edit, publish, admin, family, path } = await newNotice(server);
    await edit({ accounts: [anAccount(1)] }, {}, admin);
    const { accounts } = await publish({ accounts: [anAccount(1), anAccount(2)] });
    await edit({ accounts: { remove: [accounts[1].id] } });
    await edit({ mourners: [MOURNER], accounts: [anAccount(1)] }, {}, admin);
    await admin.post(`${path}/unpublish`);
    await edit({ accounts: { put: [{ ...accounts[0], number: "99999999999" }] } }, {}, admin);

    expect((await family.get(`${path}/account-changes`)).body.items).toMatchObject([
      { by: "김직원", before: anAccount(1), after: { number: "99999999999" } },
      { before: anAccount(2), after: null },
      { before: null, after: anAccount(2) },
      { by: "김직원", before: null, after: anAccount(1) },
    ]);
    const alerts = () => server.outbox(family.phone).filter(({ text }) => text.includes("계좌를"));
    await vi.waitFor(() => expect(alerts().at(-1)?.text).toMatch(/김직원 님.*\n.*012345601231.*99999999999/), 10_000);
    expect(alerts()).toHaveLength(1);
  });

  test("the banks are listed by code and name", async () => {
    const { items } = (await server.nobody.get("/banks")).body;
    expect(items).toHaveLength(26);
    expect(items).toContainEqual({ code: "031", name: "iM뱅크" });
  });
});

test("a relative is told when the staff replace their edit from the hall's own form", async () => {
  const { hall, admin, edit, read } = await newNotice(server);
  await edit({ room: "5호실" });
  await admin.patch(`/halls/${hall.id}`, { room: "6호실" });
  expect((await read()).replaced).toMatchObject([{ key: "room", value: "5호실", by: "김직원" }]);
  await admin.patch(`/halls/${hall.id}`, { room: "7호실" });
  expect((await read(admin)).replaced).toEqual([]);
});
