// Reads a KeepsakeOrder from standard input and writes its file to standard output.
import type { KeepsakeFormat } from "@memorial/domain";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { connectDatabase } from "../../lib/database/connect";
import { createLog } from "../../lib/log";
import { readWholeRecord } from "../queries";
import type { KeepsakeContents, KeepsakeOrder } from "./contents";

type Writer = (contents: KeepsakeContents) => NodeJS.ReadableStream;

const WRITERS: Record<KeepsakeFormat, () => Promise<Writer>> = {
  xlsx: async () => (await import("./guest-list")).writeGuestList,
  pdf: async () => (await import("./book")).writeBook,
  zip: async () => (await import("./archive")).writeArchive,
};

const { format, databaseUrl, ...order } = (await json(process.stdin)) as KeepsakeOrder;
const { db } = connectDatabase(databaseUrl, createLog("silent"));
const [records, write] = await Promise.all([readWholeRecord({ db }, order.notice.hallId), WRITERS[format]()]);
await db.destroy();
await pipeline(write({ ...order, records }), process.stdout);
