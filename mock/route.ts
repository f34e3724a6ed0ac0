import {
  cutShortList,
  forbidden,
  languageOf,
  notFound,
  parseOrRefuse,
  parseQuery,
  refusalFor,
  shortListQueryOf,
  signInNeeded,
  type Endpoint,
  type InputOf,
  type Language,
  type List,
  type LiveTopic,
  type Permission,
  type ResponseOf,
  type Standing,
} from "@memorial/domain";
import type { FastifyReply, FastifyRequest } from "fastify";
import { refuseIf, type Hall, type Person, type Session, type Store } from "./store";

interface Call {
  store: Store;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}
export interface SignedInCall extends Call {
  session: Session;
  person: Person;
}
export interface HallCall extends SignedInCall {
  hall: Hall;
  standing: Standing;
}

type Access = "anyone" | "signedIn" | "admin" | Permission;
type CallWith<A extends Access> = A extends "anyone" ? Call : A extends Permission ? HallCall : SignedInCall;

export interface Route {
  endpoint: Endpoint;
  answer(store: Store, request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
}

export const tokenOf = (request: FastifyRequest) => request.headers.authorization?.replace(/^Bearer /, "") ?? "";

export const standingIn = (hall: Hall, { id, role }: Person): Standing =>
  role === "admin" ? "admin" : hall.ownerUserId === id ? "chief" : "relative";

/** The caller's seat in the hall that holds this id. Someone else's hall is not found. */
export function seatAt(
  { store, person }: Pick<SignedInCall, "store" | "person">,
  id: string | undefined,
  permission: Permission,
) {
  const hall = store.hallHolding(id);
  if (!hall?.members.has(person)) throw notFound();
  const standing = standingIn(hall, person);
  refuseIf(refusalFor(permission, { standing, status: hall.status }));
  return { hall, standing };
}

function admit(store: Store, request: FastifyRequest, access: Access): Partial<HallCall> {
  if (access === "anyone") return {};
  const session = store.sessions.get(tokenOf(request));
  if (!session) throw signInNeeded();
  const { person } = session;
  if (access === "admin" && person.role !== "admin") throw forbidden();
  if (access === "admin" || access === "signedIn") return { session, person };
  return { session, person, ...seatAt({ store, person }, (request.params as { id?: string }).id, access) };
}

/** Makes a feature's `route`, whose writes to a hall are announced under this topic. */
export const routesAbout =
  (topic: LiveTopic) =>
  <E extends Endpoint, A extends Access>(
    endpoint: E,
    access: A,
    handler: (call: CallWith<A> & InputOf<E>) => ResponseOf<E> | Promise<ResponseOf<E>>,
  ): Route => ({
    endpoint,
    async answer(store, request, reply) {
      const admitted = admit(store, request, access);
      const answer = await handler({
        store,
        request,
        reply,
        ...admitted,
        language: languageOf(request.headers["accept-language"]),
        params: request.params,
        query: endpoint.query && parseQuery(endpoint.query, request.query),
        body: endpoint.body && parseOrRefuse(endpoint.body, request.body ?? {}),
      } as unknown as CallWith<A> & InputOf<E>);
      if (admitted.hall && endpoint.method !== "GET") store.publish(admitted.hall, topic);
      const shaped = endpoint.response ? endpoint.response.parse(answer) : answer;
      return shortListQueryOf(endpoint) ? cutShortList(shaped as List<unknown>, request.query) : shaped;
    },
  });
