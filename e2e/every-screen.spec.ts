import { expect, expectAccessible, test } from "./support";
import { fillHall, screensOf } from "./support/filled-hall";
import { button } from "./support/looking";

const STAFF_SCREENS = ["details", "paste-visits", "monitor", "halls", "halls-new", "sales", "staff", "catalogue"];

/** Words that reach past the window or their own box, and keys or blanks that stand where words should. */
const faultyWords = (page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll(":not([aria-hidden=true] *)")]
      .filter((element) => element.childElementCount === 0 && element.textContent?.trim())
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isCut = left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
        return isCut || /\{\{|^[a-z]\w*([.:][a-z]\w*)+$/.test(element.textContent);
      })
      .map((element) => element.textContent),
  );

/** English words that start on one line and end on the next. A link may. */
const brokenWords = (page) =>
  page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());)
      for (const { 0: word, index } of text.data.matchAll(/(?<!:\/\/\S*)[a-z]+/gi)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    return broken;
  });

/** A list, since in one object a public page would replace the screen of the same name. */
const everyAddress = (hall, publicPages) => [...Object.entries(screensOf(hall)), ...Object.entries(publicPages)];

async function visit(page, address) {
  await page.goto(address);
  await expect(page.getByRole("heading", { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

/** As the browser's own font size setting does. */
async function doubleText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.enable");
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}

test.use({ viewport: { width: 360, height: 740 } });

test("every screen of a filled hall fits a narrow phone, and is accessible", async ({ server, openApp }) => {
  test.slow();
  const { hall, admin, publicPages } = await fillHall(server);
  const page = await openApp(admin);
  for (const [name, address] of everyAddress(hall, publicPages))
    await test.step(name, async () => {
      await visit(page, address);
      await expectAccessible(page);
      expect(await faultyWords(page)).toEqual([]);
    });
});

for (const role of ["family", "admin"])
  test(`the ${role}'s screens fit in English at 200% text`, async ({ server, otherDevice }) => {
    const { hall, publicPages, [role]: person } = await fillHall(server);
    const page = await otherDevice(person, { locale: "en-US" });
    await doubleText(page);
    // As on a phone, which has an address book beside the other ways to add people.
    await page.addInitScript(() => Object.assign(navigator, { contacts: {} }));
    await visit(page, screensOf(hall).home);
    await expect(page.getByText(hall.room, { exact: true })).toHaveCSS("font-size", "34px");
    for (const [name, address] of everyAddress(hall, publicPages)) {
      if (role === "family" && STAFF_SCREENS.includes(name)) continue;
      await visit(page, address);
      expect.soft([...(await faultyWords(page)), ...(await brokenWords(page))], name).toEqual([]);
    }
  });

test("a shortcut brings the accounts into view, and their sheet opens within a few slow frames", async ({
  funeral,
  openApp,
}) => {
  const page = await openApp(funeral.family, `/hall/${funeral.hall.id}/notice`);
  await button(page, "계좌").tap();
  await expect(button(page, "계좌 추가")).toBeInViewport();
  const lastButtonsFoot = await button(page, "계좌 추가").evaluate(async (add: HTMLElement) => {
    add.click();
    for (let frame = 0; frame < 14; frame++) {
      await new Promise(requestAnimationFrame);
      for (const until = performance.now() + 150; performance.now() < until;);
    }
    return document.querySelector("[aria-modal] [aria-label=다음]")?.getBoundingClientRect().bottom;
  });
  expect(lastButtonsFoot).toBeLessThan(740);
});

test("staff are told of gifts that are on sale at example prices", async ({ funeral, openApp }) => {
  const page = await openApp(funeral.admin, "/halls");
  await expect(page.getByText(/예시 가격으로 판매 중입니다/)).toBeVisible();
  await button(page, "가격 정하기").tap();
  await expect(button(page, /아카시아 벌꿀/)).toContainText("예시 가격");
});
