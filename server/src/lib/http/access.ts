import { idSchema, notFound, refusalFor, type HallStatus, type Permission, type Standing } from "@memorial/domain";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Actor } from "./identity";

/** Everything that belongs to a hall, by the word that starts its path. */
const TABLES = {
  media: "mediaItems",
  videos: "memorialVideos",
  condolences: "condolences",
  orders: "giftOrders",
  cards: "thankYouCards",
  displays: "displays",
  sales: "addOnSales",
} as const;

type Kind = keyof typeof TABLES | "halls";
type Id = string | null | undefined;
export type Ids = Partial<Record<Kind, Id | Id[]>>;

export interface HallAccess {
  id: string;
  status: HallStatus;
  standing: Standing;
}

/** The ids of a path such as `/orders/:id/cancel`. */
export function idsInPath(path: string, id: string | undefined): Ids {
  const kind = /^\/(\w+)\/:id\b/.exec(path)?.[1];
  return kind && (kind === "halls" || kind in TABLES) ? { [kind]: id } : {};
}

/** A member's standing, in a query that joins `halls` and `hallMembers`. */
export const standingColumn = sql<Standing>`case
  when hall_members.role = 'admin' then 'admin'
  when hall_members.user_id = halls.owner_user_id then 'chief'
  else 'relative' end`.as("standing");

async function hallsHolding({ db }: Context, kind: Kind, given: Id | Id[]): Promise<string[]> {
  const present = [given].flat().filter((id) => id !== null && id !== undefined);
  const ids = [...new Set(present.map((id) => id.toLowerCase()))];
  if (!ids.every((id) => idSchema.safeParse(id).success)) throw notFound();
  if (kind === "halls" || ids.length === 0) return ids;
  const rows = await db.selectFrom(TABLES[kind]).where("id", "in", ids).select("hallId").execute();
  if (rows.length < ids.length) throw notFound();
  return rows.map((row) => row.hallId);
}

/**
 * The one access check. Every id must exist in one and the same hall, where the actor is a member with the permission.
 * What is someone else's looks absent.
 */
export async function authorise(
  ctx: Context,
  actor: Actor,
  permission: Permission,
  ...sets: Ids[]
): Promise<HallAccess> {
  const hallIds = new Set<string>();
  for (const [kind, ids] of sets.flatMap((set) => Object.entries(set))) {
    for (const hallId of await hallsHolding(ctx, kind as Kind, ids)) hallIds.add(hallId);
  }
  const [hallId] = hallIds;
  if (!hallId || hallIds.size > 1) throw notFound();

  const hall = await ctx.db
    .selectFrom("halls")
    .innerJoin("hallMembers", "hallMembers.hallId", "halls.id")
    .where("halls.id", "=", hallId)
    .where("hallMembers.userId", "=", actor.userId)
    .select(["halls.id", "halls.status", standingColumn])
    .executeTakeFirstOrThrow(notFound);
  const refusal = refusalFor(permission, hall);
  if (refusal) throw refusal;
  return hall;
}
