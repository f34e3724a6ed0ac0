import { appendFile } from "node:fs/promises";
import { join } from "node:path";
import type { Context } from "../context";
import type { Gateways, MessageGateway } from "./types";

export const OUTBOX_FILE = "outbox.jsonl";

/** Stands in for every gateway that is not set: messages are printed and appended to a file in the data folder. */
export function localOutbox({ settings, clock }: Pick<Context, "settings" | "clock">): Gateways {
  async function write(channel: string, to: string, text: string) {
    const entry = JSON.stringify({ channel, to, text, at: clock.now() });
    await appendFile(join(settings.dataDir, OUTBOX_FILE), `${entry}\n`, { mode: 0o600 });
  }

  const messages: MessageGateway = {
    async send({ channel, to, text }) {
      await write(channel, to, text);
      if (settings.logLevel !== "silent") console.log(`\n[${channel} to ${to}]\n${text}\n`);
      return { outcome: "sent" };
    },
  };

  return {
    sms: messages,
    email: messages,
    push: {
      async send(tokens, event) {
        for (const token of tokens) await write("push", token, JSON.stringify(event));
      },
    },
  };
}
