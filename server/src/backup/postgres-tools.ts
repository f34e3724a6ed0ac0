import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type pg from "pg";
import { postgresProgram } from "../lib/cluster";
import { StartupError } from "../lib/startup-error";

interface Target {
  url: string;
  client: pg.ClientBase;
  signal?: AbortSignal;
}

/** Runs pg_dump or pg_restore of the database's own version. */
export async function runPostgresTool(tool: "pg_dump" | "pg_restore", args: string[], { url, client, signal }: Target) {
  const { rows } = await client.query<{ server_version: string }>("show server_version");
  const program = postgresProgram(tool, Number.parseInt(rows[0]?.server_version ?? ""));
  // Anyone on the machine can read a command line, so the password goes in the environment.
  const [, start, password, rest] = /^([^/]+\/\/[^:/@]*):([^/]*)(@.*)$/.exec(url) ?? [];
  const env = password ? { ...process.env, PGPASSWORD: decodeURIComponent(password) } : process.env;
  const common = ["--no-owner", "--no-privileges", "--no-password", `--dbname=${password ? `${start}${rest}` : url}`];
  try {
    await promisify(execFile)(program, [...common, ...args], { env, signal });
  } catch (error) {
    signal?.throwIfAborted();
    throw new StartupError((error as { stderr: string }).stderr.split("\n")[0] || `${tool} was interrupted.`);
  }
}
