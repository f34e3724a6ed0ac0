import { sql, type Insertable } from "kysely";
import type { Database } from "./connect";
import type { Tables } from "./tables";

const columnOf = (key: string) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Inserts any number of rows, in order, with one short statement. A parameter for each value would cost more to build
 * and parse than the insert itself, and fail past 65,535. A jsonb column can only be among those that all rows share.
 */
export async function insertMany<Table extends keyof Tables, Own extends keyof Insertable<Tables[Table]> & string>(
  db: Database,
  table: Table,
  rows: Pick<Insertable<Tables[Table]>, Own>[],
  shared: NoInfer<Omit<Insertable<Tables[Table]>, Own>>,
): Promise<void> {
  if (rows.length === 0) return;
  const keys = [...new Set(rows.flatMap((row) => Object.keys(row) as Own[]))].map(
    (key) => [key, columnOf(key)] as const,
  );
  const records = rows.map((row) => Object.fromEntries(keys.map(([key, column]) => [column, row[key]])));
  const given = Object.entries(shared).filter(([, value]) => value !== undefined);
  const own = keys.map(([key]) => sql.ref(key));
  await sql`
    insert into ${sql.table(table)} (${sql.join([...own, ...given.map(([key]) => sql.ref(key))])})
    select ${sql.join([...own, ...given.map(([, value]) => value)])}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`.execute(db);
}
