import { readdir, readFile } from "node:fs/promises";
import type pg from "pg";
import { packagePath } from "../package-path";
import { StartupError } from "../startup-error";

const SCHEMA_LOCK = 4300;

/** Runs `change` while no other process changes the schema. */
export async function withSchemaLock(pool: pg.Pool, change: (client: pg.PoolClient) => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [SCHEMA_LOCK]);
    await change(client);
  } finally {
    // Closing the connection frees the lock and rolls back a half-done step.
    client.release(true);
  }
}

export async function migrate(pool: pg.Pool): Promise<void> {
  const known = (await readdir(packagePath("server/migrations"))).sort();
  await withSchemaLock(pool, async (client) => {
    await client.query("create table if not exists migrations (name text primary key)");
    const { rows } = await client.query<{ name: string }>("select name from migrations");
    const applied = rows.map((row) => row.name);
    if (applied.some((name) => !known.includes(name))) {
      throw new StartupError("This database was written by a newer version. Upgrade funeral-memorial.");
    }
    for (const name of known.filter((file) => !applied.includes(file))) {
      await client.query("begin");
      await client.query(await readFile(packagePath("server/migrations", name), "utf8"));
      await client.query("insert into migrations values ($1)", [name]);
      await client.query("commit");
    }
  });
}
