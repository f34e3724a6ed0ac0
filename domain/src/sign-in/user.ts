import { z } from "zod";
import { instantSchema } from "../common";

export const roleSchema = z.enum(["admin", "family"]);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  role: roleSchema,
  phone: z.string(),
  email: z.string().nullable(),
  name: z.string().nullable(),
  hallIds: z.array(z.string()),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
