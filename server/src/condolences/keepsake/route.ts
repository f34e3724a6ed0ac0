import { exportKeepsake, keepsakeFileName, LIMITS, MINUTE_MS, tooOften, type KeepsakeFormat } from "@memorial/domain";
import { sql } from "kysely";
import { spawn } from "node:child_process";
import { PassThrough, type Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { route, type HallContext } from "../../lib/http";
import { packagePath } from "../../lib/package-path";
import { SPREADSHEET_TYPE } from "../../lib/spreadsheet";
import { readNotice } from "../../notice";
import { filesOf, type KeepsakeOrder } from "./contents";
import { findMedia } from "./media";

const TYPES: Record<KeepsakeFormat, string> = {
  xlsx: SPREADSHEET_TYPE,
  pdf: "application/pdf",
  zip: "application/zip",
};

// Measured on ordinary messages. They only pace the progress bar.
const BYTES: Record<KeepsakeFormat, { base: number; aRecord: number; aByteOfText: number }> = {
  xlsx: { base: 7000, aRecord: 45, aByteOfText: 0.1 },
  pdf: { base: 110_000, aRecord: 100, aByteOfText: 0.4 },
  zip: { base: 4000, aRecord: 48, aByteOfText: 0.12 },
};

const RETRY_AFTER_SECONDS = 5;
const STALLED_MS = 2 * MINUTE_MS;
const underWay = new Set<KeepsakeOrder>();

async function estimateLength({ db, hall }: HallContext, { format, media }: KeepsakeOrder): Promise<number> {
  const { records, textBytes } = await db
    .selectFrom("condolences")
    .where("hallId", "=", hall.id)
    .select([sql<number>`count(*)`.as("records"), sql<number>`coalesce(sum(octet_length(body)), 0)`.as("textBytes")])
    .executeTakeFirstOrThrow();
  const files = { xlsx: [], pdf: [media.portrait], zip: filesOf(media) }[format];
  const { base, aRecord, aByteOfText } = BYTES[format];
  const written = Math.round(base + records * aRecord + textBytes * aByteOfText);
  return files.reduce((sum, file) => sum + (file?.bytes ?? 0), written);
}

/** Writes the file in a process of its own, so that neither its time nor its memory is the API's. */
function writeApart(order: KeepsakeOrder): Readable {
  const ofThisHall = [...underWay].filter(({ notice }) => notice.hallId === order.notice.hallId);
  if (underWay.size >= LIMITS.exportsAtOnce.aProcess || ofThisHall.length >= LIMITS.exportsAtOnce.aHall) {
    throw tooOften(RETRY_AFTER_SECONDS);
  }
  const writer = spawn(process.execPath, ["--optimize-for-size", packagePath("dist/server/keepsake.child.js")], {
    env: { ...process.env, MALLOC_ARENA_MAX: "1" },
  });
  underWay.add(order);
  const file = new PassThrough().once("close", () => {
    underWay.delete(order);
    writer.kill();
    writer.stdout.destroy();
  });
  const complaint = text(writer.stderr).catch(String);

  writer.on("error", (error) => file.destroy(error));
  writer.stdin.on("error", (error) => file.destroy(error)).end(JSON.stringify(order));
  // The answer ends only after a clean exit, so that a cut-off file is never taken for a whole one.
  writer.stdout.pipe(file, { end: false });
  writer.once("close", (code) => {
    if (code === 0) file.end();
    else void complaint.then((reason) => file.destroy(new Error(`The keepsake was not written: ${reason}`)));
  });
  return file;
}

export const keepsakeRoute = route(exportKeepsake, "hall.read", async (ctx) => {
  const { databaseUrl, language, query, reply } = ctx;
  const notice = await readNotice(ctx, ctx.hall.id);
  const media = await findMedia(ctx, notice);
  const order = { ...query, language, databaseUrl, madeAt: ctx.clock.now().toISOString(), notice, media };
  const estimate = await estimateLength(ctx, order);
  const file = writeApart(order);

  const name = encodeURIComponent(keepsakeFileName(notice.deceasedName, query.format, language));
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
  reply.headers({
    "content-type": TYPES[query.format],
    "content-disposition": `attachment; filename="keepsake.${query.format}"; filename*=UTF-8''${name}`,
    "x-estimated-length": estimate,
  });
  return file;
});
