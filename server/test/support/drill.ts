import { strict as assert } from "node:assert";
import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import sharp from "sharp";
import { checkFiles } from "../../src/backup";
import { openServices, type Services } from "../../src/lib/services";
import { readSettings } from "../../src/lib/settings";
import { createClient } from "./client";
import { startServe } from "./command";
import { newPhone, peopleOn } from "./people";
import { databasePid, killWithDescendants, withDescendants } from "./processes";

const BATCH_SIZE = 20;
const PHOTO_SIDE = 400;
/** Each writer stays under the limits of its hall, and the kill lands at a random moment before they finish. */
const WRITERS = [
  { kind: "messages", table: "condolences", column: "body", writers: 3, most: 15 },
  { kind: "uploads", table: "media_items", column: "id", writers: 2, most: 25 },
  { kind: "batches", table: "gift_batches", column: "id", writers: 2, most: 10 },
] as const;
const LATEST_KILL_MS = 150;

type Kind = (typeof WRITERS)[number]["kind"];
type Acknowledged = Record<Kind, string[]>;

/** A new hall with a published notice, and one way to make each kind of write in it.  */
async function openHall(url: string, services: Services) {
  const { hall, family } = await peopleOn(url, services).newHall();
  const path = `/halls/${hall.id}`;
  await family.patch(`${path}/notice`, { changes: { mourners: [{ name: "홍상주", relation: "아들" }] } });
  const notice = new URL((await family.post(`${path}/notice/publish`)).body.publicUrl).pathname;
  const [item] = (await family.get("/gift-items")).body.items;
  const [template] = (await family.get("/card-templates")).body.items;

  return {
    async messages() {
      const body = randomUUID();
      const answer = await createClient(url).post(`${notice}/condolences`, { kind: "message", name: "조문객", body });
      // A guest is told no id, so the words stand for one.
      return { ...answer, body: { ...answer.body, id: body } };
    },
    async uploads() {
      const raw = { width: PHOTO_SIDE, height: PHOTO_SIDE, channels: 3 } as const;
      const photo = await sharp(randomBytes(PHOTO_SIDE ** 2 * 3), { raw })
        .jpeg()
        .toBuffer();
      const form = new FormData();
      for (const [name, value] of Object.entries({ hallId: hall.id, kind: "photo", order: "0" })) form.set(name, value);
      form.set("file", new Blob([new Uint8Array(photo)]), "photo.jpg");
      return family.post("/media", form);
    },
    batches: () =>
      family.post(`${path}/gift-batches`, {
        templateId: template.id,
        greeting: "감사합니다.",
        itemId: item.id,
        recipients: Array.from({ length: BATCH_SIZE }, () => ({ phone: newPhone() })),
      }),
  };
}

/** Writes from several callers at once, and calls `kill` in the thick of it. Returns how many writes it cut off. */
async function writeUntilKilled(
  hall: Awaited<ReturnType<typeof openHall>>,
  acknowledged: Acknowledged,
  kill: () => void,
) {
  const unproven = new Set<Kind>(WRITERS.map(({ kind }) => kind));
  let killing: Promise<void> | undefined;
  let killed = false;
  let cutOff = 0;

  async function write(kind: Kind, most: number) {
    for (let count = 0; count < most && !killed; count++) {
      const answer = await hall[kind]().catch(() => undefined);
      if (!answer || answer.status >= 300) {
        assert(killed, `${kind} failed before the kill: ${JSON.stringify(answer?.body)}`);
        cutOff++;
        return;
      }
      acknowledged[kind].push(answer.body.id);
      unproven.delete(kind);
      if (unproven.size > 0) continue;
      killing ??= sleep(randomInt(LATEST_KILL_MS)).then(() => {
        killed = true;
        kill();
      });
    }
  }

  await Promise.all(
    WRITERS.flatMap(({ kind, writers, most }) => Array.from({ length: writers }, () => write(kind, most))),
  );
  await killing;
  return cutOff;
}

async function verify(services: Services, acknowledged: Acknowledged) {
  for (const { kind, table, column } of WRITERS) {
    const ids = sql<{ id: string }>`select ${sql.ref(column)} as id from ${sql.table(table)}`;
    const kept = new Set((await ids.execute(services.db)).rows.map(({ id }) => id));
    assert.deepEqual(
      acknowledged[kind].filter((id) => !kept.has(id)),
      [],
      `Acknowledged ${kind} were lost`,
    );
  }
  const { rows: partial } = await sql`
    select id from gift_batches
    where (select count(*) from gift_orders where batch_id = gift_batches.id) <> ${BATCH_SIZE}`.execute(services.db);
  assert.deepEqual(partial, [], "A gift batch is partial");
  assert.deepEqual((await checkFiles(services)).damage, [], "A stored file is damaged");

  const texts = peopleOn("", services)
    .outbox()
    .map(({ to, text }) => `${to} ${text}`);
  assert.equal(new Set(texts).size, texts.length, "A text was sent twice");
}

/**
 * Kills the built server and its database with SIGKILL while messages, uploads and gift batches are being written, again
 * and again on one data folder. After each restart, everything ever acknowledged must be there, and no batch partial.
 */
export async function runDrill(rounds: number, report: (line: string) => void = () => undefined) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "memorial-drill-"));
  const acknowledged: Acknowledged = { messages: [], uploads: [], batches: [] };
  try {
    for (let round = 1; ; round++) {
      const server = await startServe({ DATA_DIR });
      try {
        // This process lets go of the database before the kill, so that the next start alone has to recover it.
        const services = await openServices(readSettings({ DATA_DIR, PUBLIC_URL: server.url, LOG_LEVEL: "silent" }));
        const hall = await verify(services, acknowledged)
          .then(() => openHall(server.url, services))
          .finally(() => services.close());
        if (round > rounds) return acknowledged;

        const victims = withDescendants([server.pid, databasePid(DATA_DIR) ?? server.pid]);
        const cutOff = await writeUntilKilled(hall, acknowledged, () => killWithDescendants(victims));
        const totals = WRITERS.map(({ kind }) => `${acknowledged[kind].length} ${kind}`).join(", ");
        report(`Kill ${round}: ${cutOff} writes cut off. Acknowledged so far: ${totals}.`);
      } finally {
        await server.stop();
      }
    }
  } finally {
    await rm(DATA_DIR, { recursive: true, force: true, maxRetries: 5 });
  }
}
