// `npm run demo`: the built server on a free port and a temporary data folder, holding one fictional funeral.
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { formatPhone } from "@memorial/domain";
import { startServe } from "../../server/test/support/command";
import { fillHall } from "./hall";
import { CHIEF_MOURNER, STAFF } from "./story";

const stopping = new AbortController();
for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(name, () => stopping.abort());
// A closed terminal must not cut the clean-up short.
process.stdout.on("error", () => undefined);
const toldToStop = once(stopping.signal, "abort");

const welcome = (url: string, noticeUrl: string) => `
The demo is running. Everyone in it is made up, and no text leaves this computer.

  App           ${url}/app/
    as family   ${formatPhone(CHIEF_MOURNER.phone)}
    as staff    ${formatPhone(STAFF.phone)}
  Notice        ${noticeUrl}
  Room display  ${url}/display

Enter one of the numbers in the app. Its sign-in code appears here, as do all other texts.
Press Ctrl-C to stop. The demo's data is then deleted.
`;

async function runDemo(dataDir: string) {
  // The server gets no other setting, so it can reach neither a real gateway nor a real database.
  const server = await startServe({ DATA_DIR: dataDir });
  try {
    const setupToken = /setup\?token=(\S+)/.exec(server.output())?.[1] ?? "";
    const noticeUrl = await fillHall({ url: server.url, dataDir, signal: stopping.signal }, setupToken);
    console.log(welcome(server.url, noticeUrl));
    server.echo();
    await Promise.race([toldToStop, server.ended]);
    if (!stopping.signal.aborted) throw new Error("The demo's server stopped.");
  } finally {
    await server.stop();
  }
}

console.log("Preparing the demo…");
const dataDir = await mkdtemp(join(tmpdir(), "memorial-demo-"));
try {
  await runDemo(dataDir);
} catch (error) {
  if (!stopping.signal.aborted) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
} finally {
  await rm(dataDir, { recursive: true, force: true });
}
