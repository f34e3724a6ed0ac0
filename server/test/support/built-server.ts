import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openServices } from "../../src/lib/services";
import { readSettings } from "../../src/lib/settings";
import { startServe, type Settings } from "./command";
import { peopleOn } from "./people";

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/**
 * The built server in a process of its own, with a new data folder and its private database. `services` and `db` are
 * opened on the same folder from this process, for making people and records quickly.
 */
export async function startBuiltServer({ env, args, cli }: { env?: Settings; args?: string[]; cli?: string } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "memorial-"));
  const settings = { DATA_DIR: dataDir, ...env };
  const command = await startServe(settings, args, cli);
  const { url, pid, output } = command;
  const services = await openServices(readSettings({ PUBLIC_URL: url, ...settings, LOG_LEVEL: "silent" }));
  return {
    url,
    pid,
    output,
    dataDir,
    services,
    db: services.db,
    ...peopleOn(url, services),
    async close() {
      await services.close();
      await command.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
