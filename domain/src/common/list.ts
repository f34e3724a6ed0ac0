import { z } from "zod";
import { LIMITS } from "../limits";
import type { Endpoint } from "./endpoint";
import { line } from "./text";
import { parseQuery } from "./validation";

export const idSchema = z.guid().overwrite((id) => id.toLowerCase());

/** The query of every list. Extend it with the list's own filters. */
export const listQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize.max).default(LIMITS.pageSize.usual),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type ListQuery = z.output<typeof listQuerySchema>;

/** The query of a list of brief rows, whose pages are larger. With no limit, it comes whole. */
export const briefListQuerySchema = listQuerySchema.extend({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.briefPageSize).optional(),
});
export type BriefListQuery = z.output<typeof briefListQuerySchema>;

export const searchSchema = line(LIMITS.searchCharacters).optional();

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, nextCursor: null });

/** Makes a page from up to `limit + 1` rows. The cursor is the row's serial number, which no two rows share. */
export function pageOf<Row extends { seq: number }>(rows: Row[], limit: number): List<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null };
}

const cutSchema = listQuerySchema.extend({ limit: listQuerySchema.shape.limit.unwrap().optional() });

/** For a short list, which comes whole unless a `limit` is given: its query with that and `cursor`. Else null. */
export function shortListQueryOf({ method, query = z.object({}), response }: Endpoint) {
  const isList = method === "GET" && response instanceof z.ZodObject && "nextCursor" in response.shape;
  return isList && query instanceof z.ZodObject && !("cursor" in query.shape) ? query.extend(cutSchema.shape) : null;
}

/** A page of a short list. The cursor is a place in it. */
export function cutShortList<Item>(list: List<Item>, query: unknown): List<Item> {
  const { cursor = 0, limit = Infinity } = parseQuery(cutSchema, query);
  const end = Number(cursor) + limit;
  return {
    ...list,
    items: list.items.slice(Number(cursor), end),
    nextCursor: end < list.items.length ? String(end) : null,
  };
}
