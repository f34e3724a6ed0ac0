import type { Context } from "../context";
import { kannelGateway } from "./kannel";
import { localOutbox } from "./outbox";
import { smtpGateway } from "./smtp";
import type { Gateways } from "./types";

export type * from "./types";

export function openGateways(ctx: Pick<Context, "settings" | "secrets" | "clock">): Gateways {
  const { smsUrl, smtpUrl, mailFrom } = ctx.settings;
  return {
    ...localOutbox(ctx),
    ...(smsUrl && { sms: kannelGateway(smsUrl, ctx) }),
    ...(smtpUrl && { email: smtpGateway(smtpUrl, mailFrom) }),
  };
}
