import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/lib/project";
import { CHROMIUM_ARGS, PHONE } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./server/test/support/command.ts",
  // Each worker runs a server, a database and ffmpeg beside its browser.
  workers: availableParallelism() >= 4 && process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    // Under a POSIX locale Chromium drops a Korean file name from a download.
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS, env: { ...process.env, LC_ALL: "C.UTF-8" } },
  },
});
