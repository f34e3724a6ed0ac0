import { pageOf, type GuestCondolence, type List, type ListQuery, type PublicMessage } from "@memorial/domain";
import { raiseAlert } from "../lib/alerts";
import { transact, type Context } from "../lib/context";
import { publish } from "../lib/events";

/** Keeps what a guest posted and tells the hall. The caller has checked that the hall takes condolences. */
export function recordGuestCondolence(ctx: Context, hallId: string, guest: GuestCondolence): Promise<{ id: string }> {
  const { kind, name, phone, relation, body, familyOnly } = guest;
  const words = { kind, name, relation, body, familyOnly };
  return transact(ctx, async (tx) => {
    const { id } = await tx.db
      .insertInto("condolences")
      .values({ hallId, ...words, phone, phoneFromGuest: !!phone, createdAt: tx.clock.now() })
      .returning("id")
      .executeTakeFirstOrThrow();
    const event = { hallId, topic: "condolences", id } as const;
    await (kind === "message" ? raiseAlert(tx, { ...event, alert: "new_condolence" }) : publish(tx, event));
    return { id };
  });
}

/** The one statement of what is public. */
const publicMessagesOf = ({ db }: Pick<Context, "db">, hallId: string) =>
  db
    .selectFrom("condolences")
    .where("hallId", "=", hallId)
    .where("kind", "=", "message")
    .where("hidden", "=", false)
    .where("familyOnly", "=", false);

/** A page of the messages that anyone may read, newest first. */
export async function listPublicMessages(
  ctx: Pick<Context, "db">,
  hallId: string,
  { limit, cursor }: ListQuery,
): Promise<List<PublicMessage>> {
  const rows = await publicMessagesOf(ctx, hallId)
    .$if(cursor !== undefined, (query) => query.where("seq", "<", Number(cursor)))
    .select(["id", "seq", "name", "relation", "body", "createdAt"])
    .orderBy("seq", "desc")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit);
  return {
    items: items.map(({ id, name, relation, body, createdAt }) => ({
      id,
      name,
      relation,
      body: body ?? "",
      createdAt,
    })),
    nextCursor,
  };
}

export async function countPublicMessages(ctx: Pick<Context, "db">, hallId: string): Promise<number> {
  const { count } = await publicMessagesOf(ctx, hallId)
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}
