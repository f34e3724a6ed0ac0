import { invalidFields, keyReused, LIMITS, Refusal } from "@memorial/domain";
import type { FastifyReply } from "fastify";
import { transact, type Context } from "../context";

const LONGEST_KEY = LIMITS.idempotencyKeyCharacters;
const REPLAYED_HEADERS = ["content-type", "location", "content-security-policy"];

interface StoredAnswer {
  status: number;
  headers: Record<string, unknown>;
  body: unknown;
}

/**
 * Runs `work` in a transaction, once for each Idempotency-Key. The key commits with the work, so a crash leaves both or
 * neither, and a repeat that arrives early waits on the key's row.
 */
export function runOnce<Given extends Context, Answer>(
  ctx: Given,
  { reply, caller, input }: { reply: FastifyReply; caller: string; input: unknown },
  work: (ctx: Given) => Promise<Answer>,
): Promise<Answer> {
  const { method, url, headers } = reply.request;
  const key = method === "POST" ? headers["idempotency-key"] : undefined;
  if (!key) return transact(ctx, work);
  if (key.length > LONGEST_KEY) {
    throw invalidFields({ "Idempotency-Key": { ko: "너무 깁니다.", en: `Use at most ${LONGEST_KEY} characters.` } });
  }
  const keyHash = ctx.secrets.sign("idempotency", `${caller} ${String(key)}`);
  const requestHash = ctx.secrets.sign("request", `${url} ${JSON.stringify(input)}`);

  return transact(ctx, async (tx) => {
    const claim = await tx.db
      .insertInto("idempotencyKeys")
      .values({ keyHash, requestHash, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.column("keyHash").doUpdateSet({ keyHash }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (claim.requestHash !== requestHash) throw keyReused();
    if (claim.sealedAnswer) {
      const first = JSON.parse(tx.secrets.unseal(claim.sealedAnswer)) as StoredAnswer;
      reply.code(first.status).headers(first.headers as Record<string, string>);
      return first.body as Answer;
    }

    const body = await work(tx);
    if (body instanceof Refusal) {
      await tx.db.deleteFrom("idempotencyKeys").where("keyHash", "=", keyHash).execute();
      return body;
    }
    const kept = Object.fromEntries(REPLAYED_HEADERS.map((name) => [name, reply.getHeader(name)]));
    const sealedAnswer = tx.secrets.seal(JSON.stringify({ status: reply.statusCode, headers: kept, body }));
    await tx.db.updateTable("idempotencyKeys").set({ sealedAnswer }).where("keyHash", "=", keyHash).execute();
    return body;
  });
}
