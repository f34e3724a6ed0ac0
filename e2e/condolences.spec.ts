import JSZip from "jszip";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { addSampleRecords } from "../server/test/condolences/samples";
import { expect, expectAccessible, screenshot, test } from "./support";

const cards = (page) => page.getByTestId("condolence");
const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const recordsOf = async ({ hall, admin }, query = "") =>
  (await admin.get(`/halls/${hall.id}/condolences?${query}`)).body.items;

/** Publishes the notice, and returns a function that posts to it as a guest. */
async function guestBookOf(server, { hall, family }) {
  await family.patch(`/halls/${hall.id}/notice`, { changes: { mourners: [{ name: "홍상주", relation: "아들" }] } });
  const { publicSlug } = (await family.post(`/halls/${hall.id}/notice/publish`)).body;
  return async (post) => {
    const { status } = await server.nobody.post(`/n/${publicSlug}/condolences`, { kind: "message", ...post });
    expect(status).toBeLessThan(300);
  };
}

test("Acceptance 7: In-person visits", async ({ funeral, openApp }) => {
  const page = await openApp(funeral.admin, `/hall/${funeral.hall.id}/condolences`);
  await expect(page.getByText("아직 추모 글이 없습니다")).toBeVisible();
  await screenshot(page, "condolences-empty");
  await button(page, "조문객 기록").click();
  await field(page, "이름").fill("김철수");
  await field(page, "휴대전화").fill("010-1234");
  await field(page, "관계").fill("고교 동창");
  await field(page, "메모").fill("화환 보내심");
  await button(page, "저장하고 다음 분").click();
  await expect(page.getByText(/자릿수가 모자랍니다/)).toBeVisible();
  await field(page, "휴대전화").fill("010-1234-5678");
  await button(page, "저장하고 다음 분").dblclick();
  await expect(page.getByText("김철수 님을 기록했습니다.")).toBeVisible();
  await screenshot(page, "condolences-add");
  await expectAccessible(page);

  // The next person in the queue, by keyboard alone.
  await expect(field(page, "이름")).toBeFocused();
  for (const typed of ["박영희", "", "이웃", ""]) {
    await page.keyboard.insertText(typed);
    await page.keyboard.press("Enter");
  }
  await expect(page.getByText("박영희 님을 기록했습니다.")).toBeVisible();
  await expect(field(page, "이름")).toBeFocused();
  await button(page, "닫기").click();

  await expect(page.getByRole("tab", { name: "조문 기록 2" })).toHaveAttribute("aria-selected", "true");
  await expect(cards(page).filter({ hasText: "방문 조문" })).toHaveCount(2);
  await expect
    .poll(() => recordsOf(funeral))
    .toMatchObject([
      { kind: "inperson", name: "박영희", phone: null, relation: "이웃" },
      { kind: "inperson", name: "김철수", phone: "01012345678", relation: "고교 동창", body: "화환 보내심" },
    ]);
  await screenshot(page, "condolences-visits");

  await button(page, "김철수 님 기록 열기").click();
  await button(page, "기록 고치기").click();
  await field(page, "관계").fill("대학 동창");
  await button(page, "저장").click();
  await expect.poll(() => recordsOf(funeral, "q=대학")).toMatchObject([{ name: "김철수", phone: "01012345678" }]);
});

test("a guest's message arrives live, is hidden and shown, and leads to thanks", async ({
  server,
  funeral,
  openApp,
}) => {
  const post = await guestBookOf(server, funeral);
  await post({ name: "이민정", relation: "직장 동료", body: "가족분들께만 전합니다. 힘내세요.", familyOnly: true });
  const page = await openApp(funeral.family, `/hall/${funeral.hall.id}/condolences`);
  await expect(page.getByText("새 추모 글 1건")).toBeVisible();
  await expect
    .poll(async () => (await funeral.family.get(`/halls/${funeral.hall.id}/condolences/summary`)).body.message.unseen)
    .toBe(0);
  await page.getByRole("tab", { name: "홈" }).click();
  await page.getByRole("tab", { name: "조문", exact: true }).click();
  await expect(page.getByText("새 추모 글 1건")).toBeHidden();

  const body = "늘 따뜻하게 맞아 주시던 모습이 눈에 선합니다.\n편히 쉬세요 🙏";
  await post({ name: "김철수", relation: "고교 동창", body, phone: "010-1234-5678", consent: true });
  const card = cards(page).filter({ hasText: "김철수" });
  await expect(card).toContainText("새 소식");
  await screenshot(page, "condolences-messages");
  await expectAccessible(page);

  await button(page, "김철수 님 기록 열기").click();
  await screenshot(page, "condolences-record");
  await expectAccessible(page);
  await button(page, "글 숨기기").click();
  await expect(card).toContainText("숨김");
  await expect.poll(() => recordsOf(funeral, "q=김철수")).toMatchObject([{ hidden: true }]);
  await button(page, "되돌리기").click();
  await expect.poll(() => recordsOf(funeral, "q=김철수")).toMatchObject([{ hidden: false }]);

  await card.getByRole("checkbox").click();
  await screenshot(page, "condolences-selected");
  await button(page, "답례 보내기").click();
  await expect(page).toHaveURL(/\/thanks/);
  await expect(page.getByText("김철수").filter({ visible: true }).first()).toBeVisible();
});

