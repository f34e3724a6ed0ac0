import { existsSync, readdirSync } from "node:fs";
import { delimiter, join } from "node:path";
import { StartupError } from "../startup-error";

/** Debian and Homebrew keep each major version in a folder of its own, off the PATH. */
const VERSIONED_HOMES = [
  { parent: "/usr/lib/postgresql", name: /^(\d+)$/ },
  { parent: "/opt/homebrew/opt", name: /^postgresql@(\d+)$/ },
  { parent: "/usr/local/opt", name: /^postgresql@(\d+)$/ },
];

function installedVersions() {
  return VERSIONED_HOMES.filter(({ parent }) => existsSync(parent))
    .flatMap(({ parent, name }) =>
      readdirSync(parent).map((entry) => ({ major: Number(name.exec(entry)?.[1]), bin: join(parent, entry, "bin") })),
    )
    .filter(({ major }) => major > 0)
    .sort((a, b) => b.major - a.major);
}

/** The path of one of PostgreSQL's programs: of the given major version if it is installed, else the newest. */
export function findPostgresProgram(program: string, major?: number): string | undefined {
  const versions = installedVersions();
  const folders = [...versions.filter((version) => version.major === major), ...versions].map(({ bin }) => bin);
  return [...folders, ...(process.env.PATH ?? "").split(delimiter)]
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}

export function postgresProgram(program: string, major?: number): string {
  const path = findPostgresProgram(program, major);
  if (path) return path;
  throw new StartupError(
    `PostgreSQL's ${program} was not found. Install PostgreSQL (apt-get install postgresql, or brew install postgresql@17).`,
  );
}
