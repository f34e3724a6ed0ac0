import { formatPhone } from "@memorial/domain";
import { setupLink } from "../server/src/settings";
import { startBuiltServer } from "../server/test/support/built-server";
import { codeSentTo, otherThan } from "../server/test/support/codes";
import { expect, newPhone, test } from "./support";
import { button, inspect } from "./support/looking";

const codeField = (page) => page.getByRole("textbox", { name: "인증번호" });

async function askForCode(page, server, typed, identifier = typed) {
  await page.getByLabel("휴대전화 번호 또는 이메일").fill(typed);
  return codeSentTo(server, identifier, () => button(page, "인증번호 받기").click());
}

test("a family signs in, stays in after a reload, and leaves nothing at sign-out", async ({
  page,
  server,
  funeral,
}) => {
  const { phone } = funeral.family;
  await page.goto("/app/");
  await expect(page.getByText("늘푸른장례식장")).toBeVisible();
  await inspect(page, "sign-in");

  await page.route("**/auth/code", (route) => route.abort(), { times: 1 });
  await page.getByLabel("휴대전화 번호 또는 이메일").fill(formatPhone(phone));
  await button(page, "인증번호 받기").click();
  await expect(page.getByText("서버에 연결하지 못했습니다.")).toBeVisible();
  await expect(page.getByLabel("휴대전화 번호 또는 이메일")).toHaveValue(formatPhone(phone));

  const code = await askForCode(page, server, formatPhone(phone), phone);
  await expect(page.getByText("서버를 실행한 터미널에 표시됩니다")).toBeVisible();
  await inspect(page, "sign-in-code");
  await codeField(page).fill(server.outbox(phone).at(-1).text.replaceAll("\n", " "));
  await expect(page.getByTestId("tile-notice")).toBeVisible();
  await page.reload();
  await button(page, "설정").click();
  await inspect(page, "settings-family");

  const token = await page.evaluate(() => localStorage.getItem("session-token"));
  await button(page, "로그아웃").click();
  await page.getByRole("dialog").getByRole("button", { name: "로그아웃" }).click();
  await expect(button(page, "인증번호 받기")).toBeVisible();
  await expect(page.getByText("로그인이 만료되었습니다")).toHaveCount(0);
  // The push token names the device, not the person.
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(["push-token"]);
  await expect
    .poll(async () => (await server.nobody.get("/me", { authorization: `Bearer ${token}` })).status)
    .toBe(401);
  expect((await server.nobody.post("/auth/verify", { identifier: phone, code })).status).toBe(400);
});

test("five wrong codes lock sign-in, until the hall's admin lifts the lock", async ({
  page,
  server,
  funeral,
  otherDevice,
}) => {
  const { phone } = funeral.family;
  await page.goto("/app/sign-in");
  const code = await askForCode(page, server, phone);
  for (const left of [4, 3, 2, 1]) {
    await codeField(page).fill(otherThan(code));
    await expect(page.getByText(`${left}번 더 입력할 수 있습니다`)).toBeVisible();
  }
  await codeField(page).fill(otherThan(code));
  await expect(page.getByText("15분 뒤에 다시 시도해 주세요")).toBeVisible();
  await inspect(page, "sign-in-locked");

  const office = await otherDevice(funeral.admin);
  await office.goto(`/app/hall/${funeral.hall.id}/members`);
  await button(office, /로그인 잠김/).click();
  await button(office, "로그인 잠금 풀기").click();
  await expect(office.getByText("로그인 잠김")).toHaveCount(0);
  await codeField(page).fill(code);
  await expect(page.getByTestId("tile-notice")).toBeVisible();
});

test("an added e-mail address signs in on another device, which can be signed out from here", async ({
  server,
  funeral,
  openApp,
  otherDevice,
}) => {
  const email = `${funeral.family.phone}@abroad.example`;
  const page = await openApp(funeral.family, "/settings");
  await button(page, /^이메일/).click();
  await page.getByLabel("이메일 주소").fill(email);
  const proof = await codeSentTo(server, email, () => button(page, "인증번호 받기").click());
  await codeField(page).fill(proof);
  await expect(button(page, `이메일 ${email}`)).toBeVisible();

  const abroad = await otherDevice();
  await abroad.goto("/app/");
  await codeField(abroad).fill(await askForCode(abroad, server, email.toUpperCase(), email));
  await expect(abroad.getByTestId("tile-notice")).toBeVisible();

  await button(page, "로그인한 기기").click();
  await expect(page.getByText("이 기기")).toBeVisible();
  await inspect(page, "sessions");
  await button(page, "다른 기기 모두 로그아웃").click();
  await expect(abroad.getByText("로그인이 만료되었습니다")).toBeVisible();
});

test("the set-up link signs the first admin in, who manages the staff", async ({ page }) => {
  const fresh = await startBuiltServer();
  try {
    const link = await setupLink(fresh.services);
    await page.goto(`${fresh.url}/app/setup${new URL(link).search}`);
    await page.getByLabel("장례식장 이름").fill("한마음장례식장");
    await page.getByLabel("주소").fill("서울특별시 가상구 예시로 1");
    await page.getByLabel("대표 전화").fill("020000000");
    await page.getByLabel("관리자 이름").fill("오실장");
    await page.getByLabel("관리자 휴대전화 번호").fill(newPhone());
    await inspect(page, "setup");
    await button(page, "시작하기").click();
    await expect(page.getByText("아직 추모관이 없습니다")).toBeVisible();

    await page.getByRole("tab", { name: "설정" }).click();
    await expect(page.getByText("한마음장례식장 · 02-000-0000")).toBeVisible();
    await inspect(page, "settings-admin");
    const phone = newPhone();
    await button(page, "직원").click();
    await button(page, "직원 추가").click();
    await page.getByRole("textbox", { name: "휴대전화 번호" }).fill(phone);
    await page.getByRole("textbox", { name: "이름" }).fill("정야간");
    await button(page, "다음").click();
    await button(page, "초대 문자 보내기").click();
    await expect(button(page, /정야간/)).toBeVisible();
    await fresh.newHall({}, await fresh.signedIn(phone));
    await inspect(page, "staff");

    await button(page, /정야간/).click();
    await button(page, "사용 중지").click();
    await page.getByRole("dialog").filter({ hasText: "중지할까요" }).getByRole("button", { name: "사용 중지" }).click();
    await page.getByRole("radio", { name: /오실장/ }).click();
    await inspect(page, "staff-reassign");
    await button(page, "추모관 넘기기").click();
    await expect(page.getByText("추모관 1곳을 넘겼습니다.")).toBeVisible();
    await page.goto(`${fresh.url}/app/`);
    await expect(page.getByTestId("hall-card")).toContainText("故 홍길동");
  } finally {
    await fresh.close();
  }
});
