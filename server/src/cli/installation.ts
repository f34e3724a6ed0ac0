import { existsSync } from "node:fs";
import { join } from "node:path";
import { clusterPath } from "../lib/cluster";
import { SECRETS_FILE } from "../lib/secrets";
import { openServices, type Services } from "../lib/services";
import type { Settings } from "../lib/settings";
import { StartupError } from "../lib/startup-error";

const isInstalled = ({ dataDir }: Settings) => existsSync(join(dataDir, SECRETS_FILE));

/** A mistyped DATA_DIR must not pass for a sound installation, or give an empty backup. */
export function requireInstallation(settings: Settings) {
  if (!isInstalled(settings))
    throw new StartupError(`There is no installation in ${settings.dataDir}. Check DATA_DIR.`);
}

/** Nor may a forgotten DATABASE_URL, for which a new, empty private database would stand in. */
export async function withServices<Result>(settings: Settings, use: (services: Services) => Promise<Result>) {
  if (isInstalled(settings) && !settings.databaseUrl && !existsSync(clusterPath(settings.dataDir)))
    throw new StartupError(`${settings.dataDir} holds no database. Set DATABASE_URL as it is set for the server.`);
  const services = await openServices(settings);
  return use(services).finally(() => services.close());
}
