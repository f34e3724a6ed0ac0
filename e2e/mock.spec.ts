import { test as base, expect } from "@playwright/test";
import { PHONES } from "../mock/canned";
import { CODE } from "../mock/features/sign-in";
import { startMock } from "../mock/server";
import { createClient } from "../server/test/support/client";
import { plantSession } from "./support/browser";
import { button } from "./support/looking";

const HALL_SCREENS = [
  "",
  "/notice",
  "/video",
  "/condolences",
  "/thanks",
  "/account-history",
  "/activity",
  "/deliveries",
  "/details",
  "/keepsake",
  "/members",
  "/monitor",
  "/paste-visits",
  "/send",
];
const OFFICE_SCREENS = ["/halls", "/halls/new", "/sales", "/settings", "/catalogue", "/staff", "/choose"];

const test = base.extend({
  async mock({}, use) {
    const mock = await startMock({ stepMs: 200 });
    await use({ ...mock, ...createClient(mock.url) });
    await mock.close();
  },
  baseURL: ({ mock }, use) => use(mock.url),
  signIn: ({ mock, context }, use) =>
    use(async (identifier) => {
      const { body: grant } = await mock.post("/auth/verify", { identifier, code: CODE });
      await plantSession(context, mock.url, grant);
      return { ...createClient(mock.url, grant.token), hallId: grant.user.hallIds[0] };
    }),
});

const messageField = (page) => page.getByRole("textbox", { name: "조문객께 드리는 말씀", exact: true });

test("a family signs in to the mock with 000000", async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("휴대전화 번호 또는 이메일").fill(PHONES.family);
  await button(page, "인증번호 받기").click();
  await page.getByRole("textbox", { name: "인증번호" }).fill("000000");
  await expect(page.getByTestId("tile-notice")).toBeVisible();
});

test("every screen loads from the mock", async ({ page, signIn }) => {
  const { hallId } = await signIn(PHONES.admin);
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.message));
  page.on("response", (answer) => answer.status() >= 400 && problems.push(`${answer.status()} ${answer.url()}`));
  for (const path of [...OFFICE_SCREENS, ...HALL_SCREENS.map((screen) => `/hall/${hallId}${screen}`)]) {
    await test.step(path, async () => {
      await page.goto(`/app${path}`);
      await expect(page.getByRole("heading").first()).toBeVisible();
      await expect(page.getByLabel("불러오는 중")).toHaveCount(0);
      await expect(page.getByText(/못했습니다|열 수 없습니다/)).toHaveCount(0);
      await expect(page).toHaveURL(`/app${path}`);
    });
  }
  expect(problems).toEqual([]);
});

test("a 403 shows the server's reason", async ({ page, mock, signIn }) => {
  await signIn(PHONES.admin);
  await mock.post("/mock/faults", { fault: 403, path: "/sales/totals" });
  await page.goto("/app/sales");
  await expect(page.getByText("이 작업을 할 권한이 없습니다.")).toBeVisible();
});

test("a 500 on a read offers a retry", async ({ page, mock, signIn }) => {
  await signIn(PHONES.admin);
  await mock.post("/mock/faults", { fault: 500, path: "/halls" });
  await page.goto("/app/halls");
  await expect(page.getByText("서버에 문제가 생겼습니다.")).toBeVisible();
  await mock.delete("/mock/faults");
  await button(page, "다시 시도").click();
  await expect(page.getByText("홍길동")).toBeVisible();
});

test("a 500 drops no queued edit, even over a restart", async ({ page, mock, signIn }) => {
  const family = await signIn(PHONES.family);
  const stored = async () => (await family.get(`/halls/${family.hallId}/notice`)).body.message;
  await mock.post("/mock/faults", { fault: 500, method: "PATCH" });
  await page.goto(`/app/hall/${family.hallId}/notice`);
  await messageField(page).fill("기다린 글");
  const failedSave = page.waitForResponse((answer) => answer.status() === 500);
  await button(page, "저장하고 부고에 반영").click();
  await failedSave;
  await page.reload();
  await expect(messageField(page)).toHaveValue("기다린 글");
  await expect(page.getByText("저장 대기")).toBeVisible();
  expect(await stored()).toBe("");

  await mock.delete("/mock/faults");
  await expect.poll(stored).toBe("기다린 글");
  await expect(page.getByText("저장 대기")).toBeHidden();
});

test("a silent server shows a spinner, times out and offers a retry", async ({ page, mock, signIn }) => {
  await signIn(PHONES.admin);
  await mock.post("/mock/faults", { fault: "timeout", path: "/sales/totals" });
  await page.goto("/app/sales");
  await expect(page.getByLabel("불러오는 중").first()).toBeVisible();
  await expect(page.getByText("서버가 응답하지 않습니다.")).toBeVisible({ timeout: 40_000 });
  await mock.delete("/mock/faults");
  await button(page, "다시 시도").click();
  await expect(page.getByText("故 연흥부 · 2호실")).toBeVisible();
});
