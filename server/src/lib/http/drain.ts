import type { FastifyInstance } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";

const LONGEST_DRAIN_MS = 10_000;

/** At shutdown, writes under way get their answers. Reads and event streams are cut, and their clients ask again. */
export function finishWritesOnClose(app: FastifyInstance): void {
  const writes = new Set<Promise<void>>();
  app.server.on("request", (request, response) => {
    if (request.method === "GET") return;
    const answered = new Promise<void>((resolve) => response.once("close", resolve));
    writes.add(answered);
    void answered.then(() => writes.delete(answered));
  });
  app.addHook("preClose", async () => {
    await Promise.race([Promise.all(writes), sleep(LONGEST_DRAIN_MS, undefined, { ref: false })]);
  });
}
