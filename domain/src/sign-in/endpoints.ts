import { z } from "zod";
import { doneSchema, endpoint } from "../common";
import { roleSchema, userSchema } from "./user";

export const sessionGrantSchema = z.object({ token: z.string(), role: roleSchema, user: userSchema });
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "Ends this session",
  response: doneSchema,
});

export const getMe = endpoint({ method: "GET", path: "/me", summary: "The signed-in person", response: userSchema });
