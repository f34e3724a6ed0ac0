import {
  createVideo,
  getVideo,
  getVideoPrice,
  listMusic,
  listVideos,
  MUSIC,
  musicIdSchema,
  notFailed,
  onsiteInFilm,
  refusalForPrice,
  RENDER_FAILURES,
  retryVideo,
  runningSeconds,
  sameValue,
  wholeList,
  type MusicId,
} from "@memorial/domain";
import { routesAbout, seatAt } from "../route";
import { byId, newRow, page, refuseIf, type Hall, type Store } from "../store";
import { mediaOf } from "./media";
import { isSold, priceDue, sellOnce } from "./sales";

const route = routesAbout("video");

const PROGRESS_A_STEP = 34;
/** A film fails while one of its items has this caption, so that a failure and its retry can be tried. */
const FAILING_CAPTION = "fail";
const QUEUED = { state: "queued", progress: 0, error: null } as const;

const musicUrl = (store: Store, id: MusicId) => `${store.url}/music/${id}.m4a`;

const videoOf = (hall: Hall, video: Hall["videos"][number]) => ({
  ...video,
  isNoticeVideo: hall.notice.videoId === video.id,
  itemsOutdated: !sameValue(
    video.itemIds,
    mediaOf(hall).map(({ id }) => id),
  ),
});

/** Nothing is rendered: the finished film is its music, with its first picture as the poster. */
export function advanceRenders(store: Store, hall: Hall) {
  for (const video of hall.videos.filter(({ state }) => state === "queued" || state === "rendering")) {
    const items = hall.media.filter(({ id }) => video.itemIds.includes(id));
    const progress = Math.min(100, video.progress + PROGRESS_A_STEP);
    if (items.some(({ caption }) => caption === FAILING_CAPTION)) {
      Object.assign(video, { state: "failed", error: RENDER_FAILURES.renderer.ko });
    } else if (progress < 100) {
      Object.assign(video, { state: "rendering", progress });
    } else {
      const film = {
        outputKey: video.id,
        url: musicUrl(store, video.musicId),
        posterUrl: items[0]?.thumbnailUrl ?? null,
      };
      Object.assign(video, film, { state: "ready", progress });
      sellOnce(store, hall, "video");
    }
    store.publish(hall, "video", video.state === "ready" ? "video_ready" : undefined);
  }
}

export const videoRoutes = [
  route(listMusic, "signedIn", ({ store, language }) =>
    wholeList(
      musicIdSchema.options.map((id) => ({
        id,
        title: MUSIC[id].title[language],
        description: MUSIC[id].description[language],
        url: musicUrl(store, id),
      })),
    ),
  ),
  route(createVideo, "signedIn", (call) => {
    const { hall } = seatAt(call, call.body.hallId, "video.edit");
    const items = call.body.itemIds.map((id) => byId(hall.media, id));
    if (items.some(({ kind }) => kind === "onsite")) throw onsiteInFilm();
    refuseIf(refusalForPrice(priceDue(call.store, hall, "video"), call.body.expectedPrice));
    const unmade = { failedItemId: null, outputKey: null, url: null, posterUrl: null, openingOutdated: false };
    const video = { ...newRow(), ...call.body, ...QUEUED, ...unmade, durationSec: runningSeconds(items) };
    hall.videos.unshift(video);
    call.store.publish(hall, "video");
    return videoOf(hall, video);
  }),
  route(getVideo, "hall.read", ({ hall, params }) => videoOf(hall, byId(hall.videos, params.id))),
  route(retryVideo, "video.edit", ({ hall, params }) => {
    const video = byId(hall.videos, params.id);
    if (video.state !== "failed") throw notFailed();
    return videoOf(hall, Object.assign(video, QUEUED));
  }),
  route(listVideos, "hall.read", ({ hall, query }) =>
    page(
      hall.videos.map((video) => videoOf(hall, video)),
      query,
    ),
  ),
  route(getVideoPrice, "hall.read", ({ store, hall }) => ({
    price: priceDue(store, hall, "video"),
    charged: isSold(hall, "video"),
  })),
];
