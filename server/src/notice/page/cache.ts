import { negotiate } from "@fastify/accept-negotiator";
import { MINUTE_MS, seoulDay, type LiveTopic } from "@memorial/domain";
import { LRUCache } from "lru-cache";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context } from "../../lib/context";
import type { Events } from "../../lib/events";
import type { RequestContext } from "../../lib/http";
import { sha256 } from "../../lib/secrets";
import { renderPage } from "../../pages";
import { noticePage } from "./notice-page";
import { publishedRow, viewOf } from "./view";

const SHOWN_TOPICS = new Set<LiveTopic>(["hall", "notice", "condolences", "video"]);

interface ReadyPage {
  headers: Record<string, string> & { etag: string };
  plain: Buffer;
  gzipped: Buffer;
}

interface Entry {
  /** Unknown until the notice has been read. */
  hallId?: string;
  /** Accounts and numbers leave the page at a midnight. */
  day: string;
  page: Promise<ReadyPage>;
}

function openCache(events: Events) {
  const entries = new LRUCache<string, Entry>({ max: 200, ttl: MINUTE_MS });
  events.onGap(() => entries.clear());
  events.onFuneralHome(() => entries.clear());
  events.onAnyHall(({ hallId, topic }) => {
    if (!SHOWN_TOPICS.has(topic)) return;
    for (const [slug, entry] of [...entries]) if ((entry.hallId ?? hallId) === hallId) entries.delete(slug);
  });
  return entries;
}

const caches = new WeakMap<Events, ReturnType<typeof openCache>>();

async function prepare(ctx: Context, slug: string, onRead?: (hallId: string) => void): Promise<ReadyPage> {
  const row = await publishedRow(ctx, slug);
  onRead?.(row.hallId);
  const { html, headers } = renderPage(ctx.settings.publicUrl, noticePage(await viewOf(ctx, row)));
  const plain = Buffer.from(html);
  return {
    headers: { ...headers, etag: `W/"${sha256(html)}"`, "cache-control": "private, no-cache", vary: "accept-encoding" },
    plain,
    gzipped: await promisify(gzip)(plain),
  };
}

async function currentPage(ctx: Context, slug: string): Promise<ReadyPage> {
  const cache = caches.get(ctx.events) ?? openCache(ctx.events);
  caches.set(ctx.events, cache);
  // Hearing first of every change committed so far is what makes a kept page as fresh as a new one, in any process.
  if (!(await ctx.events.caughtUp())) return prepare(ctx, slug);

  const day = seoulDay(ctx.clock.now());
  const kept = cache.get(slug);
  if (kept?.day === day) return kept.page;
  const entry: Entry = { day, page: prepare(ctx, slug, (hallId) => (entry.hallId = hallId)) };
  cache.set(slug, entry);
  entry.page.catch(() => cache.delete(slug));
  return entry.page;
}

/** The public page, rendered and compressed once for each change. */
export async function cachedPageAnswer(ctx: RequestContext, slug: string): Promise<Buffer | string> {
  const { request, reply } = ctx;
  const page = await currentPage(ctx, slug);
  reply.headers(page.headers);
  if (request.headers["if-none-match"] === page.headers.etag) {
    reply.code(304);
    return "";
  }
  if (!negotiate(request.headers["accept-encoding"] ?? "", ["gzip"])) return page.plain;
  reply.header("content-encoding", "gzip");
  return page.gzipped;
}
