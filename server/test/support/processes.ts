import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The id of the private database's main process, while its lock file exists. */
export function databasePid(dataDir: string) {
  const file = join(dataDir, "postgres/data/postmaster.pid");
  return existsSync(file) ? Number.parseInt(readFileSync(file, "utf8")) : undefined;
}

function livingProcesses() {
  return execFileSync("ps", ["-axo", "pid=,ppid=,stat="], { encoding: "utf8" })
    .trim()
    .split("\n")
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state?.startsWith("Z"))
    .map(([pid, parent]) => ({ pid: Number(pid), parent: Number(parent) }));
}

export const stillRunning = (pids: number[]) =>
  livingProcesses().flatMap(({ pid }) => (pids.includes(pid) ? [pid] : []));

/** The given processes and all that descend from them. */
export function withDescendants(pids: number[], all = livingProcesses()): number[] {
  const children = all.filter(({ parent }) => pids.includes(parent)).map(({ pid }) => pid);
  return [...new Set([...pids, ...(children.length > 0 ? withDescendants(children, all) : [])])];
}

function signalAll(pids: number[], signal: NodeJS.Signals) {
  for (const pid of pids) {
    try {
      process.kill(pid, signal);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
    }
  }
}

export const killOutright = (pids: number[]) => signalAll(pids, "SIGKILL");

/** Freezes the processes first, or they would finish their work while their children are being looked up. */
export function killWithDescendants(pids: number[]) {
  signalAll(pids, "SIGSTOP");
  killOutright(withDescendants(pids));
}
