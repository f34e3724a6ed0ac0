import { addDays, formatPhone, seoulDay } from "@memorial/domain";
import { expect, newPhone, screenshot, test } from "./support";
import { button, inspect } from "./support/looking";

const title = (page, name) => page.getByRole("heading", { name, level: 1 });

test("Acceptance 1: Create a hall", async ({ server, openApp }) => {
  const phone = newPhone();
  const page = await openApp(await server.newAdmin());
  await expect(page.getByText("아직 추모관이 없습니다")).toBeVisible();
  await inspect(page, "halls-empty");

  await button(page, "새 추모관").click();
  await button(page, "저장").click();
  await expect(page.getByText("휴대전화 번호를 입력해 주세요.")).toBeVisible();
  await page.getByLabel("고인 성함").fill("김순자");
  await page.getByLabel("빈소", { exact: true }).fill("매화실");
  await page.getByLabel("대표 상주 휴대전화 번호").fill(`+82 ${phone.slice(1)}`);
  await inspect(page, "hall-new");
  await button(page, "저장").click();
  await expect(page.getByText(formatPhone(phone))).toBeVisible();
  await inspect(page, "hall-new-review");
  expect(server.outbox(phone)).toEqual([]);
  await button(page, "만들고 초대").click();

  await expect(page.getByTestId("hall-card")).toHaveText(/故 김순자.*진행 중.*매화실/);
  await expect.poll(() => server.outbox(phone)[0]?.text).toMatch(/늘푸른장례식장.*故 김순자[^]*\/app\//);
});

test("Acceptance 11: Family access", async ({ funeral, openApp }) => {
  const page = await openApp(funeral.family);
  const home = new RegExp(`/hall/${funeral.hall.id}$`);
  await expect(page.getByTestId("tile-notice")).toBeVisible();
  await expect(page.getByText("매출")).toHaveCount(0);
  await expect(page.getByTestId("tile-monitor")).toHaveCount(0);

  const hall = `/hall/${funeral.hall.id}`;
  for (const path of ["/sales", "/halls", "/halls/new", "/staff", `${hall}/monitor`, `${hall}/details`]) {
    await page.goto(`/app${path}`);
    await expect(page).toHaveURL(home);
    await expect(page.getByTestId("tile-notice")).toBeVisible();
  }
  const today = seoulDay(new Date());
  expect((await funeral.family.get(`/sales?from=${today}&to=${today}`)).status).toBe(403);
});

test("the list searches and filters, and the form warns of a room that is taken", async ({ server, openApp }) => {
  const admin = await server.newAdmin();
  const past = { startDate: addDays(seoulDay(new Date()), -40), endDate: addDays(seoulDay(new Date()), -38) };
  for (const [deceasedName, room, status, dates] of [
    ["남궁말순 마리아 막달레나", "지하 1층 귀빈실", "archived", past],
    ["박영수", "2호실", "closed", past],
    ["이정희", "국화실", "active", {}],
  ]) {
    const { hall } = await server.newHall({ deceasedName, room, ...dates }, admin);
    await admin.patch(`/halls/${hall.id}`, { status });
  }
  const page = await openApp(admin);
  const cards = page.getByTestId("hall-card").filter({ visible: true });
  await expect(cards).toHaveCount(3);
  await inspect(page, "halls");
  await page.getByRole("tab", { name: "종료" }).click();
  await expect(cards).toHaveText([/박영수/]);
  await page.getByRole("searchbox").fill("정희");
  await expect(page.getByText("찾는 추모관이 없습니다")).toBeVisible();
  await page.getByRole("tab", { name: "전체" }).click();
  await expect(cards).toHaveText([/이정희/]);

  await button(page, "새 추모관").click();
  await page.getByLabel("빈소", { exact: true }).fill("국화 실");
  await expect(page.getByRole("status").filter({ hasText: "같은 빈소" })).toContainText("故 이정희");
  await button(page, "뒤로").click();
  await button(page, "버리기").click();
  await expect(page.getByRole("searchbox")).toBeVisible();
});

test("Hall Home follows the hall live, through to its archiving", async ({ funeral, openApp, otherDevice }) => {
  const { hall, admin, family } = funeral;
  const page = await openApp(family);
  await expect(button(page, "부고 작성하기")).toBeVisible();
  await inspect(page, "hall-home");
  await admin.post(`/halls/${hall.id}/condolences`, { name: "최민호" });
  await expect(page.getByTestId("tile-condolences")).toContainText("1건");

  const office = await otherDevice(admin);
  await office.goto(`/app/hall/${hall.id}`);
  await expect(office.getByTestId("tile-monitor")).toBeVisible();
  await button(office, "장례 정보와 상태").click();
  await office.getByLabel("빈소", { exact: true }).fill("3호실");
  await inspect(office, "hall-details");
  await button(office, "저장").click();
  await expect(page.getByText("3호실", { exact: true })).toBeVisible();
  await expect(button(office, "저장")).toHaveCount(0);
  await office.getByRole("radio", { name: /^보관/ }).click();
  await button(office, "보관하기").click();
  await expect(office.getByLabel("빈소", { exact: true })).not.toBeEditable();

  await expect(page.getByText("보관된 추모관입니다.")).toBeVisible();
  await expect(button(page, "기록 내려받기")).toBeVisible();
  await button(page, "활동 기록").click();
  await expect(page.getByRole("listitem").first()).toContainText(/추모관을 보관했습니다.*김직원/);
  await inspect(page, "hall-history");
});

test("the chief mourner invites a relative, whose removal shuts their open screen", async ({
  server,
  funeral,
  openApp,
  otherDevice,
}) => {
  const phone = newPhone();
  const page = await openApp(funeral.family, `/hall/${funeral.hall.id}/members`);
  await button(page, "내 이름 넣기").click();
  await page.getByRole("textbox", { name: "이름" }).fill("홍상주");
  await button(page, "저장").click();
  await expect(page.getByText("홍상주 (나)")).toBeVisible();
  await button(page, "가족 초대").click();
  await page.getByLabel("휴대전화 번호").fill(phone);
  await page.getByLabel("이름").fill("홍서연");
  await inspect(page, "members-invite");
  await button(page, "다음").click();
  await button(page, "초대 문자 보내기").click();
  await expect(button(page, /홍서연/)).toContainText("접속 전");
  await inspect(page, "members");

  const theirs = await otherDevice(await server.signedIn(phone));
  await theirs.goto("/app/");
  await expect(theirs.getByTestId("tile-notice")).toBeVisible();
  await expect(button(page, /홍서연/)).not.toContainText("접속 전");

  await button(page, /홍서연/).click();
  await button(page, "접근 해제").click();
  await page.getByRole("dialog").filter({ hasText: "해제할까요" }).getByRole("button", { name: "접근 해제" }).click();
  await expect(theirs.getByText("이 추모관을 열 수 없습니다")).toBeVisible();
  await button(theirs, "처음으로").click();
  await expect(theirs.getByText("초대받은 추모관이 없습니다")).toBeVisible();
});

test("the admin puts a mistyped number right, then hands the hall over", async ({ server, funeral, openApp }) => {
  const { hall, admin, family } = funeral;
  const colleague = await server.newAdmin("정야간");
  const phone = newPhone();
  const page = await openApp(admin, `/hall/${hall.id}/members`);
  await button(page, new RegExp(formatPhone(family.phone))).click();
  await inspect(page, "member");
  await button(page, "대표 상주 번호 바꾸기").click();
  await page.getByLabel("새 휴대전화 번호").fill(phone);
  await button(page, "다음").click();
  await button(page, "초대 문자 보내기").click();
  await expect(button(page, new RegExp(formatPhone(phone)))).toContainText("대표 상주");
  expect((await family.get(`/halls/${hall.id}`)).status).toBe(404);
  await screenshot(page, "members-admin");

  await button(page, "담당 넘기기").click();
  await page.getByRole("radio", { name: /정야간/ }).click();
  await inspect(page, "hand-over");
  await button(page, "넘기기").click();
  await expect(page.getByText("아직 추모관이 없습니다")).toBeVisible();
  expect((await colleague.get(`/halls/${hall.id}`)).body.standing).toBe("admin");
});

test("a family with two halls chooses one, in English on a small phone", async ({ server, funeral, otherDevice }) => {
  await server.newHall({ deceasedName: "김순자", chiefMournerPhone: funeral.family.phone }, funeral.admin);
  const family = await server.signedIn(funeral.family.phone);
  const page = await otherDevice(family, { locale: "en-US", viewport: { width: 360, height: 1180 } });
  await page.goto("/app/");
  await expect(page.getByTestId("hall-card")).toHaveCount(2);
  await inspect(page, "choose-en");
  await button(page, /김순자/).click();
  await expect(page.getByTestId("tile-thanks")).toContainText("Thanks & Gifts");
  await inspect(page, "hall-home-en");
  await button(page, "Back").click();
  await expect(title(page, "Choose a hall")).toBeVisible();
});
