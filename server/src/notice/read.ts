import { detailsUntilOf, notFound, type Notice } from "@memorial/domain";
import type { Context } from "../lib/context";
import { sha256 } from "../lib/secrets";
import { fileUrl, signedUrl } from "../lib/signed-url";
import { readFuneralHome } from "../settings";

export const noticeRows = ({ db }: Context) =>
  db
    .selectFrom("notices")
    .innerJoin("halls", "halls.id", "notices.hallId")
    .selectAll("notices")
    .select(["halls.deceasedName", "halls.room", "halls.startDate", "halls.endDate", "halls.status"]);

export const readNoticeRow = (ctx: Context, hallId: string) =>
  noticeRows(ctx).where("notices.hallId", "=", hallId).executeTakeFirstOrThrow(notFound);
export type NoticeRow = Awaited<ReturnType<typeof readNoticeRow>>;

export const pagePathOf = (slug: string) => `/n/${slug}`;
export const previewPathOf = (slug: string) => `/n/${slug}/preview`;

/** Null while the notice is a draft. */
export const publicUrlOf = ({ settings }: Context, { state, publicSlug }: Pick<NoticeRow, "state" | "publicSlug">) =>
  state === "published" ? settings.publicUrl + pagePathOf(publicSlug) : null;

/** Changes with whatever the card shows, so that a chat app fetches it again. */
export const cardVersionOf = ({ deceasedName, title, faith, portraitKey }: NoticeRow): string =>
  sha256(JSON.stringify([deceasedName, title, faith, portraitKey])).slice(0, 10);

export async function noticeOf(ctx: Context, row: NoticeRow): Promise<Notice> {
  const { stamps, portraitKey, extendedUntil, firstPublishedAt, status, ...shown } = row;
  const publicUrl = publicUrlOf(ctx, row);
  return {
    ...shown,
    funeralHome: await readFuneralHome(ctx),
    portraitUrl: fileUrl(ctx, portraitKey),
    publicUrl,
    cardUrl: publicUrl && `${publicUrl}/card.jpg?v=${cardVersionOf(row)}`,
    previewUrl: signedUrl(ctx, previewPathOf(row.publicSlug)),
    detailsUntil: detailsUntilOf(row.endDate, extendedUntil),
    replaced: [],
  };
}

export const readNotice = async (ctx: Context, hallId: string): Promise<Notice> =>
  noticeOf(ctx, await readNoticeRow(ctx, hallId));
