import { expect, expectAccessible, test } from "./support";
import { fillHall, screensOf } from "./support/filled-hall";

/** The words that reach past either side of the window. */
const wordsCutOff = (page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll("*")]
      .filter((element) => element.childElementCount === 0 && element.textContent?.trim())
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.textContent),
  );

test.use({ viewport: { width: 360, height: 740 } });

test("every screen of a filled hall fits a narrow phone, and is accessible", async ({ server, openApp }) => {
  const { hall, admin, publicPages } = await fillHall(server);
  const page = await openApp(admin);
  for (const [name, address] of Object.entries({ ...screensOf(hall), ...publicPages }))
    await test.step(name, async () => {
      await page.goto(address);
      await expect(page.getByRole("heading", { level: 1 }).first()).toBeVisible();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      await expectAccessible(page);
      expect(await wordsCutOff(page)).toEqual([]);
    });
});
