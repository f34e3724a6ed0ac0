import { z } from "zod";
import { endpoint, line } from "../common";
import { LIMITS } from "../limits";
import { phoneSchema } from "../recipients";
import { sessionGrantSchema } from "../sign-in";
import { funeralHomeFormSchema } from "./funeral-home";

export const funeralHomeSchema = z.object({ name: z.string(), address: z.string(), phone: z.string() });
export type FuneralHome = z.infer<typeof funeralHomeSchema>;

export const installationSchema = z.object({
  /** Null until an admin has entered the details. */
  funeralHome: funeralHomeSchema.nullable(),
  /** No text gateway is set: texts go to the local outbox and reach nobody. */
  trial: z.boolean(),
  emailSignIn: z.boolean(),
  /** There is no admin yet, so nobody can sign in. */
  awaitingSetup: z.boolean().optional(),
});
export type Installation = z.infer<typeof installationSchema>;

export const getInstallation = endpoint({
  method: "GET",
  path: "/installation",
  summary: "The funeral home's public details, and whether this is a trial",
  response: installationSchema,
});

export const setupSchema = z.object({
  token: z.string().max(200),
  funeralHome: funeralHomeFormSchema,
  phone: phoneSchema,
  name: line(LIMITS.nameCharacters).optional(),
});

export const completeSetup = endpoint({
  method: "POST",
  path: "/setup",
  summary: "Uses the first start's link, once: saves the funeral home and signs its first admin in",
  body: setupSchema,
  response: sessionGrantSchema,
  status: 201,
});

export const saveFuneralHome = endpoint({
  method: "PUT",
  path: "/funeral-home",
  summary: "Saves the details that notices and texts show",
  body: funeralHomeFormSchema,
  response: funeralHomeSchema,
});
