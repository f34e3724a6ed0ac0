import { z } from "zod";
import { instantSchema } from "../common";
import { roleSchema, userSchema } from "./user";

export const sessionGrantSchema = z.object({ token: z.string(), role: roleSchema, user: userSchema });
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const deviceSchema = z.enum(["iphone", "android", "computer", "other"]);
export type Device = z.infer<typeof deviceSchema>;

/** Enough for a person to tell their sessions apart. The phone app's requests name CFNetwork or OkHttp. */
export function deviceOf(userAgent = ""): Device {
  if (/iPhone|iPad|CFNetwork/.test(userAgent)) return "iphone";
  if (/Android|okhttp/i.test(userAgent)) return "android";
  return /Windows|Macintosh|X11/.test(userAgent) ? "computer" : "other";
}

export const openSessionSchema = z.object({
  id: z.string(),
  device: deviceSchema,
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
  expiresAt: instantSchema,
  current: z.boolean(),
});
export type OpenSession = z.infer<typeof openSessionSchema>;
