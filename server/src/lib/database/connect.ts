import { CamelCasePlugin, Kysely, PostgresDialect, type PluginTransformResultArgs, type UnknownRow } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Rows come back in the shapes that the API answers with: numbers, YYYY-MM-DD and ISO instants. */
function answerShapedTypes() {
  const types = new pg.TypeOverrides();
  const readInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  types.setTypeParser(INT8, Number);
  types.setTypeParser(DATE, String);
  types.setTypeParser(TIMESTAMPTZ, (text) => readInstant(text).toISOString());
  return types;
}

/** Renames a result's columns once, and not again for each row. What a jsonb column holds stays as it is. */
class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    const names = Object.keys(result.rows[0] ?? {}).map((column) => [column, this.camelCase(column)] as const);
    if (names.every(([column, key]) => column === key)) return result;
    const renamed = (row: UnknownRow) => {
      const copy: UnknownRow = {};
      for (const [column, key] of names) copy[key] = row[column];
      return copy;
    };
    return { ...result, rows: result.rows.map(renamed) };
  }
}

export function connectDatabase(url: string, log: Logger): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: answerShapedTypes(),
    // A write is acknowledged only once it is on disk, whatever the cluster's own default. JIT only slows short queries.
    // A funeral's rows are in memory and too new for statistics, so reading them in an index's order beats sorting them.
    options: "-c synchronous_commit=on -c jit=off -c random_page_cost=1",
  });
  // Unheard, a connection lost to a database restart would end the process.
  pool.on("error", (err) => pool.ending || log.warn({ err }, "database connection lost"));
  pool.on("connect", (client) => client.on("error", () => undefined));
  const plugins = [new CamelCaseColumns()];
  return { db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins }), pool };
}
