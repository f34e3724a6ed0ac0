import { ADDRESS, batchFor, giftsOn, numbers } from "../server/test/thanks/gifts";
import { expect, expectAccessible, newPhone, screenshot, test } from "./support";

const button = (scope, name) => scope.getByRole("button", { name, exact: typeof name === "string" });
const confirmButton = (page) => button(page, "확인하고 보내기");

async function paste(page, list) {
  await button(page, "명단 붙여넣기").click();
  await page.getByRole("textbox", { name: "명단" }).fill(list);
  await button(page, "추가").click();
}

async function look(page, name, options?) {
  await expectAccessible(page);
  await screenshot(page, name, options);
}

test("Acceptance 8: Gift batch limit", async ({ funeral: { hall, family }, openApp }) => {
  const page = await openApp(family, `/hall/${hall.id}/thanks`);
  await paste(
    page,
    numbers(101)
      .map((one) => one.phone)
      .join("\n"),
  );
  await page.getByRole("radio", { name: /녹차 세트/ }).click();
  await expect(page.getByText("한 번에 100명까지 보낼 수 있습니다. 지금은 101명입니다.")).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();
  await screenshot(page, "thanks-over-limit");

  await button(page, "100명 먼저, 나머지 1명은 다음에").click();
  await confirmButton(page).click();
  await expect(page.getByRole("dialog")).toContainText(/2,200,000원.*장례비 청구서/);
  await button(page, "보내기").click();
  await expect(page.getByRole("radio", { name: "주소 대기 100" })).toBeVisible();

  const { items } = (await family.get(`/halls/${hall.id}/orders?limit=300`)).body;
  expect(items).toHaveLength(100);
  expect(items.reduce((sum, order) => sum + order.price, 0)).toBe(2_200_000);
  await button(page, "뒤로").click();
  await expect(page.getByTestId("recipient")).toHaveCount(1);
});

test("Acceptance 9: Delivery tracking", async ({ server, funeral, openApp }) => {
  const order = await giftsOn(server).orderToShip(funeral, "김영희");
  const page = await openApp(funeral.family, `/hall/${funeral.hall.id}/deliveries`);
  await expect(page.getByTestId("order")).toContainText("주문 완료");
  await order.report("shipped", { carrier: "우체국택배", trackingNumber: "6000123456789" });
  await expect(page.getByTestId("order")).toContainText("배송 중");

  await order.report("delivered");
  await expect(page.getByText("답례품이 배송되었습니다.")).toBeVisible();
  await expect(page.getByTestId("order")).toContainText("배송 완료");

  await page.getByTestId("order").click();
  await expect(page.getByRole("listitem")).toHaveText([/주소 대기/, /주문 완료/, /배송 중/, /배송 완료/]);
  await expect(button(page, "주문 취소")).toHaveCount(0);
  await look(page, "tracker-delivered");
});

