import { pino, type Logger } from "pino";

/** Keeps an error's kind and place. Other properties, such as a database error's `detail`, can quote personal data. */
function withoutData(error: Error & { code?: unknown }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export const createLog = (level: string): Logger =>
  pino({ level, base: { pid: process.pid }, serializers: { err: withoutData } });
