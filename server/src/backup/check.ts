import { stat } from "node:fs/promises";
import pLimit from "p-limit";
import type { Context } from "../lib/context";
import { checksumOf, storedPath } from "../lib/storage";

const FILES_AT_ONCE = 4;

export interface Damage {
  path: string;
  problem: "missing" | "unreadable" | "wrong size" | "wrong checksum";
}

export interface FileReport {
  files: number;
  damage: Damage[];
}

async function problemWith(path: string, row: { bytes: number; sha256: string }) {
  try {
    if ((await stat(path)).size !== row.bytes) return "wrong size";
    return (await checksumOf(path)) === row.sha256 ? undefined : "wrong checksum";
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === "ENOENT" ? "missing" : "unreadable";
  }
}

/** Reads every stored file and holds it against its row. */
export async function checkFiles({ db, settings }: Context, signal?: AbortSignal): Promise<FileReport> {
  const files = db.selectFrom("files").select(["key", "bytes", "sha256"]);
  const rows = await files.orderBy("key").execute();
  async function inspect(row: (typeof rows)[number]): Promise<Damage[]> {
    signal?.throwIfAborted();
    const path = storedPath(settings, row.key);
    const problem = await problemWith(path, row);
    // The sweep may have removed the row and its file since the list was read.
    return problem && (await files.where("key", "=", row.key).executeTakeFirst()) ? [{ path, problem }] : [];
  }
  const limit = pLimit(FILES_AT_ONCE);
  const findings = await Promise.all(rows.map((row) => limit(inspect, row)));
  return { files: rows.length, damage: findings.flat() };
}