test("a pasted guest book is previewed, then recorded without its duplicate", async ({ funeral, openApp }) => {
  await funeral.admin.post(`/halls/${funeral.hall.id}/condolences`, { name: "김철수", phone: "01012345678" });
  const page = await openApp(funeral.admin, `/hall/${funeral.hall.id}/condolences`);
  await page.getByRole("tab", { name: /조문 기록/ }).click();
  await button(page, "명단 붙여넣기").click();
  const rows = [
    "조문객 명단",
    "",
    "관계\t성명\t연락처",
    "친구\t김철수\t1012345678",
    "\t\t",
    "이웃\t박영희\t1099998888",
  ];
  await field(page, "조문객 명단").fill([...rows, "거래처\t최민호\t02-123-4567", "조카\t\t1055556666"].join("\n"));
  await expect(page.getByText(/이미 기록된 분일 수 있습니다/)).toBeVisible();
  await screenshot(page, "condolences-paste");
  await expectAccessible(page);
  await page.getByText("이름 없음").scrollIntoViewIfNeeded();
  await screenshot(page, "condolences-paste-rows");
  await button(page, "2명 기록하기").click();
  await expect(cards(page)).toHaveCount(3);
  expect(await recordsOf(funeral)).toMatchObject([
    { name: "최민호", body: "02-123-4567" },
    { name: "박영희", phone: "01099998888", relation: "이웃" },
    { name: "김철수" },
  ]);
});

test("offline, records are read and searched, and a visit and a hiding wait", async ({ server, funeral, openApp }) => {
  const [first] = await addSampleRecords(server.db, funeral.hall.id, { messages: 4, visits: 1 });
  const page = await openApp(funeral.admin, `/hall/${funeral.hall.id}/condolences`);
  await expect(cards(page)).toHaveCount(4);
  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill(first.name.normalize("NFD"));
  await expect(cards(page)).toHaveCount(1);
  await button(page, `${first.name} 님 기록 열기`).click();
  await button(page, "글 숨기기").click();
  await expect(cards(page)).toContainText("저장 대기");

  await button(page, "조문객 기록").click();
  await field(page, "이름").fill("늦은손님");
  await button(page, "저장하고 다음 분").click();
  await expect(field(page, "이름")).toHaveValue("");
  await button(page, "닫기").click();
  await expect(cards(page).filter({ hasText: "늦은손님" })).toContainText("저장 대기");
  await screenshot(page, "condolences-offline");
  expect(await recordsOf(funeral)).toHaveLength(5);

  await page.context().setOffline(false);
  await expect(page.getByText("저장 대기")).toHaveCount(0);
  await expect(cards(page).filter({ hasText: "늦은손님" })).toHaveCount(1);
  expect(await recordsOf(funeral)).toHaveLength(6);
  expect(await recordsOf(funeral, `q=${first.phone}`)).toMatchObject([{ hidden: true }]);
});

test("10,000 records page, search and select as a whole", async ({ server, funeral, otherDevice }) => {
  const [oldest] = await addSampleRecords(server.db, funeral.hall.id, { messages: 10_000 });
  const page = await otherDevice(funeral.family, { locale: "en-US", viewport: { width: 360, height: 740 } });
  await page.goto(`${server.url}/app/hall/${funeral.hall.id}/condolences`);
  await button(page, "Select all").click();
  await expect(page.getByText("10000 selected")).toBeVisible();
  await screenshot(page, "condolences-english");
  expect(await cards(page).count()).toBeLessThan(40);
  await button(page, "Clear selection").click();

  await page.getByRole("searchbox").fill(oldest.phone);
  await expect(cards(page).filter({ visible: true })).toHaveText([new RegExp(oldest.name)]);
  await button(page, "Clear").click();
  await expect(cards(page).nth(2)).toBeVisible();
  const nextPage = page.waitForResponse(/cursor=/);
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    expect(await Promise.race([nextPage, page.waitForTimeout(300)])).toBeTruthy();
  }).toPass();
});

test("an archived hall is read-only, erases a number, and gives a keepsake that opens from disk", async ({
  server,
  funeral,
  openApp,
}, testInfo) => {
  const post = await guestBookOf(server, funeral);
  const body = "<img src=x onerror=alert(1)> 편히 쉬세요.";
  await post({ name: "김철수", body, phone: "01012345678", consent: true });
  await funeral.admin.patch(`/halls/${funeral.hall.id}`, { status: "archived" });
  const page = await openApp(funeral.admin, `/hall/${funeral.hall.id}/condolences`);
  await expect(cards(page)).toContainText(body);
  await expect(cards(page).getByRole("checkbox")).toHaveCount(0);
  await expect(button(page, "조문객 기록")).toHaveCount(0);
  await screenshot(page, "condolences-archived");

  await button(page, "김철수 님 기록 열기").click();
  await expect(button(page, "글 숨기기")).toHaveCount(0);
  await button(page, "연락처 지우기").click();
  await page.getByRole("button", { name: "연락처 지우기", exact: true }).click();
  await expect.poll(() => recordsOf(funeral)).toMatchObject([{ phone: null, body }]);

  await button(page, "기록 간직하기").first().click();
  await expect(button(page, "추모록 받기 (PDF)")).toBeVisible();
  await screenshot(page, "condolences-keepsake");
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "전체 기록 받기 (ZIP)").click()]);
  const zip = await JSZip.loadAsync(await readFile(await download.path()));
  await mkdir(testInfo.outputDir, { recursive: true });
  await writeFile(testInfo.outputPath("index.html"), await zip.file("index.html").async("string"));

  await page.goto(pathToFileURL(testInfo.outputPath("index.html")).href);
  await expect(page.getByRole("article")).toContainText(body);
  await screenshot(page, "condolences-archive-page", { fullPage: true });
});
