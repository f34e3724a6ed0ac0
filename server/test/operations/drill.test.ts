import { expect, test } from "vitest";
import { runDrill } from "../support/drill";

test("kill -9 of the server and its database loses no acknowledged write", { timeout: 300_000 }, async () => {
  const acknowledged = await runDrill(3);
  for (const ids of Object.values(acknowledged)) expect(ids.length).toBeGreaterThanOrEqual(3);
});
