import { send } from "@fastify/send";
import { notFound } from "@memorial/domain";
import { basename, dirname } from "node:path";
import type { RequestContext } from "./route";

/** Answers with a file of ours, with Range and conditional requests. Return the result from the handler. */
export async function fileAnswer({ request, reply }: RequestContext, path: string, cacheControl: string) {
  const file = await send(request.raw, encodeURIComponent(basename(path)), {
    root: dirname(path),
    cacheControl: false,
    highWaterMark: 256 * 1024,
  });
  if (file.statusCode === 404) throw notFound();
  reply.code(file.statusCode).headers(file.headers).header("cache-control", cacheControl);
  return file.stream;
}
