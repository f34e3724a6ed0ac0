import { languageOf, notFound, Refusal, serverFault } from "@memorial/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export const diskFull = () =>
  new Refusal(507, "disk_full", {
    ko: "서버의 저장 공간이 가득 찼습니다. 장례식장 직원에게 알려 주세요.",
    en: "The server's disk is full. Please tell the funeral home's staff.",
  });

export const multipartUnwanted = () =>
  new Refusal(415, "unsupported_type", {
    ko: "이 요청은 multipart가 아닌 JSON이나 URL 인코딩 양식으로 보내 주세요.",
    en: "Send this as JSON or as a URL-encoded form, not as multipart.",
  });

// 53100 is PostgreSQL's word for it.
export const isDiskFull = (error: unknown): boolean =>
  ["ENOSPC", "EDQUOT", "53100"].includes(String((error as { code?: unknown } | null)?.code));

function refusalOf(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error)) return diskFull();
  const status = error.statusCode ?? 500;
  if (status >= 500) return serverFault();
  if (status === 404) return notFound();
  if (status === 413)
    return new Refusal(413, "too_large", { ko: "보낸 내용이 너무 큽니다.", en: "The request is too large." });
  const wording = {
    ko: `요청을 읽을 수 없습니다. (${error.message})`,
    en: `The request can't be read: ${error.message}`,
  };
  return status === 415 ? new Refusal(415, "unsupported_type", wording) : new Refusal(400, "bad_request", wording);
}

/** Makes the handler of every error. A browser that was opening a page gets `pageOf`'s, and anyone else gets JSON. */
export const refusalSender =
  (pageOf: (reply: FastifyReply, refusal: Refusal) => string) =>
  (error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const refusal = refusalOf(error as FastifyError);
    if (refusal.status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, "request failed");
    if (refusal.details.retryAfterSeconds) reply.header("retry-after", refusal.details.retryAfterSeconds);
    reply.code(refusal.status).removeHeader("content-disposition").header("cache-control", "no-store");
    const { accept, authorization, "accept-language": language } = request.headers;
    if (accept?.startsWith("text/html,application/xhtml+xml") && !authorization)
      return reply.send(pageOf(reply, refusal));
    return reply.type("application/json; charset=utf-8").send(JSON.stringify(refusal.toBody(languageOf(language))));
  };
