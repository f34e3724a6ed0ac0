import { readdir } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import { flush } from "../lib/durable";

const FLUSHES_AT_ONCE = 8;

/** Flushes a folder and everything in it to the disk. */
export async function flushTree(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const limit = pLimit(FLUSHES_AT_ONCE);
  await Promise.all([...names, "."].map((name) => limit(flush, join(folder, name))));
}
