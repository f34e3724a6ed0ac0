import { expect, newPhone, test } from "./support";

test("records chosen in Condolences are thanked, and then show as thanked", async ({ funeral, openApp }) => {
  const { hall, admin, family } = funeral;
  for (const name of ["김영희", "박민수"])
    await admin.post(`/halls/${hall.id}/condolences`, { name, phone: newPhone() });
  const page = await openApp(family, `/hall/${hall.id}/condolences`);
  const press = (name) => page.getByRole("button", { name, exact: true }).click();

  async function handOver(name) {
    await page.getByRole("checkbox", { name: new RegExp(name) }).click();
    await press("답례 보내기");
    await expect(page.getByTestId("recipient")).toHaveText([new RegExp(name)]);
  }

  await page.getByRole("tab", { name: /기록/ }).click();
  await handOver("박민수");
  await page.getByRole("tab", { name: "조문", exact: true }).click();
  await handOver("김영희");
  await page.getByRole("radio", { name: /수건/ }).click();
  await press("확인하고 보내기");
  await press("보내기");
  await expect(page.getByTestId("order")).toHaveText([/김영희.*주소 대기/]);
  const thanked = await family.get(`/halls/${hall.id}/condolences?thanked=true`);
  expect(thanked.body.items).toMatchObject([{ name: "김영희" }]);
});
