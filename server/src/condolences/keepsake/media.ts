import type { Notice } from "@memorial/domain";
import { sql } from "kysely";
import { stat } from "node:fs/promises";
import { extname } from "node:path";
import type { Context } from "../../lib/context";
import { storedPath } from "../../lib/storage";
import type { KeptFile, KeptMedia } from "./contents";

const FOLDERS = { photo: "photos", video: "clips", onsite: "funeral" };
const PICTURE = /\.(jpe?g|png|webp|gif|avif)$/;

/** The portrait, the notice's video or else the latest one, and every photo and clip in the family's order. */
export async function findMedia({ db, settings, log }: Context, { hallId, videoId }: Notice): Promise<KeptMedia> {
  const missing: string[] = [];

  async function kept(key: string | null | undefined, stem: string, caption: string | null = null) {
    if (!key) return undefined;
    const [path, name] = [storedPath(settings, key), stem + extname(key)];
    try {
      return { path, name, caption, bytes: (await stat(path)).size, isVideo: !PICTURE.test(key) } satisfies KeptFile;
    } catch (err) {
      log.error({ err }, "a stored file is missing from a keepsake");
      missing.push(name);
      return undefined;
    }
  }

  const notice = await db.selectFrom("notices").where("hallId", "=", hallId).select("portraitKey").executeTakeFirst();
  const video = await db
    .selectFrom("memorialVideos")
    .where("hallId", "=", hallId)
    .where("state", "=", "ready")
    .select("outputKey")
    .orderBy(sql`id = ${videoId}`, "desc")
    .orderBy("seq", "desc")
    .executeTakeFirst();
  const items = await db
    .selectFrom("mediaItems")
    .where("hallId", "=", hallId)
    .select(["kind", "storageKey", "caption"])
    .orderBy(sql`kind = 'onsite'`)
    .orderBy("order")
    .orderBy("seq")
    .execute();

  const album = await Promise.all(
    items.map(({ kind, storageKey, caption }, index) =>
      kept(storageKey, `${FOLDERS[kind]}/${String(index + 1).padStart(3, "0")}`, caption),
    ),
  );
  return {
    portrait: await kept(notice?.portraitKey, "portrait"),
    video: await kept(video?.outputKey, "memorial-video"),
    album: album.filter((file) => file !== undefined),
    missing,
  };
}
