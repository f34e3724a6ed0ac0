import type { SessionGrant } from "@memorial/domain";
import type { BrowserContext } from "@playwright/test";

/** Chromium would otherwise call its maker's servers at every start. */
export const CHROMIUM_ARGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "ko-KR",
  timezoneId: "Asia/Seoul",
  hasTouch: true,
};

/** Leaves a session where the app keeps it, as signing in would have. Signing out afterwards works as usual. */
export async function plantSession(context: BrowserContext, url: string, grant: SessionGrant) {
  const page = await context.newPage();
  await page.goto(`${url}/health`);
  await page.evaluate(({ token, user }) => {
    localStorage.setItem("session-token", token);
    localStorage.setItem("session-user", JSON.stringify(user));
  }, grant);
  await page.close();
}
