import { z } from "zod";

export const faithSchema = z.enum(["none", "buddhist", "protestant", "catholic"]);
export type Faith = z.infer<typeof faithSchema>;

export const sexSchema = z.enum(["male", "female"]);
export type Sex = z.infer<typeof sexSchema>;
