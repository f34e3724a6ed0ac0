import { addDays } from "@memorial/domain";
import { anAccount, MOURNER } from "../server/test/notice/support";
import { expect, expectAccessible, screenshot, test } from "./support";
import { drawPhoto, pickFiles } from "./support/media";

const FIVE_ACCOUNTS = [0, 1, 2, 3, 4].map(anAccount);
const MESSAGE_FIELD = "조문객께 드리는 말씀";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

function noticeOf({ hall, family }) {
  const path = `/halls/${hall.id}/notice`;
  return {
    screen: `/hall/${hall.id}/notice`,
    read: async () => (await family.get(path)).body,
    edit: (changes, person = family) => person.patch(path, { changes }),
    async publish(changes = {}) {
      await family.patch(path, { changes: { mourners: [MOURNER], ...changes } });
      return (await family.post(`${path}/publish`)).body;
    },
  };
}

test("Acceptance 2: Publish a notice", async ({ funeral, openApp, otherDevice }) => {
  const notice = noticeOf(funeral);
  await notice.edit({ mourners: [MOURNER], accounts: FIVE_ACCOUNTS });
  const page = await openApp(funeral.family, notice.screen);
  await expect(page.getByText("작성 중")).toBeVisible();
  await expect(button(page, "계좌 추가")).toBeDisabled();

  await button(page, "게시하기").click();
  await expect(page.getByRole("dialog").getByText(/^0123 4560 123\d$/)).toHaveCount(5);
  await expectAccessible(page);
  await screenshot(page, "notice-publish");
  await button(page, "확인하고 게시").click();
  await expect(page.getByText("게시됨")).toBeVisible();

  const { state, publicUrl } = await notice.read();
  expect(state).toBe("published");
  await expect(page.getByTestId("public-link")).toHaveText(publicUrl);
  await screenshot(page, "notice-published");
  const guest = await otherDevice();
  await guest.goto(publicUrl);
  await expect(guest.getByRole("button", { name: "계좌번호 복사" })).toHaveCount(5);
  await button(page, "부고 보내기").click();
  await expect(page).toHaveURL(/\/send$/);
});

test("Acceptance 10: Offline editing", async ({ funeral, openApp, context, page }) => {
  const notice = noticeOf(funeral);
  await notice.edit({ message: "처음 쓴 글" });
  const stored = page.waitForResponse(/\/halls\/.*\/notice$/);
  await openApp(funeral.family, `/hall/${funeral.hall.id}`);
  await (await stored).finished();

  await context.setOffline(true);
  await page.getByRole("navigation").getByText("부고", { exact: true }).click();
  await expect(field(page, MESSAGE_FIELD)).toHaveValue("처음 쓴 글");
  await field(page, MESSAGE_FIELD).fill("연결 없이 고친 글");
  await expect(page.getByText("저장 대기")).toBeVisible();
  await screenshot(page, "notice-offline");
  expect((await notice.read()).message).toBe("처음 쓴 글");

  await context.setOffline(false);
  await expect.poll(async () => (await notice.read()).message).toBe("연결 없이 고친 글");
  await expect(page.getByText("저장 대기")).toBeHidden();
  await expect(field(page, MESSAGE_FIELD)).toHaveValue("연결 없이 고친 글");
});

test("publishing asks for a first mourner, and then shows them in the form", async ({ funeral, openApp }) => {
  const page = await openApp(funeral.family, noticeOf(funeral).screen);
  await button(page, "게시하기").click();
  await page.getByRole("radio", { name: "딸", exact: true }).click();
  await field(page, "성함").fill("홍첫째");
  await button(page, "저장").click();
  await expect(button(page, /홍첫째/)).toBeInViewport();
  await button(page, "게시하기").click();
  await button(page, "확인하고 게시").click();
  await expect(page.getByTestId("public-link")).toBeInViewport();
});

