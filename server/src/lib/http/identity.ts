import { normalizeIP } from "@fastify/rate-limit";
import { signInNeeded, type Role } from "@memorial/domain";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { sameSecret, sha256 } from "../secrets";

export interface Actor {
  userId: string;
  sessionId: string;
  role: Role;
  phone: string;
  name: string | null;
}

export interface PairedDisplay {
  id: string;
  hallId: string;
}

function bearerOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw signInNeeded();
  return token;
}

export async function identifyUser({ db, clock }: Context, request: FastifyRequest): Promise<Actor> {
  return await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .where("tokenHash", "=", sha256(bearerOf(request)))
    .where("expiresAt", ">", clock.now().toISOString())
    .select(["userId", "sessions.id as sessionId", "role", "phone", "name"])
    .executeTakeFirstOrThrow(signInNeeded);
}

export async function identifyDisplay({ db }: Context, request: FastifyRequest): Promise<PairedDisplay> {
  return await db
    .selectFrom("displays")
    .where("tokenHash", "=", sha256(bearerOf(request)))
    .select(["id", "hallId"])
    .executeTakeFirstOrThrow(signInNeeded);
}

export function identifyVendor({ secrets }: Context, request: FastifyRequest): void {
  if (!sameSecret(bearerOf(request), secrets.vendorKey)) throw signInNeeded();
}

/** Whom a ceiling counts against: an IPv4 address, or an IPv6 /64, since one subscriber has all of it. */
export const networkOf = (request: FastifyRequest): string => normalizeIP(request.ip);
