import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { fillPath, MINUTE_MS, type Endpoint, type RequestOf, type ResponseOf } from "@memorial/domain";
import { OUTBOX_FILE } from "../../server/src/lib/gateways/outbox";

const PATIENCE_MS = 10 * MINUTE_MS;

export interface Site {
  url: string;
  dataDir: string;
  signal: AbortSignal;
}

export type Caller = ReturnType<typeof callerOn>;

/** Calls the API as the holder of the token, and throws on a refusal. */
export function callerOn({ url, signal }: Site, token?: string) {
  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>, form?: FormData): Promise<ResponseOf<E>> => {
    const { params, body } = request as { params?: Record<string, string>; body?: unknown };
    const response = await fetch(url + fillPath(endpoint.path, params), {
      method: endpoint.method,
      signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: form ?? JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${endpoint.method} ${endpoint.path} was refused: ${await response.text()}`);
    return response.json();
  };
}

export function uploadOf(picture: Buffer, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([new Uint8Array(picture)], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

export async function waitFor<Found>({ signal }: Site, what: string, look: () => Promise<Found | undefined>) {
  for (const start = Date.now(); Date.now() - start < PATIENCE_MS; await pause(100, undefined, { signal })) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`The demo gave up waiting for ${what}.`);
}

/** Waits for a text to this number that matches, and returns the pattern's first group. */
export const readText = (site: Site, phone: string, pattern: RegExp): Promise<string> =>
  waitFor(site, `a text to ${phone}`, async () => {
    const outbox = await readFile(join(site.dataDir, OUTBOX_FILE), "utf8").catch(() => "");
    return outbox
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line) as { to: string; text: string })
      .flatMap(({ to, text }) => (to === phone ? (pattern.exec(text)?.[1] ?? []) : []))
      .at(-1);
  });