test("a family fills in an empty notice, and previews the very page", async ({ funeral, openApp }, testInfo) => {
  const notice = noticeOf(funeral);
  const page = await openApp(funeral.family, notice.screen);
  await expect(field(page, "고인 성함")).toHaveValue("홍길동");
  await expectAccessible(page);
  await screenshot(page, "notice-empty");

  await pickFiles(page, "사진 고르기", await drawPhoto(testInfo.outputPath("portrait.jpg"), 2));
  await button(page, "크게").click();
  const photo = page.getByTestId("portrait-frame").locator("img");
  await page.getByTestId("portrait-frame").hover();
  const { x, y, width, height } = await photo.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 60, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await photo.boundingBox()).x).toBeGreaterThan(x + 20);
  await screenshot(page, "notice-crop");
  await button(page, "저장").click();
  await expect(button(page, "사진 바꾸기")).toBeVisible();
  await field(page, "향년").fill("88");
  await page.getByRole("radio", { name: "천주교" }).click();
  await field(page, "세례명").fill("요셉");

  await button(page, "발인").click();
  await page.getByRole("dialog").getByRole("radio").last().click();
  await page.getByLabel("시간", { exact: true }).fill("07:30");
  await screenshot(page, "notice-departure");
  await button(page, "저장").click();

  for (const [relation, name] of [
    ["딸", "홍둘째"],
    ["아들", "홍첫째"],
  ]) {
    await button(page, "상주 추가").click();
    await page.getByRole("radio", { name: relation, exact: true }).click();
    await field(page, "성함").fill(name);
    await screenshot(page, "notice-mourner");
    await button(page, "저장").click();
  }
  await expect(page.getByTestId("mourners")).toContainText(/홍첫째.*홍둘째/);
  await button(page, "순서 바꾸기").click();
  await button(page, "홍둘째 위로").click();
  await screenshot(page, "notice-reorder");

  await button(page, "예시 문구에서 고르기").click();
  await page.getByText("간결한 인사").click();
  const opening = page.context().waitForEvent("page");
  await button(page, "미리보기").click();
  const preview = await opening;
  await expect(preview.getByRole("main")).toContainText(
    /향년 88세.*요셉 님께서 선종.*오전 7시 30분.*홍둘째.*홍첫째.*경황이 없어/,
  );
  await expect(preview.getByRole("img", { name: "영정" })).toHaveJSProperty("naturalWidth", 720);
  expect((await notice.read()).state).toBe("draft");
});

test("an account is saved only once it is confirmed, and its history shows", async ({ funeral, openApp }) => {
  const notice = noticeOf(funeral);
  const page = await openApp(funeral.family, notice.screen);
  await button(page, "계좌 추가").click();
  await field(page, "계좌번호").fill("국민 012345-01-234567 홍상주");
  await expect(field(page, "예금주")).toHaveValue("홍상주");
  await screenshot(page, "notice-account");
  await button(page, "은행, 국민은행").click();
  await screenshot(page, "notice-banks");
  await page.getByRole("searchbox").fill("대구");
  await page.getByRole("radio", { name: "iM뱅크" }).click();
  await button(page, "다음").click();
  await expect(page.getByText("0123 4501 2345 67")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "notice-account-confirm");
  expect((await notice.read()).accounts).toEqual([]);

  await button(page, "맞습니다, 저장").click();
  await button(page, "변경 기록").click();
  await expect(page.getByText("iM뱅크 0123 4501 2345 67 홍상주")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "notice-history");
});

test("a published field goes live when it is left, and whoever is overwritten is told", async ({
  funeral,
  openApp,
  server,
}) => {
  const notice = noticeOf(funeral);
  const { publicUrl } = await notice.publish();
  const page = await openApp(funeral.family, notice.screen);
  await field(page, MESSAGE_FIELD).fill("가족이 쓴 글");
  await notice.edit({ restingPlace: "가상추모공원" }, funeral.admin);
  await expect(field(page, "장지")).toHaveValue("가상추모공원");
  await expect(field(page, MESSAGE_FIELD)).toHaveValue("가족이 쓴 글");
  expect((await notice.read()).message).toBe("");
  await screenshot(page, "notice-unsaved");

  await button(page, "저장하고 부고에 반영").click();
  await expect.poll(async () => (await server.nobody.get(publicUrl)).body).toContain("가족이 쓴 글");
  await notice.edit({ message: "직원이 쓴 글" }, funeral.admin);
  await button(page, "내가 쓴 내용 보기").click();
  await expect(page.getByRole("dialog")).toContainText("가족이 쓴 글");
  await screenshot(page, "notice-replaced");
  await button(page, "확인했습니다").click();

  await page.getByRole("button", { name: "부고 내리기" }).click();
  await button(page, "부고 내리기").click();
  await expect(page.getByText("작성 중")).toBeVisible();
  expect((await server.nobody.get(publicUrl)).status).toBe(404);
});

