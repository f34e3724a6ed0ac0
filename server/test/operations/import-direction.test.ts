import { ESLint } from "eslint";
import { expect, test } from "vitest";

const eslint = new ESLint();

test.each([
  ["src/app/page.tsx", "@/features/notice", true],
  ["src/app/page.tsx", "@/features/notice/Editor", false],
  ["src/features/video/Screen.tsx", "./parts/Tile", true],
  ["src/features/video/Screen.tsx", "@/components", true],
  ["src/features/video/Screen.tsx", "../notice/queries", false],
  ["src/features/video/Screen.tsx", "@/app/page", false],
  ["src/components/Button.tsx", "@/features/notice", false],
  ["src/services/call.ts", "../../server/src/lib/settings", false],
  ["server/src/video/routes.ts", "../notice", true],
  ["server/src/video/routes.ts", "../notice/edit", false],
  ["server/src/video/routes.ts", "../../../mock/server", false],
  ["server/src/lib/storage.ts", "../video", false],
  ["domain/src/limits.ts", "node:fs", false],
  ["domain/src/limits.ts", "react", false],
])("%s importing %s is allowed: %s", async (filePath, source, allowed) => {
  const [{ errorCount }] = await eslint.lintText(`export * from "${source}";`, { filePath });
  expect(errorCount).toBe(allowed ? 0 : 1);
});
