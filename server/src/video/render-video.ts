import type { RenderFailure } from "@memorial/domain";
import type { Updateable } from "kysely";
import { readFile } from "node:fs/promises";
import { raiseAlert } from "../lib/alerts";
import { transact, type Context } from "../lib/context";
import type { Tables } from "../lib/database";
import { publish } from "../lib/events";
import type { Attempt } from "../lib/jobs";
import { storeBytes, storedPath } from "../lib/storage";
import { recordAddOnSale } from "../sales";
import { planOf, type Contents } from "./contents";
import { faultOf, type RenderFault } from "./render/faults";
import { URGENCY } from "./render/scheduler";
import { studioOf } from "./render/studio";

// The rest is the join, which takes about a second.
const PERCENT_FOR_PIECES = 98;
const PROGRESS_EVERY_MS = 500;
/** Each mended caption makes a whole new file, so only the newest stay, beside the notice's. */
const KEPT_VIDEOS = 10;

type Video = Contents & { id: string; hallId: string; price: number };

/** Changes a video that is not finished yet, tells its hall, and returns it. A repeated job finds nothing to change. */
function advance(ctx: Context, id: string, changes: Updateable<Tables["memorialVideos"]>) {
  return transact(ctx, async (tx) => {
    const video = await tx.db
      .updateTable("memorialVideos")
      .set(changes)
      .where("id", "=", id)
      .where("state", "in", ["queued", "rendering"])
      .returningAll()
      .executeTakeFirst();
    if (video) await publish(tx, { hallId: video.hallId, topic: "video", id });
    return video;
  });
}

/** Saves the percentage now and then, one write after another, so that it never goes back. */
function progressKeeper(ctx: Context, id: string) {
  let [percent, saved] = [0, 0];
  let saving: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => {
    if (percent === saved) return;
    saved = percent;
    saving = saving.then(() => advance(ctx, id, { progress: saved })).catch((err: unknown) => ctx.log.warn({ err }));
  }, PROGRESS_EVERY_MS);
  return {
    onProgress: (share: number) => void (percent = Math.floor(share * PERCENT_FOR_PIECES)),
    stop: () => clearInterval(timer),
  };
}

async function dropOldVideos({ db }: Context, hallId: string): Promise<void> {
  const ready = db.selectFrom("memorialVideos").where("hallId", "=", hallId).where("state", "=", "ready");
  await db
    .deleteFrom("memorialVideos")
    .where("id", "in", ready.select("id").orderBy("seq", "desc").offset(KEPT_VIDEOS))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("notices").whereRef("notices.videoId", "=", "memorialVideos.id").select("notices.id"))),
    )
    .execute();
}

async function produce(ctx: Context, video: Video, signal: AbortSignal): Promise<void> {
  const { id, hallId } = video;
  const studio = studioOf(ctx, signal);
  const { poster, ...cut } = planOf(ctx, video);
  const wish = { hallId, urgency: URGENCY.awaited, signal };
  const { onProgress, stop } = progressKeeper(ctx, id);
  const [outputKey, posterKey] = await Promise.all([
    studio.render(ctx, cut, { ...wish, onProgress }),
    studio.withPieces([poster], wish, async () => storeBytes(ctx, await readFile(studio.pathOf(poster)), "jpg")),
  ]).finally(stop);

  await transact(ctx, async (tx) => {
    if (!(await advance(tx, id, { state: "ready", progress: 100, outputKey, posterKey }))) return;
    await tx.db.deleteFrom("videoSources").where("videoId", "=", id).execute();
    await recordAddOnSale(tx.db, hallId, "video", tx.clock.now(), video.price);
    await dropOldVideos(tx, hallId);
    await raiseAlert(tx, { hallId, topic: "video", id, alert: "video_ready" });
  });
}

function failureOf(ctx: Context, { items }: Video, { reason, file }: RenderFault): RenderFailure {
  const index = items.findIndex(({ key }) => storedPath(ctx.settings, key) === file);
  const item = items[index];
  return { reason, item: item && { id: item.id, place: index + 1, fileName: item.fileName } };
}

export async function renderVideo(ctx: Context, id: string, { signal, isLast }: Attempt): Promise<void> {
  const fail = (failure: RenderFailure) => advance(ctx, id, { state: "failed", error: JSON.stringify(failure) });
  // The last attempt only gives up. If it crashed like those before it, the video would stay "rendering" for good.
  if (isLast) return void (await fail({ reason: "renderer" }));
  const video = await advance(ctx, id, { state: "rendering" });
  if (!video) return;
  try {
    await produce(ctx, video, signal);
  } catch (error) {
    const fault = faultOf(error);
    // A killed process or a piece that another process evicted is worth another try, which keeps what is done.
    if (signal.aborted || fault.reason === "renderer") throw error;
    ctx.log.warn({ err: error, video: id }, "render failed");
    // The cache is the one thing that can be given up, and the database needs room to record the failure.
    if (fault.reason === "disk_full") await studioOf(ctx, signal).trim(0);
    await fail(failureOf(ctx, video, fault));
  }
}
