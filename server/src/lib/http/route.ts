import type { Endpoint, InputOf, Language, Permission, Refusal, ResponseOf } from "@memorial/domain";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../context";
import type { HallAccess, Ids } from "./access";
import type { Actor, PairedDisplay } from "./identity";

/** Who may call a route. A permission is checked in the hall that the path's id, and the body's ids, belong to. */
export type Access = "anyone" | "signedIn" | "admin" | "vendor" | "display" | Permission;

type CallerOf<A extends Access> = A extends Permission
  ? { actor: Actor; hall: HallAccess }
  : A extends "signedIn" | "admin"
    ? { actor: Actor }
    : A extends "display"
      ? { display: PairedDisplay }
      : unknown;

export interface RequestContext extends Context {
  request: FastifyRequest;
  /** For the status and headers alone. Return the answer, so that it is sent only after the commit. */
  reply: FastifyReply;
  language: Language;
}

export type UserContext = RequestContext & { actor: Actor };
export type HallContext = UserContext & { hall: HallAccess };
export type HandlerContext<E extends Endpoint, A extends Access> = RequestContext & InputOf<E> & CallerOf<A>;

export interface RouteOptions<E extends Endpoint> {
  /** Ids inside the body, which are checked like the one in the path. */
  bodyIds?: (body: InputOf<E>["body"]) => Ids;
  /** Reshapes the body before it is checked, as a form post needs. */
  readBody?: (request: FastifyRequest) => unknown;
  /** Answers a refusal with a page. The status is already set. Return undefined for the usual JSON. */
  whenRefused?: (ctx: RequestContext, refusal: Refusal) => Promise<string | undefined> | string | undefined;
  /** The handler reads a multipart body, outside any transaction, and then calls `commitOnce` itself. */
  upload?: true;
  bodyLimit?: number;
}

/** Throwing a refusal rolls the transaction back. Returning one commits it first, as counting a wrong try needs. */
type Answer<E extends Endpoint> = ResponseOf<E> | Refusal;

export interface Route {
  endpoint: Endpoint;
  access: Access;
  options: Omit<RouteOptions<Endpoint>, "bodyIds"> & { bodyIds?: (body: never) => Ids };
  handle: (ctx: never) => unknown;
}

/** Declares a route. Any but a GET runs in one transaction, and a POST honours Idempotency-Key. */
export function route<E extends Endpoint, A extends Access>(
  endpoint: E,
  access: A,
  handle: (ctx: HandlerContext<E, A>) => Promise<Answer<E>> | Answer<E>,
  options: RouteOptions<E> = {},
): Route {
  return { endpoint, access, handle, options };
}
