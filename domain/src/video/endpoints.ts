import { z } from "zod";
import { doneSchema, endpoint, idSchema, listOf, listQuerySchema } from "../common";
import { LIMITS } from "../limits";
import { memorialVideoSchema, newVideoSchema, videoPriceSchema } from "./film";
import { mediaChangesSchema, mediaItemSchema } from "./media";
import { musicTrackSchema } from "./music";

export const uploadMedia = endpoint({
  method: "POST",
  path: "/media",
  summary:
    "Upload a photo or a clip as multipart: `hallId`, `kind`, `order`, `caption?`, `takenAt?`, then `file`. " +
    "A file that the hall already has answers with its item",
  response: mediaItemSchema,
  status: 201,
});

export const listMedia = endpoint({
  method: "GET",
  path: "/halls/:id/media",
  summary: "All of the film's photos and clips in their order, or with `kind=onsite` the room display's footage",
  query: z.object({ kind: z.literal("onsite").optional() }),
  response: listOf(mediaItemSchema),
});

export const changeMedia = endpoint({
  method: "PATCH",
  path: "/media/:id",
  summary: "Change an item's caption or order",
  body: mediaChangesSchema,
  response: mediaItemSchema,
});

export const reorderMedia = endpoint({
  method: "PUT",
  path: "/halls/:id/media/order",
  summary:
    "Arrange the film's items. Those left out follow in their present order; those removed meanwhile are skipped",
  body: z.object({ itemIds: z.array(idSchema).max(LIMITS.pageSize.max) }),
  response: listOf(mediaItemSchema),
});

export const removeMedia = endpoint({
  method: "DELETE",
  path: "/media/:id",
  summary: "Remove an item. Videos that were made with it stay as they are",
  response: doneSchema,
});

export const listMusic = endpoint({
  method: "GET",
  path: "/music",
  summary: "The built-in tracks, the preselected one first",
  response: listOf(musicTrackSchema),
});

export const createVideo = endpoint({
  method: "POST",
  path: "/videos",
  summary: "Queue a memorial video",
  body: newVideoSchema,
  response: memorialVideoSchema,
  status: 201,
});

export const getVideo = endpoint({
  method: "GET",
  path: "/videos/:id",
  summary: "A video's state and progress",
  response: memorialVideoSchema,
});

export const retryVideo = endpoint({
  method: "POST",
  path: "/videos/:id/retry",
  summary: "Queue a failed video again",
  response: memorialVideoSchema,
});

export const listVideos = endpoint({
  method: "GET",
  path: "/halls/:id/videos",
  summary: "The hall's videos, newest first",
  query: listQuerySchema,
  response: listOf(memorialVideoSchema),
});

export const getVideoPrice = endpoint({
  method: "GET",
  path: "/halls/:id/video-price",
  summary: "What the memorial video adds to the funeral bill",
  response: videoPriceSchema,
});