test("guests are thanked from their records, each in the right words", async ({ server, funeral, openApp }) => {
  const { hall, family, admin } = funeral;
  const [visitor, writer, missing] = [newPhone(), newPhone(), newPhone()];
  const mourners = [
    { name: "홍철수", relation: "아들" },
    { name: "홍영미", relation: "딸" },
  ];
  await family.patch(`/halls/${hall.id}/notice`, { changes: { mourners, faith: "catholic" } });
  const { publicSlug } = (await family.post(`/halls/${hall.id}/notice/publish`)).body;
  await family.post(`/halls/${hall.id}/notice/sends`, { recipients: [{ name: "이순자 이모", phone: missing }] });
  await admin.post(`/halls/${hall.id}/condolences`, { name: "김영희", phone: visitor });
  await admin.post(`/halls/${hall.id}/condolences`, { name: "이순자" });
  await server.nobody.post(`/n/${publicSlug}/condolences`, {
    kind: "remote",
    name: "박민수",
    phone: writer,
    consent: true,
  });

  const page = await openApp(family, `/hall/${hall.id}/thanks`);
  await expect(confirmButton(page)).toBeDisabled();
  await look(page, "thanks-empty");
  await button(page, "아직 인사드리지 않은 3명 넣기").click();
  await expect(page.getByTestId("recipient").filter({ hasText: "박민수" })).toContainText("조문객이 적은 번호");
  await look(page, "thanks-recipients");
  await button(page, /이순자.*번호 넣기/).click();
  await button(page, /이순자 이모/).click();
  await look(page, "thanks-number");
  await button(page, "저장").click();
  await expect(page.getByTestId("recipient")).toHaveCount(3);

  await expect(page.getByRole("radio", { name: "백합" })).toBeChecked();
  await page.getByRole("radio", { name: "매화" }).click();
  await screenshot(page, "thanks-templates");
  await page.getByRole("tab", { name: "마음 전하신 분 1" }).click();
  await page.getByRole("textbox", { name: /마음 전하신 분께/ }).fill("멀리서 보내 주신 기도에 감사드립니다.");
  await page.getByRole("tab", { name: "빈소에 오신 분 2" }).click();
  await button(page, "홍영미").click();
  await screenshot(page, "thanks-greeting");
  await page.getByRole("radio", { name: /벌꿀/ }).click();
  await screenshot(page, "thanks-gifts");

  await button(page, "미리보기").click();
  await expect(page.getByTestId("card-preview")).toContainText(/김영희 님께.*하느님.*홍영미 올림/s);
  await look(page, "thanks-preview-card");
  await page.getByRole("tab", { name: "문자" }).click();
  const previewed = await page.getByTestId("text-preview").textContent();
  await screenshot(page, "thanks-preview-text");
  await button(page, "닫기").click();

  await confirmButton(page).click();
  await expect(page.getByRole("dialog")).toContainText("1명은 조문객이 직접 적은 번호입니다");
  await look(page, "thanks-confirm");
  await button(page, "보내기").click();
  await expect(page.getByTestId("order")).toHaveCount(3);

  const { textTo } = giftsOn(server);
  expect((await textTo(visitor)).text.replace(/\/g\/\w+/, `/g/${"x".repeat(22)}`)).toBe(previewed);
  expect((await textTo(writer)).text).toContain("박민수 님께\n\n멀리서 보내 주신 기도에");
  await button(page, "뒤로").click();
  await paste(page, visitor);
  await expect(page.getByTestId("recipient")).toContainText(/김영희.*답례품 보냄/);
  await screenshot(page, "thanks-again");

  await button(page, "김영희 성함과 인사말 고치기").click();
  await page.getByRole("textbox", { name: /감사장에 적을 성함/ }).fill("김 선생님");
  await page.getByRole("radio", { name: "마음 전하신 분" }).click();
  await button(page, "저장").click();
  await button(page, "미리보기").click();
  await expect(page.getByTestId("card-preview")).toContainText("김 선생님께멀리서");
});

