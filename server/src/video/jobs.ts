import { DEFAULT_MUSIC_ID } from "@memorial/domain";
import { setTimeout as sleep } from "node:timers/promises";
import { transact } from "../lib/context";
import { publish } from "../lib/events";
import type { Queue } from "../lib/jobs";
import { storedPath } from "../lib/storage";
import { planOf, readNoticeFacts, snapshotOf } from "./contents";
import { mediaOfHall } from "./media";
import { renderVideo } from "./render-video";
import { planPlayable, type Piece } from "./render/plan";
import { URGENCY } from "./render/scheduler";
import { studioOf } from "./render/studio";

// A job mostly waits for its pieces. The studio, not the queue, limits the work.
const JOBS_AT_ONCE = 32;
// Longer than the gap between two uploads, of which one may be a clip.
const PAUSE_MS = 3000;

export const renderQueue: Queue<{ videoId: string }> = {
  name: "video-render",
  concurrency: JOBS_AT_ONCE,
  retries: 4,
  run: (ctx, { videoId }, attempt) => renderVideo(ctx, videoId, attempt),
};

const preparations = new Map<string, AbortController>();

/** Renders the hall's present arrangement into the cache, so that Create finds little left to do. */
export const prepareQueue: Queue<{ hallId: string }> = {
  name: "video-prepare",
  concurrency: JOBS_AT_ONCE,
  retries: 1,

  async run(ctx, { hallId }, attempt) {
    const preparation = new AbortController();
    const giveUp = () => preparation.abort();
    preparations.get(hallId)?.abort();
    preparations.set(hallId, preparation);
    attempt.signal.addEventListener("abort", giveUp);
    try {
      const items = (await mediaOfHall(ctx, hallId).execute()).map(snapshotOf);
      if (items.length === 0) return;
      const videos = ctx.db.selectFrom("memorialVideos").where("hallId", "=", hallId).orderBy("seq", "desc");
      const { musicId = DEFAULT_MUSIC_ID } = (await videos.select("musicId").limit(1).executeTakeFirst()) ?? {};
      const { opening } = await readNoticeFacts(ctx, hallId);
      const { segments, sound, poster } = planOf(ctx, { opening, items, musicId });
      const wish = { hallId, urgency: URGENCY.expected, signal: preparation.signal };
      const make = (pieces: Piece[]) => studioOf(ctx, attempt.signal).withPieces(pieces, wish, () => Promise.resolve());
      // The next upload or move would spoil cross-fades and sound, so they wait for a pause.
      await Promise.all([make(segments.filter(({ next }) => !next)), sleep(PAUSE_MS, null, { signal: wish.signal })]);
      await make([sound, ...segments, poster]);
    } catch (error) {
      const wasSuperseded = preparations.get(hallId) !== preparation;
      if (!wasSuperseded) throw error;
    } finally {
      attempt.signal.removeEventListener("abort", giveUp);
      if (preparations.get(hallId) === preparation) preparations.delete(hallId);
    }
  },
};

/** Makes the copy of a clip that is served: upright, without a location, and playable in any browser. */
export const playableQueue: Queue<{ mediaId: string }> = {
  name: "video-playable",
  concurrency: JOBS_AT_ONCE,
  retries: 12,
  retryDelaySeconds: 10,

  async run(ctx, { mediaId }, { signal }) {
    const item = await ctx.db.selectFrom("mediaItems").where("id", "=", mediaId).selectAll().executeTakeFirst();
    if (!item?.clip || !item.sourceKey || item.storageKey) return;
    const { hallId, kind } = item;
    const wish = { hallId, urgency: kind === "onsite" ? URGENCY.awaited : URGENCY.spare, signal };
    const cut = planPlayable(storedPath(ctx.settings, item.sourceKey), item.clip);
    const storageKey = await studioOf(ctx, signal).render(ctx, cut, wish);
    await transact(ctx, async (tx) => {
      await tx.db.updateTable("mediaItems").set({ storageKey }).where("id", "=", mediaId).execute();
      await publish(tx, { hallId, topic: "media" });
      if (kind === "onsite") await publish(tx, { hallId, topic: "monitor" });
    });
  },
};
