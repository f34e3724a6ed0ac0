import { DAY_MS } from "@memorial/domain";
import { randomBytes } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { dailyBackups, takeDailyBackup } from "../../src/backup/daily";
import { sweepFiles } from "../../src/backup/sweep";
import { transact } from "../../src/lib/context";
import { queueMessages } from "../../src/lib/outgoing";
import { openServices } from "../../src/lib/services";
import { readSettings } from "../../src/lib/settings";
import { scratchPath, storeBytes, storedPath } from "../../src/lib/storage";
import { createClient, newDatabaseUrl, serverForThisFile } from "../support";
import { runCommand } from "../support/command";
import { scratchForThisFile } from "./scratch";

const scratch = scratchForThisFile();
const server = await serverForThisFile({ worker: false });
const { services } = server;
const live = { DATA_DIR: services.settings.dataDir, DATABASE_URL: services.databaseUrl };
const { hall, family } = await server.newHall();

/** A file and the row that uses it, in one transaction. */
const addPortrait = (bytes = randomBytes(50_000)) =>
  transact(services, async (tx) => {
    const portraitKey = await storeBytes(tx, bytes, "jpg");
    await tx.db.updateTable("notices").set({ portraitKey }).where("hallId", "=", hall.id).execute();
    return portraitKey;
  });

async function opened(settings) {
  const other = await openServices(readSettings({ ...settings, LOG_LEVEL: "silent" }));
  return { ...other, [Symbol.asyncDispose]: other.close };
}

async function everyRecord({ db }) {
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const contents = tables.map(async ({ tablename }) => {
    const { rows } =
      await sql`select to_jsonb(t) - 'handed_over_at' as row from ${sql.table(tablename)} t order by 1`.execute(db);
    return [tablename, rows];
  });
  return Object.fromEntries(await Promise.all(contents));
}

describe("backup and restore", () => {
  const file = scratch.path("백업 1.tar");

  test("a restore into an empty folder gives the same records, files and sessions", async () => {
    const photo = randomBytes(3_000_000);
    const key = await addPortrait(photo);
    await queueMessages(services, [{ to: "01011112222", text: "부고" }]);
    expect(await runCommand(["backup", file], live)).toMatchObject({ code: 0 });
    expect(statSync(file).mode & 0o777).toBe(0o600);

    const DATA_DIR = scratch.path("복원한 자료");
    expect(await runCommand(["restore", file], { DATA_DIR })).toMatchObject({ code: 0 });
    await using restored = await opened({ DATA_DIR });
    expect(await everyRecord(restored)).toEqual(await everyRecord(services));
    expect(readFileSync(storedPath(restored.settings, key)).equals(photo)).toBe(true);
    expect(restored.secrets.vendorKey).toBe(services.secrets.vendorKey);

    const again = await scratch.serve({ DATA_DIR });
    expect((await createClient(again.url, family.token).get(`/halls/${hall.id}`)).body.deceasedName).toBe("홍길동");
    // The text was waiting when the backup was taken, and may have gone out since.
    const text = restored.db.selectFrom("outgoingMessages").where("recipient", "=", "01011112222").select("failure");
    await expect.poll(() => text.executeTakeFirst()).toEqual({ failure: "unconfirmed" });
    await again.stop();
  });

  test("a backup taken while people write has a file for every row", async () => {
    let writing = true;
    const writer = (async () => {
      while (writing) await addPortrait(randomBytes(1000));
    })();
    const busy = scratch.path("busy.tar");
    const taken = await runCommand(["backup", busy], live);
    writing = false;
    await writer;
    expect(taken.code).toBe(0);

    const target = { DATA_DIR: scratch.path("busy"), DATABASE_URL: await newDatabaseUrl() };
    expect(await runCommand(["restore", busy], target)).toMatchObject({ code: 0 });
    await using restored = await opened(target);
    const { length: rows } = await restored.db.selectFrom("files").select("key").execute();
    const stored = readdirSync(join(target.DATA_DIR, "media"), { recursive: true }).filter((name) =>
      name.endsWith(".jpg"),
    );
    expect(rows).toBeGreaterThan(1);
    expect(stored).toHaveLength(rows);
  });

  test("restore refuses a folder or a database that is in use", async () => {
    const before = await everyRecord(services);
    for (const target of [live, { ...live, DATA_DIR: scratch.path("empty") }])
      expect(await runCommand(["restore", file], target)).toEqual({
        code: 1,
        output: expect.stringMatching(/not empty/),
      });
    expect(await everyRecord(services)).toEqual(before);
  });

  test.each([
    ["cut short", (bytes) => bytes.subarray(0, bytes.length / 2)],
    ["changed inside its dump", (bytes) => bytes.fill(~bytes[2000], 2000, 2001)],
    ["something else", () => randomBytes(5000)],
    ["empty", () => Buffer.alloc(0)],
  ])("restore refuses a file that is %s, and leaves the folder empty", async (name, spoil) => {
    const [spoilt, DATA_DIR] = [scratch.path(`${name}.tar`), scratch.path(name)];
    writeFileSync(spoilt, spoil(readFileSync(file)));
    expect(await runCommand(["restore", spoilt], { DATA_DIR })).toEqual({
      code: 1,
      output: expect.stringMatching(/damaged/),
    });
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });
});

