import type { ColumnType } from "kysely";

/** A timestamptz: read as an ISO string. */
export type Instant = ColumnType<string, Date | string, Date | string>;
export type OptionalInstant = ColumnType<string | null, Date | string | null | undefined, Date | string | null>;
export type DefaultedInstant = ColumnType<string, Date | string | undefined, Date | string>;

/** A jsonb column: written with JSON.stringify, since pg would send an array as a SQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type DefaultedJson<Value> = ColumnType<Value, string | undefined, string>;
export type OptionalJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;
