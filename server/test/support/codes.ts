import { setTimeout as pause } from "node:timers/promises";

const PATIENCE_MS = 30_000;

/** Runs `ask`, and returns the code that then reaches this number or address in the server's outbox. */
export async function codeSentTo(
  server: { outbox(to: string): { text: string }[] },
  to: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const codes = () => server.outbox(to).flatMap(({ text }) => /^\D+ (\d{6})$/m.exec(text)?.[1] ?? []);
  const before = codes().length;
  await ask();
  for (const start = Date.now(); codes().length === before; await pause(5)) {
    if (Date.now() - start > PATIENCE_MS) throw new Error(`No code reached ${to}.`);
  }
  return codes().at(-1) as string;
}

export const otherThan = (code: string) => (code === "111111" ? "222222" : "111111");
