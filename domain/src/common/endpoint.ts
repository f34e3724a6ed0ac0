import { z } from "zod";

/** One HTTP call, declared once for the server, the app and the mock. */
export interface Endpoint {
  method: "GET" | "POST" | "PATCH" | "PUT" | "DELETE";
  path: string;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON answer. Absent where the answer is a page, a file or a stream. */
  response?: z.ZodType;
  /** The status on success, where it is not 200. */
  status?: 201 | 202;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

/** The answer of a call that has nothing to return. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

type NamesIn<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | NamesIn<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<NamesIn<E["path"]>, string>;

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = ([NamesIn<E["path"]>] extends [never] ? unknown : { params: ParamsOf<E> }) &
  (E["query"] extends z.ZodType ? { query?: z.input<E["query"]> } : unknown) &
  (E["body"] extends z.ZodType ? { body: z.input<E["body"]> } : unknown);

/** What a handler gets, once checked. */
export interface InputOf<E extends Endpoint> {
  params: ParamsOf<E>;
  query: E["query"] extends z.ZodType ? z.output<E["query"]> : undefined;
  body: E["body"] extends z.ZodType ? z.output<E["body"]> : undefined;
}

export type ResponseOf<E extends Endpoint> = E["response"] extends z.ZodType ? z.output<E["response"]> : unknown;

const PARAMETER = /:(\w+)/g;

export const paramNamesOf = (path: string): string[] => (path.match(PARAMETER) ?? []).map((name) => name.slice(1));

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(PARAMETER, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}
