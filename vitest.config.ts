import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: "domain", include: ["domain/test/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["server/test/**/*.test.ts", "mock/**/*.test.ts"],
          globalSetup: ["server/test/support/command.ts", "server/test/support/shared-cluster.ts"],
        },
      },
    ],
  },
});
