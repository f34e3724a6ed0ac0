import { explainFields, formatPhone, LIMITS, line, phoneSchema, Refusal } from "@memorial/domain";
import { z } from "zod";
import { StartupError } from "../lib/startup-error";
import { addAdmin } from "../settings";
import type { Invocation } from "./commands";
import { UsageError } from "./explain";
import { withServices } from "./installation";

const adminSchema = z.object({
  phone: phoneSchema,
  email: z.email().toLowerCase().optional(),
  name: line(LIMITS.nameCharacters).optional(),
});

export async function adminAdd({ settings, operand, options: { email, name } }: Invocation) {
  const parsed = adminSchema.safeParse({ phone: operand, ...(email && { email }), ...(name && { name }) });
  if (!parsed.success) {
    const reasons = Object.entries(explainFields(parsed.error));
    throw new UsageError(
      reasons.map(([field, reason]) => `Check the ${field}: ${reason.en.replace(/\.?$/, ".")}`).join(" "),
    );
  }
  await withServices(settings, (services) => addAdmin(services, parsed.data)).catch((error: unknown) => {
    throw error instanceof Refusal ? new StartupError(error.toBody("en").error.message) : error;
  });
  console.log(
    `${formatPhone(parsed.data.phone)} is an admin in ${settings.dataDir}, and can sign in with that number.`,
  );
}
