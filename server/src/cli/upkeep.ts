import { existsSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { checkFiles, restoreBackup, writeBackup, type Damage } from "../backup";
import { openSecrets } from "../lib/secrets";
import type { Services } from "../lib/services";
import type { Settings } from "../lib/settings";
import { StartupError } from "../lib/startup-error";
import type { Invocation } from "./commands";
import { requireInstallation, withServices } from "./installation";

function withInstallation<Result>(settings: Settings, use: (services: Services) => Promise<Result>) {
  requireInstallation(settings);
  return withServices(settings, use);
}

function reportDamage(damage: Damage[], files: number) {
  if (damage.length === 0) return;
  for (const { path, problem } of damage) console.log(`${problem}: ${path}`);
  throw new StartupError(`Missing or damaged: ${damage.length} of ${files} stored files.`);
}

export async function backup({ settings, operand, options, signal }: Invocation) {
  const file = resolve(operand);
  if (existsSync(file) && statSync(file).isDirectory())
    throw new StartupError(`${file} is a folder. Name the file to write.`);
  if (existsSync(file) && statSync(file).size > 0 && !options.force)
    throw new StartupError(`${file} exists. Choose another name, or pass --force to replace it.`);
  const { files, damage } = await withInstallation(settings, (services) => writeBackup(services, file, signal));
  console.log(`Wrote ${file}: the database, the secrets and ${files - damage.length} stored files. Keep it private.`);
  reportDamage(damage, files);
}

export async function restore({ settings, operand, signal }: Invocation) {
  const { takenAt, files, damage } = await restoreBackup(settings, resolve(operand), signal);
  console.log(`Restored the backup of ${takenAt} into ${settings.dataDir}, with ${files} stored files.`);
  reportDamage(damage, files);
}

export async function check({ settings, signal }: Invocation) {
  const { files, damage } = await withInstallation(settings, (services) => checkFiles(services, signal));
  reportDamage(damage, files);
  console.log(`All ${files} stored files match their checksums.`);
}

export async function printVendorKey({ settings }: Invocation) {
  requireInstallation(settings);
  console.log((await openSecrets(settings)).vendorKey);
}
