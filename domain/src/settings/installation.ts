import { z } from "zod";
import { endpoint } from "../common";

export const funeralHomeSchema = z.object({ name: z.string(), address: z.string(), phone: z.string() });
export type FuneralHome = z.infer<typeof funeralHomeSchema>;

export const installationSchema = z.object({
  /** Null until the set-up link has been used. */
  funeralHome: funeralHomeSchema.nullable(),
  /** No text gateway is set: texts go to the local outbox and reach nobody. */
  trial: z.boolean(),
  emailSignIn: z.boolean(),
});
export type Installation = z.infer<typeof installationSchema>;

export const getInstallation = endpoint({
  method: "GET",
  path: "/installation",
  summary: "The funeral home's public details, and whether this is a trial",
  response: installationSchema,
});
