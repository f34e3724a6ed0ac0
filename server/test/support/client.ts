import { createParser } from "eventsource-parser";

export type Client = ReturnType<typeof createClient>;

/** Calls the API as an outside program would. An answer is `{ status, body, headers }`, whatever the status. */
export function createClient(baseUrl: string, token?: string) {
  const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  async function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: "manual",
      headers: { ...authorization, ...(isJson && { "content-type": "application/json" }), ...headers },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const type = response.headers.get("content-type") ?? "text/plain";
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer = type.includes("json") ? JSON.parse(String(bytes)) : type.startsWith("text/") ? String(bytes) : bytes;
    return { status: response.status, headers: response.headers, body: answer };
  }

  /** Opens an event stream and resolves at its first event. `events` fills as they arrive. */
  async function listen(path: string) {
    const closing = new AbortController();
    const response = await fetch(new URL(path, baseUrl), { headers: authorization, signal: closing.signal });
    const stream = {
      status: response.status,
      events: [] as Record<string, unknown>[],
      ended: false,
      close: () => closing.abort(),
    };
    await new Promise<void>((opened) => {
      const parser = createParser({
        onEvent({ event, data }) {
          stream.events.push({ name: event, ...JSON.parse(data) });
          opened();
        },
      });
      response.body
        ?.pipeThrough(new TextDecoderStream())
        .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
        .catch(() => undefined)
        .finally(() => {
          stream.ended = true;
          opened();
        });
    });
    return stream;
  }

  return {
    token,
    request,
    listen,
    get: (path: string, headers?: Record<string, string>) => request("GET", path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Record<string, string>) => request("POST", path, body, headers),
    patch: (path: string, body: unknown, headers?: Record<string, string>) => request("PATCH", path, body, headers),
    put: (path: string, body: unknown) => request("PUT", path, body),
    delete: (path: string) => request("DELETE", path),
  };
}
