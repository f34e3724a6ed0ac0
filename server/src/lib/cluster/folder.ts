import { execFileSync } from "node:child_process";
import { chownSync, closeSync, mkdirSync, mkdtempSync, openSync, rmSync, statSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { StartupError } from "../startup-error";

/** A socket's whole path holds about 100 bytes, and "/data/.s.PGSQL.5432" takes 19 of them. */
const LONGEST_FOLDER_BYTES = 80;

export interface ClusterFolder {
  path: string;
  /** Kept open, so that PostgreSQL can be handed the folder itself. */
  descriptor: number;
  /** The account that PostgreSQL runs under, when it is not ours. */
  account?: { uid: number; gid: number };
  /** A name for the folder that is short and plain enough for a socket's address. */
  shortPath: string;
  release(): void;
}

/** PostgreSQL refuses to run as root, so root hands the folder to the postgres account. */
function accountFor(path: string) {
  if (process.getuid?.() !== 0) return undefined;
  const { uid, gid } = statSync(path);
  if (uid !== 0) return { uid, gid };
  try {
    const id = (flag: string) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8", stdio: "pipe" }));
    return { uid: id("-u"), gid: id("-g") };
  } catch {
    throw new StartupError(
      "PostgreSQL cannot run as root and there is no postgres account. Run this as an ordinary user.",
    );
  }
}

function shorten(path: string, descriptor: number): { shortPath: string; scratch?: string } {
  // PostgreSQL's own clients read a comma as a list of hosts.
  if (Buffer.byteLength(path) <= LONGEST_FOLDER_BYTES && !path.includes(",")) return { shortPath: path };
  if (process.platform === "linux") return { shortPath: `/proc/${process.pid}/fd/${descriptor}` };
  const scratch = mkdtempSync(join(tmpdir(), "pg-"));
  symlinkSync(path, join(scratch, "db"));
  return { shortPath: join(scratch, "db"), scratch };
}

export const clusterPath = (dataDir: string) => resolve(dataDir, "postgres");

export function openClusterFolder(dataDir: string): ClusterFolder {
  const path = clusterPath(dataDir);
  mkdirSync(path, { recursive: true, mode: 0o700 });
  const account = accountFor(path);
  if (account) chownSync(path, account.uid, account.gid);
  const descriptor = openSync(path, "r");
  const { shortPath, scratch } = shorten(path, descriptor);
  return {
    path,
    descriptor,
    account,
    shortPath,
    release() {
      closeSync(descriptor);
      if (scratch) rmSync(scratch, { recursive: true, force: true });
    },
  };
}
