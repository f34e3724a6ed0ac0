import {
  arrange,
  changeMedia,
  DONE,
  listMedia,
  notFound,
  parseOrRefuse,
  refusalFor,
  refusalForCount,
  removeMedia,
  reorderMedia,
  uploadFieldsSchema,
  uploadMedia,
  wholeList,
  type MediaKind,
  type Permission,
} from "@memorial/domain";
import { sql } from "kysely";
import type { z } from "zod";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import { authorise, commitOnce, route, type HallContext } from "../lib/http";
import { enqueue } from "../lib/jobs";
import { takeIn, type StoredMedia } from "./intake";
import { receiveUpload, type Upload } from "./intake/receive";
import { playableQueue, prepareQueue } from "./jobs";
import { mediaItemOf, mediaOfHall, type MediaRow } from "./media";

type Fields = z.output<typeof uploadFieldsSchema>;

const permissionFor = (kind: MediaKind): Permission => (kind === "onsite" ? "monitor.control" : "video.edit");

/** Several people add to one set at once. This lines them up until the commit. */
const lockMedia = ({ db }: Context, hallId: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${`media ${hallId}`}, 0))`.execute(db);

async function announce(ctx: Context, hallId: string, kind?: MediaKind): Promise<void> {
  await publish(ctx, { hallId, topic: "media" });
  await publish(ctx, { hallId, topic: kind === "onsite" ? "monitor" : "video" });
  if (kind !== "onsite") await enqueue(ctx, prepareQueue, [{ hallId }]);
}

async function addItem(ctx: Context, fields: Fields, upload: Upload, stored: StoredMedia): Promise<MediaRow> {
  const { hallId } = fields;
  await lockMedia(ctx, hallId);
  const present = await mediaOfHall(ctx, hallId, fields.kind).execute();
  const twin = present.find((row) => row.uploadSha256 === upload.sha256);
  if (twin) return twin;
  const kind = fields.kind === "onsite" ? "onsite" : stored.clip ? "video" : "photo";
  const refusal = refusalForCount([...present, { kind }]);
  if (refusal) throw refusal;

  const row = await ctx.db
    .insertInto("mediaItems")
    .values({
      ...stored,
      hallId,
      kind,
      uploadSha256: upload.sha256,
      fileName: upload.name,
      takenAt: fields.takenAt ? new Date(fields.takenAt) : stored.takenAt,
      clip: stored.clip && JSON.stringify(stored.clip),
      durationSec: stored.clip && Math.max(1, Math.round(stored.clip.seconds)),
      caption: fields.caption || null,
      order: fields.order ?? (present.at(-1)?.order ?? -1) + 1,
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(ctx, hallId, kind);
  if (row.clip) await enqueue(ctx, playableQueue, [{ mediaId: row.id }], { priority: kind === "onsite" ? 1 : 0 });
  return row;
}

/** The item in the path. On-site footage is the staff's to change. */
async function itemToChange({ db, hall, params }: HallContext & { params: { id: string } }): Promise<MediaRow> {
  const row = await db
    .selectFrom("mediaItems")
    .where("id", "=", params.id)
    .selectAll()
    .executeTakeFirstOrThrow(notFound);
  const refusal = refusalFor(permissionFor(row.kind), hall);
  if (refusal) throw refusal;
  return row;
}

async function listOf(ctx: HallContext, kind?: MediaKind) {
  const rows = await mediaOfHall(ctx, ctx.hall.id, kind).execute();
  return wholeList(rows.map((row) => mediaItemOf(ctx, row)));
}

export const mediaRoutes = [
  route(
    uploadMedia,
    "signedIn",
    (ctx) =>
      receiveUpload(ctx, {
        async admit(sent) {
          const fields = parseOrRefuse(uploadFieldsSchema, sent);
          await authorise(ctx, ctx.actor, permissionFor(fields.kind), { halls: fields.hallId });
          return fields;
        },
        async use(upload, fields) {
          const { hallId, kind } = fields;
          const known = await mediaOfHall(ctx, hallId, kind)
            .where("uploadSha256", "=", upload.sha256)
            .executeTakeFirst();
          const outcome = known ?? (await takeIn(ctx, upload));
          return commitOnce(ctx, [fields, upload.sha256], async (tx) => {
            // An upload can take minutes, in which the hall may have been archived.
            await authorise(tx, tx.actor, permissionFor(kind), { halls: hallId });
            return mediaItemOf(tx, "id" in outcome ? outcome : await addItem(tx, fields, upload, outcome));
          });
        },
      }),
    { upload: true },
  ),

  route(listMedia, "hall.read", (ctx) => listOf(ctx, ctx.query.kind)),

  route(changeMedia, "video.edit", async (ctx) => {
    const { id, kind } = await itemToChange(ctx);
    const { caption, order } = ctx.body;
    const row = await ctx.db
      .updateTable("mediaItems")
      .set({ kind, order, caption: caption === "" ? null : caption })
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    await announce(ctx, ctx.hall.id, kind);
    return mediaItemOf(ctx, row);
  }),

  route(reorderMedia, "video.edit", async (ctx) => {
    await lockMedia(ctx, ctx.hall.id);
    const ids = arrange(await mediaOfHall(ctx, ctx.hall.id).execute(), ctx.body.itemIds).map((row) => row.id);
    await ctx.db
      .updateTable("mediaItems")
      .set({ order: sql`array_position(${ids}::uuid[], id) - 1` })
      .where("id", "=", sql<string>`any(${ids}::uuid[])`)
      .execute();
    await announce(ctx, ctx.hall.id);
    return listOf(ctx);
  }),

  route(removeMedia, "video.edit", async (ctx) => {
    const { id, kind } = await itemToChange(ctx);
    await ctx.db.deleteFrom("mediaItems").where("id", "=", id).execute();
    await announce(ctx, ctx.hall.id, kind);
    return DONE;
  }),
];
