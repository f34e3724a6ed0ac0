import { expect, test, vi } from "vitest";
import { QUEUES } from "../../src/features";
import { startWorker } from "../../src/lib/jobs";
import { URGENCY } from "../../src/video/render/scheduler";
import { cacheFolder, Studio } from "../../src/video/render/studio";
import { serverForThisFile } from "../support";
import { flat, uploaded } from "./support";

const server = await serverForThisFile({ worker: false });
const { services } = server;

// A render process that is left behind keeps the worker from exiting.
const childProcesses = () => process.getActiveResourcesInfo().filter((kind) => kind === "ProcessWrap").length;

test("a stop that comes as a piece gets its turn starts no render process", async () => {
  const closing = new AbortController();
  const studio = new Studio(cacheFolder(services.settings), closing.signal);
  vi.spyOn(studio.cache, "has")
    .mockResolvedValueOnce(false)
    .mockImplementationOnce(async () => {
      closing.abort();
      return false;
    });
  const before = childProcesses();
  const poster = { type: "poster", card: { name: "홍길동", years: "", portrait: null } };
  const wish = { hallId: "a", urgency: URGENCY.awaited, signal: closing.signal };
  await expect(studio.withPieces([poster], wish, vi.fn())).rejects.toThrow("aborted");
  expect(childProcesses()).toBeLessThanOrEqual(before);
});

test("a job that is fetched as the worker stops is handed back, not begun", async () => {
  const { hall, family } = await server.newHall();
  await uploaded(family, hall.id, await flat("olive").jpeg().toBuffer());
  const before = childProcesses();
  const fetching = vi.spyOn(services.jobStore, "fetch");
  await startWorker(services, QUEUES).stop();

  expect(fetching).toHaveResolvedWith([expect.objectContaining({ data: { hallId: hall.id } })]);
  const jobs = await services.pool.query("select state, retry_count from pgboss.job where name = 'video-prepare'");
  expect(jobs.rows).toEqual([{ state: "created", retry_count: 0 }]);
  expect(childProcesses()).toBeLessThanOrEqual(before);
});
