import { z } from "zod";
import { doneSchema, endpoint, line, listOf } from "../common";
import { LIMITS } from "../limits";
import { codeSchema, emailSchema, identifierSchema } from "./identifier";
import { openSessionSchema, sessionGrantSchema } from "./session";
import { userSchema } from "./user";

const codeSentSchema = z.object({ expiresInSeconds: z.int(), lockedForSeconds: z.int() });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/code",
  summary: "Sends a one-time code to a known number or e-mail address. A stranger gets the same answer, and no code",
  body: z.object({ identifier: identifierSchema }),
  response: codeSentSchema,
  status: 202,
});

export const verifyCode = endpoint({
  method: "POST",
  path: "/auth/verify",
  summary: "Trades the latest code for a session. 429 while locked",
  body: z.object({ identifier: identifierSchema, code: codeSchema }),
  response: sessionGrantSchema,
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "Ends this session",
  response: doneSchema,
});

export const getMe = endpoint({ method: "GET", path: "/me", summary: "The signed-in person", response: userSchema });

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Changes the caller's name",
  body: z.object({ name: line(LIMITS.nameCharacters).min(1) }),
  response: userSchema,
});

export const requestEmailCode = endpoint({
  method: "POST",
  path: "/me/email/code",
  summary: "Sends a code to an address that the caller wants to sign in with",
  body: z.object({ email: emailSchema }),
  response: codeSentSchema,
  status: 202,
});

export const confirmEmail = endpoint({
  method: "POST",
  path: "/me/email",
  summary: "Adds the address, given its code",
  body: z.object({ email: emailSchema, code: codeSchema }),
  response: userSchema,
});

export const removeEmail = endpoint({
  method: "DELETE",
  path: "/me/email",
  summary: "Removes the caller's e-mail address",
  response: userSchema,
});

export const listSessions = endpoint({
  method: "GET",
  path: "/me/sessions",
  summary: "Where the caller is signed in",
  response: listOf(openSessionSchema),
});

export const revokeSession = endpoint({
  method: "DELETE",
  path: "/me/sessions/:sessionId",
  summary: "Ends one of the caller's sessions",
  response: doneSchema,
});

export const revokeOtherSessions = endpoint({
  method: "DELETE",
  path: "/me/sessions",
  summary: "Ends all of the caller's sessions but this one",
  response: doneSchema,
});
