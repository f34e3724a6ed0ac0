import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { StartupError } from "../startup-error";
import { openClusterFolder, type ClusterFolder } from "./folder";
import {
  createClusterIfAbsent,
  lastComplaint,
  runningPid,
  startPostmaster,
  stopPostmaster,
  SUPERUSER,
} from "./postmaster";

export { clusterPath } from "./folder";
export { findPostgresProgram, postgresProgram } from "./programs";

const DATABASE = "memorial";
/** Every process that uses the cluster shares this advisory lock, and loses it however it ends. */
const IN_USE_LOCK = 1;
const CREATION_LOCK = 2;
/** After a crash, a start fails until the old backends have noticed and gone. */
const START_ATTEMPTS = 40;
const START_RETRY_MS = 250;
const RECOVERY_LIMIT_MS = 10 * 60_000;

export interface PrivateCluster {
  url: string;
  close(): Promise<void>;
}

const urlOf = (folder: ClusterFolder, database: string) =>
  `postgresql://${SUPERUSER}@localhost:5432/${database}?host=${encodeURIComponent(`${folder.shortPath}/data`)}`;

async function takeSeat(folder: ClusterFolder) {
  const seat = new pg.Client({ connectionString: urlOf(folder, "postgres"), ssl: false });
  // A lost connection also ends the client, which is what the cluster's users watch for.
  seat.on("error", () => {});
  try {
    await seat.connect();
    await seat.query("select pg_advisory_lock_shared($1)", [IN_USE_LOCK]);
    await seat.query("select pg_advisory_lock($1)", [CREATION_LOCK]);
    const { rowCount } = await seat.query("select from pg_database where datname = $1", [DATABASE]);
    if (!rowCount) await seat.query(`create database ${DATABASE}`);
    await seat.query("select pg_advisory_unlock($1)", [CREATION_LOCK]);
    return seat;
  } catch (error) {
    await seat.end();
    throw error;
  }
}

/** Connects to the cluster, starting it if nobody has. */
async function join(folder: ClusterFolder) {
  const deadline = Date.now() + RECOVERY_LIMIT_MS;
  let attempts = 0;
  let starting: Promise<unknown> | undefined;
  for (;;) {
    try {
      return await takeSeat(folder);
    } catch (cause) {
      if (!starting && !runningPid(folder)) {
        attempts += 1;
        if (attempts <= START_ATTEMPTS) {
          const rest = () => sleep(START_RETRY_MS, undefined, { ref: false }).then(() => (starting = undefined));
          starting = once(startPostmaster(folder), "exit").then(rest, rest);
        }
      }
      if (attempts > START_ATTEMPTS || Date.now() > deadline)
        throw new StartupError(`The database did not start: ${lastComplaint(folder)}`, { cause });
      await sleep(25);
    }
  }
}

/** Stops the cluster unless another process uses it. One that arrives meanwhile waits, and starts it again. */
async function leave(folder: ClusterFolder, seat: pg.Client) {
  try {
    await seat.query("select pg_advisory_unlock_shared($1)", [IN_USE_LOCK]);
    const { rows } = await seat.query<{ last: boolean }>("select pg_try_advisory_lock($1) as last", [IN_USE_LOCK]);
    if (rows[0]?.last) await stopPostmaster(folder);
  } finally {
    await seat.end();
  }
}

/**
 * The PostgreSQL cluster inside a data folder, reachable only through a socket in that folder. Any number of processes
 * may open it: the first starts it, each brings it back if it dies, and the last to close stops it.
 */
export async function openPrivateCluster(dataDir: string): Promise<PrivateCluster> {
  const folder = openClusterFolder(dataDir);
  let closing: Promise<void> | undefined;
  let seated: Promise<pg.Client>;

  async function stayJoined() {
    const seat = await join(folder);
    seat.once("end", () => {
      if (!closing) seated = rejoin();
    });
    return seat;
  }

  function rejoin() {
    const attempt = stayJoined();
    attempt.catch((error: Error) => {
      process.emitWarning(error.message);
      if (!closing) seated = rejoin();
    });
    return attempt;
  }

  async function close() {
    try {
      // If the seat was lost this very moment, a new one tells whether the cluster is left without users.
      await leave(folder, await seated).catch(async () => leave(folder, await join(folder)));
    } finally {
      folder.release();
    }
  }

  try {
    await createClusterIfAbsent(folder);
    await (seated = stayJoined());
  } catch (error) {
    folder.release();
    throw error;
  }
  return { url: urlOf(folder, DATABASE), close: () => (closing ??= close()) };
}
