import { LIMITS } from "@memorial/domain";

/** Reads a whole-hall answer a page at a time, so that a very large hall never holds up the server. */
export async function everyPage<Page extends { nextCursor?: string | null }>(
  read: (paging: { limit: number; cursor?: string }) => Promise<Page>,
): Promise<[Page, ...Page[]]> {
  const limit = LIMITS.briefPageSize;
  const pages: [Page, ...Page[]] = [await read({ limit })];
  for (let cursor = pages[0].nextCursor; cursor; cursor = pages.at(-1)?.nextCursor)
    pages.push(await read({ limit, cursor }));
  return pages;
}
