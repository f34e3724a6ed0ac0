import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { LIMITS, MINUTE_MS, Refusal, tooOften } from "@memorial/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { isLoopback, type Settings } from "../settings";

const PROXY_HEADERS = ["forwarded", "x-forwarded-for", "x-forwarded-host", "x-forwarded-proto", "x-real-ip", "via"];

const proxied = () =>
  new Refusal(403, "not_public", {
    ko: "이 서버는 이 컴퓨터에서만 열 수 있습니다. 프록시 뒤에서 쓰려면 PUBLIC_URL을 설정해 주세요.",
    en: "This server answers only this computer. Set PUBLIC_URL to serve it through a proxy.",
  });

const cameThroughProxy = (request: FastifyRequest) =>
  !isLoopback(request.hostname) || PROXY_HEADERS.some((name) => name in request.headers);

/** What every request passes before its route. */
export async function addGuards(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    // Pages and the web app state their own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], mediaSrc: ["'self'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: settings.publicUrl.startsWith("https:") && { includeSubDomains: false },
  });
  // The API takes bearer tokens, which another site can't borrow. Only a development build on this computer needs CORS.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["content-disposition"],
  });
  await app.register(rateLimit, {
    global: false,
    max: LIMITS.writesAMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => tooOften(Math.ceil(ttl / 1000)),
  });
  const limitWrites = app.rateLimit();

  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store").header("x-robots-tag", "noindex");
    if (!settings.isPublic && cameThroughProxy(request)) throw proxied();
    if (request.method !== "GET") await limitWrites.call(app, request, reply);
  });
}
