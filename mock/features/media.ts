import {
  arrange,
  changeMedia,
  damagedFile,
  DONE,
  listMedia,
  notMedia,
  parseOrRefuse,
  refusalForCount,
  refusalForFile,
  removeMedia,
  reorderMedia,
  uploadFieldsSchema,
  uploadMedia,
  wholeList,
  type MediaItem,
} from "@memorial/domain";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import sharp from "sharp";
import { keepFile, readUpload } from "../files";
import { routesAbout, seatAt } from "../route";
import { byId, newRow, refuseIf, type Hall } from "../store";

const route = routesAbout("media");

export const mediaOf = (hall: Hall, onsite = false) =>
  hall.media.filter(({ kind }) => (kind === "onsite") === onsite).sort((one, other) => one.order - other.order);

async function measureClip(bytes: Buffer, name: string) {
  const clip = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const facts = Promise.all([clip.getFirstTimestamp(), clip.computeDuration(), clip.getPrimaryVideoTrack()]);
  const [start, end, picture] = await facts.catch(() => Promise.reject(damagedFile(name)));
  const seconds = end - Math.max(0, start);
  if (!picture) throw notMedia(name);
  refuseIf(refusalForFile({ name, seconds }));
  const [width, height] = await Promise.all([picture.getDisplayWidth(), picture.getDisplayHeight()]);
  return { width, height, durationSec: Math.max(1, Math.round(seconds)) };
}

async function measure({ type, bytes, name }: Awaited<ReturnType<typeof readUpload>>) {
  if (type.startsWith("video/")) return measureClip(bytes, name);
  if (!type.startsWith("image/")) throw notMedia(name);
  const { autoOrient } = await sharp(bytes)
    .metadata()
    .catch(() => Promise.reject(damagedFile(name)));
  return { ...autoOrient, durationSec: null };
}

export const mediaRoutes = [
  route(uploadMedia, "signedIn", async (call) => {
    const upload = await readUpload(call.request);
    const { hallId, kind, order, caption, takenAt } = parseOrRefuse(uploadFieldsSchema, upload.fields);
    const onsite = kind === "onsite";
    const { hall } = seatAt(call, hallId, onsite ? "monitor.control" : "video.edit");
    const size = await measure(upload);
    const { key, url } = keepFile(call.store, upload);
    const siblings = mediaOf(hall, onsite);
    const twin = siblings.find(({ storageKey }) => storageKey === key);
    if (twin) return twin;
    const item: MediaItem = {
      ...newRow(),
      ...size,
      hallId,
      url,
      storageKey: key,
      fileName: upload.name,
      kind: onsite ? kind : size.durationSec ? "video" : "photo",
      order: order ?? (siblings.at(-1)?.order ?? -1) + 1,
      caption: caption || null,
      takenAt: takenAt ?? null,
      thumbnailUrl: size.durationSec ? `${call.store.url}/pictures/card-mountains.jpg` : url,
    };
    refuseIf(refusalForCount([...hall.media, item]));
    hall.media.push(item);
    call.store.publish(hall, "media");
    return item;
  }),
  route(listMedia, "hall.read", ({ hall, query }) => wholeList(mediaOf(hall, query.kind === "onsite"))),
  route(changeMedia, "video.edit", ({ hall, params, body }) => {
    const item = Object.assign(byId(hall.media, params.id), body);
    item.caption ||= null;
    return item;
  }),
  route(reorderMedia, "video.edit", ({ hall, body }) =>
    wholeList(arrange(mediaOf(hall), body.itemIds).map((item, order) => Object.assign(item, { order }))),
  ),
  route(removeMedia, "video.edit", ({ hall, params }) => {
    hall.media = hall.media.filter(({ id }) => id !== params.id);
    return DONE;
  }),
];
