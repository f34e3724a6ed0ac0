import { expect, expectAccessible, newPhone, screenshot, test } from "./support";

test("an admin sets prices, reads each hall's sums and refunds an order", async ({ funeral, openApp }) => {
  const { hall, admin, family } = funeral;
  const recipients = ["이영희", "박민수"].map((name) => ({ name, phone: newPhone() }));
  await family.post(`/halls/${hall.id}/gift-batches`, {
    templateId: "chrysanthemum",
    greeting: "감사합니다",
    itemId: "towels",
    recipients,
  });
  const page = await openApp(admin, "/sales");
  await expect(page.getByText("이 중 미정산 30,000원")).toBeVisible();
  await expect(page.getByText("故 홍길동 · 특1호실")).toBeVisible();
  await screenshot(page, "sales-halls");
  await expectAccessible(page);

  await page.getByText("주문 목록").click();
  await page.getByRole("button", { name: /이영희/ }).click();
  await page.getByRole("radio", { name: /환불/ }).click();
  await screenshot(page, "sales-settlement");
  await page.getByRole("button", { name: "저장" }).click();
  await expect(page.getByText("이 중 미정산 15,000원")).toBeVisible();
  await screenshot(page, "sales-orders");

  await page.getByRole("button", { name: "가격 설정" }).click();
  await page.getByLabel("빈소 모니터 (원)").fill("50,000원");
  await page.getByRole("button", { name: "저장" }).click();
  await expect.poll(async () => (await admin.get("/prices")).body.monitor).toBe(50_000);
  await admin.put("/prices", { video: 0, monitor: 0 });
});
