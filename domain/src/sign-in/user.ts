import { z } from "zod";
import { instantSchema, line } from "../common";
import { LIMITS } from "../limits";
import { formatPhone, phoneSchema } from "../recipients";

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

/** Someone to invite, as a relative or as a colleague. */
export const personFormSchema = z.object({ phone: phoneSchema, name: line(LIMITS.nameCharacters).optional() });
export type PersonForm = z.infer<typeof personFormSchema>;

export const nameOrNumber = ({ name, phone }: { name?: string | null; phone: string }): string =>
  name || formatPhone(phone);