test("check catches a flipped byte and a missing file", async () => {
  const [photo, other] = [randomBytes(50_000), randomBytes(50_000)];
  const [flipped, missing] = [await addPortrait(photo), await addPortrait(other)].map((key) =>
    storedPath(services.settings, key),
  );
  expect((await runCommand(["check"], live)).code).toBe(0);

  writeFileSync(flipped, Buffer.from(photo).fill(photo[777] ^ 1, 777, 778));
  rmSync(missing);
  const { code, output } = await runCommand(["check"], live);
  writeFileSync(flipped, photo);
  writeFileSync(missing, other);

  expect(code).toBe(1);
  expect(output).toContain(`wrong checksum: ${flipped}`);
  expect(output).toContain(`missing: ${missing}`);
});

describe("day after day", async () => {
  const daily = await serverForThisFile({ worker: false });
  const { settings, databaseUrl } = daily.services;
  const funeral = await daily.newHall();
  const usePortrait = (portraitKey) => daily.db.updateTable("notices").set({ portraitKey }).execute();
  const present = (key) => existsSync(storedPath(settings, key));

  test("the last 14 daily backups are kept, share their media, and restore like any other", async () => {
    const key = await storeBytes(daily.services, randomBytes(50_000), "jpg");
    await usePortrait(key);
    for (let day = 0; day < 16; day++) {
      daily.clock.advance(DAY_MS);
      await Promise.all([takeDailyBackup(daily.services), takeDailyBackup(daily.services)]);
    }
    const dates = await dailyBackups(settings);
    expect(dates).toHaveLength(14);
    expect(statSync(storedPath(settings, key)).nlink).toBe(15);
    expect((await daily.nobody.get("/health")).body.lastDailyBackup).toBe(dates.at(-1));

    const target = { DATA_DIR: scratch.path("from daily"), DATABASE_URL: await newDatabaseUrl() };
    expect(await runCommand(["restore", join(settings.dataDir, "backups", dates[0])], target)).toMatchObject({
      code: 0,
    });
    await using restored = await opened(target);
    expect(await restored.db.selectFrom("notices").select(["hallId", "portraitKey"]).execute()).toEqual([
      { hallId: funeral.hall.id, portraitKey: key },
    ]);
  });

  test("the sweep removes a file a week after its last use, and abandoned scratch files", async () => {
    const [replaced, kept] = [
      await storeBytes(daily.services, randomBytes(99), "jpg"),
      await storeBytes(daily.services, randomBytes(99), "jpg"),
    ];
    const abandoned = scratchPath(settings);
    writeFileSync(abandoned, "half an upload");
    const sweepAfter = (days) => {
      daily.clock.advance(days * DAY_MS);
      return sweepFiles(daily.services);
    };

    await usePortrait(replaced);
    await sweepAfter(30);
    await usePortrait(kept);
    await sweepAfter(1);
    await sweepAfter(6);
    expect([present(replaced), present(kept), existsSync(abandoned)]).toEqual([true, true, false]);
    await sweepAfter(2);
    expect([present(replaced), present(kept)]).toEqual([false, true]);
    expect((await runCommand(["check"], { DATA_DIR: settings.dataDir, DATABASE_URL: databaseUrl })).code).toBe(0);
  });
});

test("every column that holds a stored file's key tells the sweep so", async () => {
  const { rows } = await sql`
    select attrelid::regclass || '.' || attname as name from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attname ~ '(storage|output|poster|portrait|thumbnail|thumb|image|preview|file|photo|clip)_keys?$'
      and not exists (select from pg_constraint where conrelid = attrelid and conkey[1] = attnum and confrelid = 'files'::regclass)
  `.execute(server.db);
  expect(rows).toEqual([]);
});