test.describe("the public page", () => {
  async function publishInFull(funeral) {
    const { startDate, endDate } = funeral.hall;
    const relatives = {
      배우자: ["김말순"],
      딸: ["홍은희", "홍은주"],
      며느리: ["이서연"],
      사위: ["박준호", "최민수"],
      손자: ["홍도윤"],
    };
    const others = Object.entries(relatives).flatMap(([relation, names]) => names.map((name) => ({ name, relation })));
    return noticeOf(funeral).publish({
      age: 88,
      birthDate: "1939-03-02",
      deathDate: startDate,
      encoffining: { day: addDays(startDate, 1), time: "14:00" },
      departure: { day: endDate, time: "07:30" },
      restingPlace: "가상승화원, 예시추모공원",
      declinesWreaths: true,
      mourners: [{ ...MOURNER, phone: "01055550001" }, ...others],
      accounts: FIVE_ACCOUNTS,
      message: "경황이 없어 글로 알려드립니다. 너그러이 헤아려 주십시오. ".repeat(29),
    });
  }

  test("copies an account, also where the clipboard is refused, and passes axe", async ({ funeral, page, context }) => {
    const { publicUrl } = await publishInFull(funeral);
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await page.goto(publicUrl);
    await expectAccessible(page);
    const copy = page.getByRole("button", { name: "계좌번호 복사" });
    const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await copy.first().click();
    await expect.poll(clipboard).toBe(FIVE_ACCOUNTS[0].number);

    await page.evaluate(() => void (navigator.clipboard.writeText = () => Promise.reject(new Error("refused"))));
    await copy.last().click();
    await expect.poll(clipboard).toBe(FIVE_ACCOUNTS[4].number);
    await expect(page.getByRole("status")).toContainText("복사했습니다");
  });

  test("prints on one A4 sheet with its QR code", async ({ funeral, openApp, page }, testInfo) => {
    const { publicUrl } = await publishInFull(funeral);
    await openApp(funeral.family, noticeOf(funeral).screen);
    await pickFiles(page, "사진 고르기", await drawPhoto(testInfo.outputPath("portrait.jpg"), 1));
    await button(page, "저장").click();
    await expect(button(page, "사진 바꾸기")).toBeVisible();

    await page.goto(publicUrl);
    await screenshot(page, "notice-page", { fullPage: true });
    await page.emulateMedia({ media: "print" });
    await expect(page.getByRole("img", { name: "QR" })).toBeVisible();
    const pdf = await page.pdf({ preferCSSPageSize: true, path: "test-results/screens/notice-page.pdf" });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  test("takes a message without JavaScript, and keeps a refused one", async ({ funeral, otherDevice }) => {
    const { publicUrl } = await noticeOf(funeral).publish();
    const page = await otherDevice(undefined, { javaScriptEnabled: false });
    await page.goto(publicUrl);
    await page.getByLabel("성함").fill("김조문");
    await page.getByLabel("전하실 말씀").fill("따뜻한 분이셨습니다.");
    await page.getByText("연락처 남기기").click();
    await page.getByRole("textbox", { name: "휴대전화 번호" }).fill("010-5555-0002");
    await button(page, "마음 전하기").click();

    await expect(page.getByRole("alert")).toBeInViewport();
    await page.screenshot({ path: "test-results/screens/notice-page-refused.png" });
    await page.getByLabel("개인정보 수집과 이용에 동의합니다").check();
    await button(page, "마음 전하기").click();
    await expect(page.getByText("글을 남겼습니다")).toBeInViewport();
    await expect(page.getByRole("listitem").filter({ hasText: "따뜻한 분이셨습니다." })).toBeInViewport();
    await page.screenshot({ path: "test-results/screens/notice-page-left.png" });
  });
});
