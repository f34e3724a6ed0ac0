import {
  countCharacters,
  notFound,
  seoulDay,
  showsDetails,
  type List,
  type Notice,
  type PublicMessage,
} from "@memorial/domain";
import { countPublicMessages, listPublicMessages } from "../../condolences";
import type { Context } from "../../lib/context";
import { qrDataUrl } from "../../lib/qr";
import { fileUrl } from "../../lib/signed-url";
import { noticeOf, noticeRows, pagePathOf, type NoticeRow } from "../read";

const SLUG = /^[\w-]{1,64}$/;
const MESSAGES_A_PAGE = 20;
// Keeps the page small on a slow connection, however long the messages are.
const MESSAGE_CHARACTERS_A_PAGE = 3000;

export async function rowOfSlug(ctx: Context, slug: string): Promise<NoticeRow> {
  if (!SLUG.test(slug)) throw notFound();
  return noticeRows(ctx).where("publicSlug", "=", slug).executeTakeFirstOrThrow(notFound);
}

/** A draft looks just like a link that never existed. */
export async function publishedRow(ctx: Context, slug: string): Promise<NoticeRow> {
  const row = await rowOfSlug(ctx, slug);
  if (row.state !== "published") throw notFound();
  return row;
}

export async function videoFilesOf({ db }: Context, { videoId }: NoticeRow) {
  if (!videoId) return undefined;
  return db
    .selectFrom("memorialVideos")
    .where("id", "=", videoId)
    .select(["outputKey", "posterKey"])
    .executeTakeFirst();
}

export async function messagePage(ctx: Context, hallId: string, cursor?: string): Promise<List<PublicMessage>> {
  const page = await listPublicMessages(ctx, hallId, { limit: MESSAGES_A_PAGE, cursor });
  let characters = 0;
  const limit = page.items.findIndex(({ body }) => (characters += countCharacters(body)) > MESSAGE_CHARACTERS_A_PAGE);
  return limit > 0 ? listPublicMessages(ctx, hallId, { limit, cursor }) : page;
}

/** All that the page may show. Accounts and phone numbers that it must drop are not in it. */
export interface NoticeView {
  notice: Notice;
  path: string;
  isOver: boolean;
  isArchived: boolean;
  portrait: string | null;
  video: string | null;
  poster: string | null;
  qrCode: string | null;
  messages: List<PublicMessage>;
  messageCount: number;
}

export async function viewOf(ctx: Context, row: NoticeRow): Promise<NoticeView> {
  const [notice, video, messages, messageCount] = await Promise.all([
    noticeOf(ctx, row),
    videoFilesOf(ctx, row),
    messagePage(ctx, row.hallId),
    countPublicMessages(ctx, row.hallId),
  ]);
  const path = pagePathOf(row.publicSlug);
  const detailed = showsDetails(notice, row.status, seoulDay(ctx.clock.now()));
  // A published page's files live under its link, and so end with it.
  const urlOf = (key: string | null = null) => (notice.publicUrl ? key && `${path}/files/${key}` : fileUrl(ctx, key));
  return {
    notice: {
      ...notice,
      accounts: detailed && !notice.declinesMoney ? notice.accounts : [],
      mourners: detailed ? notice.mourners : notice.mourners.map((mourner) => ({ ...mourner, phone: null })),
    },
    path,
    isOver: row.status !== "active" || !detailed,
    isArchived: row.status === "archived",
    portrait: urlOf(row.portraitKey),
    video: urlOf(video?.outputKey),
    poster: urlOf(video?.posterKey),
    qrCode: notice.publicUrl && (await qrDataUrl(notice.publicUrl)),
    messages,
    messageCount,
  };
}
