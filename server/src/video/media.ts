import type { MediaItem } from "@memorial/domain";
import type { Selectable } from "kysely";
import type { Context } from "../lib/context";
import type { Tables } from "../lib/database";
import { fileUrl } from "../lib/signed-url";

export type MediaRow = Selectable<Tables["mediaItems"]>;

/** The film's items in their order, or the room display's footage. */
export const mediaOfHall = ({ db }: Context, hallId: string, kind?: string) =>
  db
    .selectFrom("mediaItems")
    .where("hallId", "=", hallId)
    .where("kind", kind === "onsite" ? "=" : "!=", "onsite")
    .selectAll()
    .orderBy("order")
    .orderBy("seq");

/** The file that the renderer reads. */
export const sourceKeyOf = (row: MediaRow): string => row.sourceKey ?? row.storageKey ?? "";

export const mediaItemOf = (ctx: Context, row: MediaRow): MediaItem => ({
  ...row,
  storageKey: sourceKeyOf(row),
  thumbnailUrl: fileUrl(ctx, row.thumbnailKey),
  url: fileUrl(ctx, row.storageKey),
});