test("a changed price is asked about again, and a lost reply sends nothing twice", async ({ funeral, openApp }) => {
  const { hall, family, admin } = funeral;
  const gift = (await admin.post("/gift-items", { name: "곶감 상자", price: 10_000 })).body;
  const page = await openApp(family, `/hall/${hall.id}/thanks`);
  await paste(page, `${newPhone()}, ${newPhone()}`);
  await page.getByRole("radio", { name: /곶감 상자/ }).click();
  await confirmButton(page).click();
  await admin.patch(`/gift-items/${gift.id}`, { price: 12_000 });
  await button(page, "보내기").click();
  await expect(page.getByRole("alert")).toContainText("24,000원으로 바뀌었습니다");
  await expect(page.getByRole("dialog").getByText("12,000원")).toBeVisible();

  await page.route("**/gift-batches", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "보내기").click();
  await expect(button(page, "다시 시도")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("idempotencyKey");
  await page.reload();
  await confirmButton(page).click();
  await button(page, "보내기").click();
  await expect(page.getByTestId("order")).toHaveCount(2);
  expect((await family.get(`/halls/${hall.id}/orders`)).body.items).toHaveLength(2);
  await admin.patch(`/gift-items/${gift.id}`, { active: false });
});

test("the recipient and the vendor carry a gift to its door on their own pages", async ({ server, funeral, page }) => {
  const order = await giftsOn(server).newOrder(funeral, "김영희");
  await page.goto(order.path);
  await look(page, "card-page", { fullPage: true });
  await page.getByLabel("받으실 분 성함").fill("김받음");
  await page.getByLabel("우편번호").fill(ADDRESS.postalCode);
  await page.getByLabel(/^주소/).fill(ADDRESS.address);
  await page.getByRole("checkbox").check();
  await button(page, "이 주소로 받기").click();
  await expect(page.getByText("주소를 잘 받았습니다.")).toBeInViewport();

  await page.setViewportSize({ width: 1100, height: 700 });
  await page.goto("/vendor");
  await page.getByLabel("업체 키").fill(server.vendor.token);
  await button(page, "주문 보기").click();
  const download = page.waitForEvent("download");
  await button(page, "보낼 주문 엑셀로 받기").click();
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  await page.getByLabel("김받음 님의 운송장 번호").pressSequentially("6000123\n");
  await page.getByLabel("택배사").fill("우체국택배");
  await look(page, "vendor-page");
  await button(page, "발송했음").click();
  await button(page, "배송 중").click();
  await page.getByRole("checkbox", { name: /김받음/ }).check();
  page.once("dialog", (question) => question.accept());
  await button(page, "배송 완료").click();
  await expect(page.getByRole("status")).toContainText("1건을 ‘배송 완료’");
  expect(new URL(page.url()).search).toBe("");

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(order.path);
  await expect(page.locator("#gift")).toContainText(/답례품이 도착했습니다.*우체국택배 운송장 번호 6000123/);
  await look(page, "card-page-delivered", { fullPage: true });
});

test("the tracker filters, reminds, cancels and resends, and polls when it has no stream", async ({
  server,
  funeral,
  openApp,
  page,
}) => {
  const { hall, family } = funeral;
  const { newOrder, orderToShip, textTo } = giftsOn(server);
  const [waiting, ready] = [await newOrder(funeral, "김영희"), await orderToShip(funeral, "박민수")];
  const [unreached] = numbers(1);
  await family.post(`/halls/${hall.id}/gift-batches`, batchFor([unreached], { itemId: null }));
  await textTo(unreached.phone);
  const text = server.db.updateTable("outgoingMessages").where("recipient", "=", unreached.phone);
  await text.set({ status: "failed", failure: "undelivered" }).execute();

  await page.route("**/events", (route) => route.abort());
  await openApp(family, `/hall/${hall.id}/deliveries`);
  await expect(page.getByTestId("order")).toHaveCount(2);
  await look(page, "tracker");
  await ready.report("shipped");
  await page.getByRole("radio", { name: "배송 중 1" }).click();
  await expect(page.getByTestId("order")).toHaveText([/박민수/]);

  await button(page, "확인하기").click();
  await expect(page.getByTestId("card")).toContainText("전달되지 않았습니다");
  await screenshot(page, "tracker-failed-text");
  await button(page, "다시 보내기").click();
  await textTo(unreached.phone, 1);

  await page.getByRole("radio", { name: /모든 답례품/ }).click();
  await page.getByLabel("이름이나 번호로 찾기").fill("영희");
  await expect(page.getByTestId("order")).toHaveText([/김영희/]);
  await page.getByTestId("order").click();
  await look(page, "tracker-order");
  await button(page, "주소 안내 문자 보내기").click();
  await textTo(waiting.phone, 1);
  await button(page, "주문 취소").click();
  await button(page, "주문 취소하기").click();
  await expect(page.getByTestId("order-sheet")).toContainText("청구되지 않음");
});

test("an admin adds, edits and retires a gift; a family can't open the catalogue", async ({
  funeral,
  openApp,
  otherDevice,
}) => {
  const page = await openApp(funeral.admin, "/catalogue");
  await button(page, "답례품 추가").click();
  await page.getByRole("textbox", { name: "이름" }).fill("유자청");
  await page.getByRole("textbox", { name: /가격/ }).fill("18,000");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "사진 고르기").click();
  await (await chooser).setFiles("assets/pictures/gift-honey.jpg");
  await look(page, "catalogue-form");
  await button(page, "저장").click();
  await button(page, /유자청 18,000원/).click();
  const offered = async () =>
    (await funeral.family.get("/gift-items")).body.items.find((item) => item.name === "유자청");
  expect((await offered()).imageUrl).toContain("/files/");
  await page.getByRole("switch").click();
  await button(page, "저장").click();
  // The catalogue is shared by all halls, so other retired gifts may be listed too.
  await expect(page.getByRole("main")).toContainText(/판매 종료.*유자청/);
  expect(await offered()).toBeUndefined();
  await look(page, "catalogue");

  const phone = await otherDevice(funeral.family);
  await phone.goto(page.url());
  await expect(phone).toHaveURL(/\/hall\//);
});
