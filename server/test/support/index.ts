import { afterAll } from "vitest";
import { startTestServer } from "./test-server";

export * from "./client";
export * from "./people";
export * from "./test-server";

/** A server for one test file: `const server = await serverForThisFile()`. LOG_LEVEL=warn shows its faults. */
export async function serverForThisFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
