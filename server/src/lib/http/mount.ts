import {
  cutShortList,
  forbidden,
  languageOf,
  paramNamesOf,
  parseOrRefuse,
  parseQuery,
  PERMISSIONS,
  Refusal,
  refusalBodySchema,
  shortListQueryOf,
  type List,
  type Permission,
} from "@memorial/domain";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import { z } from "zod";
import type { Context } from "../context";
import { authorise, idsInPath, type HallAccess } from "./access";
import { multipartUnwanted } from "./errors";
import { runOnce } from "./idempotency";
import { identifyDisplay, identifyUser, identifyVendor, type Actor, type PairedDisplay } from "./identity";
import type { Access, RequestContext, Route } from "./route";

interface Caller {
  actor?: Actor;
  hall?: HallAccess;
  display?: PairedDisplay;
  isVendor?: true;
}

const isPermission = (access: Access): access is Permission => access in PERMISSIONS;

/** Runs `work` in one transaction, once for each Idempotency-Key. `input` tells a repeat from another request. */
export function commitOnce<Given extends RequestContext & Caller, Answer>(
  ctx: Given,
  input: unknown,
  work: (ctx: Given) => Promise<Answer>,
): Promise<Answer> {
  const caller = ctx.actor?.userId ?? (ctx.isVendor ? "vendor" : "");
  return runOnce(ctx, { reply: ctx.reply, caller, input }, work);
}

/** Runs before the body is read, so that a stranger can't make the server take one. */
async function admit(ctx: Context, { access, endpoint }: Route, request: FastifyRequest): Promise<Caller> {
  if (access === "anyone") return {};
  if (access === "display") return { display: await identifyDisplay(ctx, request) };
  if (access === "vendor") {
    identifyVendor(ctx, request);
    return { isVendor: true };
  }
  const actor = await identifyUser(ctx, request);
  if (access === "admin" && actor.role !== "admin") throw forbidden();
  const ids = idsInPath(endpoint.path, (request.params as { id?: string }).id);
  const hasIds = Object.keys(ids).length > 0;
  return isPermission(access) && hasIds ? { actor, hall: await authorise(ctx, actor, access, ids) } : { actor };
}

async function answer(ctx: RequestContext & Caller, { endpoint, access, options, handle }: Route): Promise<unknown> {
  const { request, reply, actor } = ctx;
  const query = endpoint.query && parseQuery(endpoint.query, request.query);
  if (endpoint.body && !options.upload && request.isMultipart()) throw multipartUnwanted();
  const sent = options.readBody ? options.readBody(request) : request.body;
  const body = endpoint.body && !options.upload ? parseOrRefuse(endpoint.body, sent ?? {}) : undefined;
  const checked = { ...ctx, params: request.params, query, body };
  if (actor && isPermission(access) && (options.bodyIds || !ctx.hall)) {
    checked.hall = await authorise(ctx, actor, access, { halls: ctx.hall?.id }, options.bodyIds?.(body as never) ?? {});
  }

  async function run(handlerContext: typeof checked) {
    reply.code(endpoint.status ?? 200);
    const result = await handle(handlerContext as never);
    // Parsing drops whatever the schema doesn't name, so that a whole row can't leak.
    return endpoint.response && !(result instanceof Refusal) ? endpoint.response.parse(result) : result;
  }
  const result = await (endpoint.method === "GET" || options.upload ? run(checked) : commitOnce(checked, body, run));
  if (result instanceof Refusal) throw result;
  return result;
}

function documentationOf({ endpoint, access, options }: Route): FastifySchema {
  const names = paramNamesOf(endpoint.path);
  const querystring = shortListQueryOf(endpoint) ?? endpoint.query;
  return {
    summary: endpoint.summary,
    description: `Access: ${access}`,
    security: access === "anyone" ? [] : [{ bearer: [] }],
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names.map((name) => [name, z.string()]))) }),
    ...(querystring && { querystring }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(options.upload && { consumes: ["multipart/form-data"] }),
    response: { [endpoint.status ?? 200]: endpoint.response ?? z.string(), "4xx": refusalBodySchema },
  };
}

export function mountRoute(app: FastifyInstance, services: Context, route: Route): void {
  const { endpoint, options } = route;
  const isShortList = shortListQueryOf(endpoint) !== null;
  const callers = new WeakMap<FastifyRequest, Caller>();
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: documentationOf(route),
    bodyLimit: options.bodyLimit,
    onRequest: async (request) => void callers.set(request, await admit(services, route, request)),
    async handler(request, reply) {
      const language = languageOf(request.headers["accept-language"]);
      const ctx = { ...services, ...callers.get(request), request, reply, language };
      try {
        const result = await answer(ctx, route);
        return isShortList ? cutShortList(result as List<unknown>, request.query) : result;
      } catch (error) {
        if (!(error instanceof Refusal) || !options.whenRefused) throw error;
        reply.code(error.status);
        const page = await options.whenRefused(ctx, error);
        if (page === undefined) throw error;
        return page;
      }
    },
  });
}
