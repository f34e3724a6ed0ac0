import { Refusal, type Wording } from "../common";
import { LIMITS } from "../limits";
import type { MediaKind } from "./media";

const MEGABYTES = LIMITS.uploadBytes / 1024 / 1024;
const MEGAPIXELS = LIMITS.picturePixels / 1_000_000;

/** Puts a file's name before a reason, where the name is known. */
export const aboutFile = (name: string | undefined, { ko, en }: Wording): Wording =>
  name ? { ko: `${name}: ${ko}`, en: `${name}: ${en}` } : { ko, en };

/** The length message. */
export const TOO_LONG: Wording = {
  ko: `동영상은 ${LIMITS.clipSeconds}초까지만 넣을 수 있습니다. 사진 앱에서 짧게 자른 뒤 다시 골라 주세요.`,
  en: `Videos can be up to ${LIMITS.clipSeconds} seconds long. Trim it in your photo app and pick it again.`,
};

const DAMAGED: Wording = {
  ko: "파일이 손상되어 읽을 수 없습니다.",
  en: "This file is damaged and can't be read.",
};

const DISK_FULL: Wording = {
  ko: "서버의 저장 공간이 가득 찼습니다. 올리신 사진과 동영상은 그대로 있습니다. 장례식장 직원에게 알려 주세요.",
  en: "The server's disk is full. Everything uploaded so far is safe. Please tell the funeral home's staff.",
};

export const tooLong = (name?: string) => new Refusal(400, "video_too_long", aboutFile(name, TOO_LONG));

export const tooLarge = (name?: string, megabytes = MEGABYTES) =>
  new Refusal(
    413,
    "file_too_large",
    aboutFile(name, { ko: `파일은 ${megabytes}MB까지만 올릴 수 있습니다.`, en: `Files can be up to ${megabytes} MB.` }),
  );

export const tooManyPixels = (name?: string) =>
  new Refusal(
    413,
    "picture_too_large",
    aboutFile(name, {
      ko: `사진은 ${MEGAPIXELS}메가픽셀까지만 넣을 수 있습니다. 크기를 줄여서 다시 올려 주세요.`,
      en: `Pictures can be up to ${MEGAPIXELS} megapixels. Make it smaller and try again.`,
    }),
  );

export const frameTooLarge = (name?: string) =>
  new Refusal(
    413,
    "video_too_large",
    aboutFile(name, { ko: "동영상은 8K 해상도까지만 넣을 수 있습니다.", en: "Videos can be up to 8K in resolution." }),
  );

export const hdrUnsupported = (name?: string) =>
  new Refusal(
    415,
    "hdr_unsupported",
    aboutFile(name, {
      ko: "이 서버에서는 HDR 동영상을 넣을 수 없습니다. 장례식장 직원에게 알려 주세요. (ffmpeg에 zscale 필터가 없습니다.)",
      en: "This server can't take HDR videos, since its ffmpeg has no zscale filter. Please tell the funeral home's staff.",
    }),
  );

export const notMedia = (name?: string) =>
  new Refusal(
    415,
    "not_media",
    aboutFile(name, { ko: "사진이나 동영상 파일이 아닙니다.", en: "This file is not a photo or a video." }),
  );

export const notPicture = (name?: string) =>
  new Refusal(415, "not_media", aboutFile(name, { ko: "사진 파일이 아닙니다.", en: "This file is not a picture." }));

export const damagedFile = (name?: string) => new Refusal(415, "damaged_file", aboutFile(name, DAMAGED));

export function tooMany(kind: MediaKind, most: number): Refusal {
  const wordings: Record<MediaKind, Wording> = {
    photo: { ko: `사진은 ${most}장까지 넣을 수 있습니다.`, en: `You can add up to ${most} photos.` },
    video: { ko: `동영상은 ${most}개까지 넣을 수 있습니다.`, en: `You can add up to ${most} videos.` },
    onsite: {
      ko: `현장 사진과 영상은 ${most}개까지 올릴 수 있습니다.`,
      en: `You can add up to ${most} on-site files.`,
    },
  };
  return new Refusal(400, "too_many_items", wordings[kind]);
}

export const onsiteInFilm = () =>
  new Refusal(400, "onsite_in_film", {
    ko: "현장 사진과 영상은 추모 영상에 넣을 수 없습니다.",
    en: "On-site footage can't be part of the memorial video.",
  });

export const notFailed = () =>
  new Refusal(409, "video_not_failed", {
    ko: "만들기에 실패한 영상만 다시 시도할 수 있습니다.",
    en: "Only a video that failed can be retried.",
  });

export const RENDER_FAILURES = {
  damaged_item: {
    ko: `${DAMAGED.ko} 이 항목을 빼고 다시 만들어 주세요.`,
    en: `${DAMAGED.en} Remove it and create the video again.`,
  },
  missing_item: {
    ko: "서버에서 파일을 찾을 수 없습니다. 이 항목을 빼거나 다시 올려 주세요.",
    en: "Its file is no longer on the server. Remove it or upload it again.",
  },
  disk_full: DISK_FULL,
  renderer: {
    ko: "영상을 만드는 중에 서버에 문제가 생겼습니다. 사진과 동영상은 그대로 있으니 다시 시도해 주세요.",
    en: "The server had a problem while making the video. Your photos and videos are safe, so please try again.",
  },
} satisfies Record<string, Wording>;

export interface RenderFailure {
  reason: keyof typeof RENDER_FAILURES;
  /** The item at fault; its place counts from 1. */
  item?: { id: string; place: number; fileName: string };
}

export function explainRenderFailure({ reason, item }: RenderFailure): Wording {
  const { ko, en } = RENDER_FAILURES[reason];
  if (!item) return { ko, en };
  return { ko: `${item.place}번째 항목(${item.fileName}): ${ko}`, en: `Item ${item.place} (${item.fileName}): ${en}` };
}
