import { createTransport } from "nodemailer";
import type { MessageGateway } from "./types";

const TIMEOUT_MS = 20_000;

export function smtpGateway(url: string, from: string): MessageGateway {
  const transport = createTransport({ url, connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: "", address: to }, subject: subject ?? "", text });
        return { outcome: "sent" };
      } catch (error) {
        const { responseCode = 0, code } = error as { responseCode?: number; code?: string };
        return { outcome: responseCode >= 500 ? "refused" : "down", detail: String(responseCode || code) };
      }
    },
  };
}
