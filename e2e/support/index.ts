import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from "@playwright/test";
import { startBuiltServer, type BuiltServer } from "../../server/test/support/built-server";
import { plantSession } from "./browser";

export { expect };
export { newPhone } from "../../server/test/support/people";

type Funeral = Awaited<ReturnType<BuiltServer["newHall"]>>;
type Person = Pick<Funeral["admin"], "grant">;

interface Fixtures {
  /** A new hall, with API clients for its admin and its chief mourner. */
  funeral: Funeral;
  /** Opens a screen of the app in this test's `page`, signed in: `await openApp(funeral.family, "/")`. */
  openApp(person: Person, path?: string): Promise<Page>;
  /** A page on another device, with a session of its own or none: a relative, a guest, the room display. */
  otherDevice(person?: Person, options?: BrowserContextOptions): Promise<Page>;
}

/** Fails the test on an uncaught error in any of the context's pages. */
function watchForCrashes(context: BrowserContext) {
  const crashes: string[] = [];
  context.on("weberror", (crash) => crashes.push(crash.error().stack ?? crash.error().message));
  return () => expect(crashes, "uncaught errors in the browser").toEqual([]);
}

export const test = base.extend<Fixtures, { server: BuiltServer }>({
  server: [
    async ({}, use) => {
      const server = await startBuiltServer();
      await use(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async context({ context, server }, use, testInfo) {
    const expectNoCrash = watchForCrashes(context);
    const printedBefore = server.output().length;
    await use(context);
    const faults = server
      .output()
      .slice(printedBefore)
      .match(/^\{"level".*$/gm);
    if (faults && testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach("server log", { body: faults.join("\n") });
    expectNoCrash();
  },

  funeral: async ({ server }, use) => use(await server.newHall()),

  openApp: ({ page, server }, use) =>
    use(async (person, path = "/") => {
      await plantSession(page.context(), server.url, person.grant);
      await page.goto(`/app${path}`);
      return page;
    }),

  async otherDevice({ browser, server }, use) {
    const devices: { context: BrowserContext; expectNoCrash(): void }[] = [];
    await use(async (person, options) => {
      const context = await browser.newContext(options);
      devices.push({ context, expectNoCrash: watchForCrashes(context) });
      if (person) await plantSession(context, server.url, person.grant);
      return context.newPage();
    });
    for (const { context } of devices) await context.close();
    for (const { expectNoCrash } of devices) expectNoCrash();
  },
});

const AXE_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa", "best-practice"];

/** Holds the page against WCAG 2.2 AA and axe's best practices. It looks again, since a fade-in lowers contrast. */
export async function expectAccessible(page: Page) {
  const violations = async () => {
    const axe = new AxeBuilder({ page }).withTags(AXE_TAGS);
    return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  };
  await expect(async () => expect(await violations()).toEqual([])).toPass({
    timeout: 15_000,
    intervals: [500, 2000, 15_000],
  });
}

/** Saves test-results/screens/<name>.png, for a person to look at. */
export async function screenshot(page: Page, name: string, { fullPage = false } = {}) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `test-results/screens/${name}.png`, animations: "disabled", fullPage });
}
