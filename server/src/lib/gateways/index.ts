import type { Context } from "../context";
import { localOutbox } from "./outbox";
import { smtpGateway } from "./smtp";
import type { Gateways } from "./types";

export type * from "./types";

export function openGateways(ctx: Pick<Context, "settings" | "secrets" | "clock">): Gateways {
  const { smtpUrl, mailFrom } = ctx.settings;
  return { ...localOutbox(ctx), ...(smtpUrl && { email: smtpGateway(smtpUrl, mailFrom) }) };
}
