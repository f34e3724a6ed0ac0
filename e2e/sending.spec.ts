import { formatPhone } from "@memorial/domain";
import { concludeMessage } from "../server/src/lib/outgoing";
import { publishedFuneral } from "../server/test/sending/published";
import { expect, expectAccessible, newPhone, screenshot, test } from "./support";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const results = (page) => page.getByTestId("send-result");

async function paste(page, text) {
  await button(page, "명단 붙여넣기").click();
  await page.getByRole("textbox", { name: "명단" }).fill(text);
  await button(page, "추가").click();
}

test("Acceptance 3: Notice sending", async ({ server, openApp }) => {
  const { hall, family } = await publishedFuneral(server);
  const [first, second] = [newPhone(), newPhone()];
  const page = await openApp(family, `/hall/${hall.id}/send`);
  await expect(button(page, "받는 분을 넣어 주세요")).toBeDisabled();
  await screenshot(page, "send-empty");
  await page.getByRole("button", { name: /보내는 사람/ }).click();
  await expectAccessible(page);
  await screenshot(page, "send-sender");
  await page.getByRole("radio", { name: /박민수/ }).click();

  await button(page, "직접 입력").click();
  await page.getByRole("textbox", { name: "휴대전화 번호" }).fill(formatPhone(first));
  await page.getByRole("textbox", { name: "이름" }).fill("김영희");
  await screenshot(page, "send-typing");
  await button(page, "추가").click();
  await paste(page, `이철호 ${second}\n최미경 010-2345-678`);
  await expect(page.getByTestId("invalid-recipient")).toContainText("자릿수가 모자랍니다");
  await expectAccessible(page);
  await screenshot(page, "send-compose");

  await button(page, "2명에게 보내기").click();
  const shown = await page.getByRole("dialog").getByTestId("exact-text").textContent();
  expect(shown).toContain("[부고] 박민수 빙부상");
  await expectAccessible(page);
  await screenshot(page, "send-confirm");
  await button(page, "보내기").click();

  await expect(results(page).getByText("보냄", { exact: true })).toHaveCount(2);
  await expect(results(page).filter({ hasText: "잘못된 번호" })).toContainText("010-2345-678");
  await expect(results(page)).toHaveCount(3);
  const notices = server.outbox().filter(({ text }) => text === shown);
  expect(notices.map(({ to }) => to).sort()).toEqual([first, second]);
  await expectAccessible(page);
  await screenshot(page, "send-results");
});

test("a half-made list is kept, mended in place, and flags who has the notice", async ({ server, openApp }) => {
  const { hall, family, send } = await publishedFuneral(server);
  const [told, mended] = [newPhone(), newPhone()];
  await send([told], { sender: { name: "홍철수", relation: "아들" } });
  const page = await openApp(family, `/hall/${hall.id}/send`);
  await paste(page, `김영희 ${told}\n+82 ${told.slice(1)}\n최미경 011-234-5678`);
  await expect(page.getByTestId("recipient")).toContainText("이미 받으심 · 홍철수");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("최미경");
  await page.reload();

  await page.getByRole("textbox", { name: "최미경 번호 고치기" }).fill(mended);
  await button(page, "고침").click();
  await button(page, "2명에게 보내기").click();
  await expect(page.getByRole("checkbox", { name: "이미 받으신 1명에게도 다시 보내기" })).not.toBeChecked();
  await page.context().setOffline(true);
  await button(page, "보내기").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("오프라인");
  await page.context().setOffline(false);
  await button(page, "보내기").click();
  await expect(results(page).getByText("보냄", { exact: true })).toHaveCount(2);
  expect([told, mended].map((phone) => server.outbox(phone).length)).toEqual([1, 1]);
});

test("300 are sent at a time, and only those that failed are retried", async ({ server, openApp }) => {
  const { hall, family } = await publishedFuneral(server);
  const phones = Array.from({ length: 301 }, newPhone);
  const page = await openApp(family, `/hall/${hall.id}/send`);
  await paste(page, phones.map((phone, index) => `${index + 1}\t김조문\t${phone}`).join("\n"));
  await expect(button(page, "300명까지 보낼 수 있습니다")).toBeDisabled();
  await screenshot(page, "send-too-many");
  await button(page, "김조문 빼기").first().click();
  await button(page, "300명에게 보내기").click();
  await button(page, "보내기").click();
  await expect(page.getByRole("radio", { name: "보냄 300" })).toBeVisible({ timeout: 60_000 });

  const message = server.db.selectFrom("outgoingMessages").where("recipient", "=", phones[1]).select("id");
  await concludeMessage(server.services, (await message.executeTakeFirst()).id, "undelivered");
  await expect(results(page).first()).toContainText("전달되지 않았습니다");
  await screenshot(page, "send-failed");
  await button(page, "실패한 1명에게 다시 보내기").click();
  await expect.poll(() => phones.slice(0, 3).map((phone) => server.outbox(phone).length)).toEqual([0, 2, 1]);
});

test("a changed room offers one correction", async ({ server, openApp }) => {
  const { hall, family, send, edit } = await publishedFuneral(server);
  const phone = newPhone();
  await send([phone]);
  const page = await openApp(family, `/hall/${hall.id}/send`);
  await expect(page.getByTestId("exact-text")).toContainText("특1호실");
  await edit({ room: "3호실" });
  await button(page, "정정 문자 보기").click();
  await screenshot(page, "send-correction");
  await button(page, "보내기").click();
  await expect.poll(() => server.outbox(phone)[1]?.text).toContain("빈소(변경): 늘푸른장례식장 3호실");
  await expect(button(page, "정정 문자 보기")).toBeHidden();
});

test("the notice is tested on one's own number and shared from one's own phone", async ({ server, otherDevice }) => {
  const { hall, family, notice } = await publishedFuneral(server);
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await otherDevice(family, { locale: "en-US", viewport: { width: 360, height: 740 }, permissions });
  await page.goto(`/app/hall/${hall.id}/send`);
  await button(page, "Send a test to my number").click();
  await expect(page.getByText(`Sent to ${formatPhone(family.phone)}.`)).toBeVisible();
  await screenshot(page, "send-english");

  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.getByRole("button", { name: "Copy the link" }).click();
  await expect.poll(clipboard).toBe(notice.publicUrl);
  await page.getByRole("button", { name: "Share the text" }).click();
  await expect.poll(clipboard).toBe(server.outbox(family.phone).at(-1).text);
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share the card image" }).click();
  expect((await download).suggestedFilename()).toBe("notice.jpg");
  await page.getByRole("button", { name: "Show the QR code" }).click();
  await expect(page.getByRole("img", { name: "The notice's QR code" })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "send-qr");
});
