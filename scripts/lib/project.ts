import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, statSync } from "node:fs";
import { delimiter, join, resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "../..");

/** Keeps Expo's commands from asking questions or calling out. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };

/** Every file at or under the given project paths, named from the project's root. */
export function filesUnder(...paths: string[]): string[] {
  return paths
    .filter((path) => existsSync(join(ROOT, path)))
    .flatMap((path) =>
      statSync(join(ROOT, path)).isDirectory()
        ? filesUnder(...readdirSync(join(ROOT, path)).map((entry) => join(path, entry)))
        : [path],
    )
    .sort();
}

/** An ordinary user's PATH leaves out sbin, where Debian puts nginx and Kannel. */
export function findProgram(...names: string[]): string | undefined {
  const folders = [...(process.env.PATH ?? "").split(delimiter), "/usr/sbin"];
  return names.flatMap((name) => folders.map((folder) => resolve(folder, name))).find((path) => existsSync(path));
}

export const findChromium = () =>
  process.env.CHROMIUM ??
  findProgram(
    "chromium",
    "chromium-browser",
    "google-chrome",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  );

type RunOptions = Omit<SpawnOptions, "env"> & { env?: Record<string, string> };

/** Runs a program from the project's root, on this terminal, and tells whether it succeeded. */
export async function run(program: string, args: string[], { env, ...options }: RunOptions = {}): Promise<boolean> {
  const PATH = [join(ROOT, "node_modules/.bin"), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: "inherit",
    env: { ...process.env, PATH, ...env },
    ...options,
  });
  const [code] = await once(child, "exit");
  return code === 0;
}
