import { reportDelivery, type SendFailure } from "@memorial/domain";
import http from "node:http";
import https from "node:https";
import { text as readText } from "node:stream/consumers";
import type { Context } from "../context";
import type { Handover, MessageGateway } from "./types";

const TIMEOUT_MS = 20_000;
const MOST_DETAIL_CHARACTERS = 80;
const NOT_DELIVERED = 2;
const REJECTED_BY_SMSC = 16;

export const reportSignature = ({ secrets }: Pick<Context, "secrets">, messageId: string): string =>
  secrets.sign("delivery report", messageId);

export function failureInReport(status: number): SendFailure | null {
  if (status === NOT_DELIVERED) return "undelivered";
  return status === REJECTED_BY_SMSC ? "refused" : null;
}

function handoverOf(status: number, answer: string): Handover {
  if (status >= 200 && status < 300) return { outcome: "sent" };
  const detail = `${status} ${answer
    .replace(/<[^>]*>|\p{Cc}/gu, " ")
    .trim()
    .slice(0, MOST_DETAIL_CHARACTERS)}`.trim();
  // A proxy in front of Kannel stopped waiting, and can't say what became of the text.
  if (status === 504) return { outcome: "unconfirmed", detail };
  return { outcome: status >= 500 || status === 429 ? "down" : "refused", detail };
}

/** Uses a connection of its own, so that a failure before the request left is surely not a send. */
function submit(url: URL): Promise<Handover> {
  return new Promise((resolve) => {
    let left = false;
    const options = { agent: false, signal: AbortSignal.timeout(TIMEOUT_MS) };
    const request = (url.protocol === "https:" ? https : http).get(url, options, (response) => {
      const answer = readText(response).catch(() => "");
      resolve(answer.then((body) => handoverOf(response.statusCode ?? 0, body)));
    });
    request.on("socket", (socket) =>
      socket.once(url.protocol === "https:" ? "secureConnect" : "connect", () => (left = true)),
    );
    request.on("error", ({ code }: NodeJS.ErrnoException) =>
      resolve({ outcome: left ? "unconfirmed" : "down", detail: code }),
    );
  });
}

/** Kannel's sendsms interface. The URL carries the account and the sender's number. */
export function kannelGateway(sendsmsUrl: string, ctx: Pick<Context, "settings" | "secrets">): MessageGateway {
  return {
    send({ id, to, text }) {
      const report = `${ctx.settings.publicUrl}${reportDelivery.path}?message=${id}&signature=${reportSignature(ctx, id)}`;
      const fields = {
        to,
        text,
        // Without these two, Kannel accepts the text and turns its Hangul into question marks.
        coding: "2",
        charset: "UTF-8",
        "dlr-mask": String(NOT_DELIVERED | REJECTED_BY_SMSC),
        "dlr-url": `${report}&status=%d`,
      };
      const url = new URL(sendsmsUrl);
      for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
      return submit(url);
    },
  };
}
