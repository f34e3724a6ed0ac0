import { openCrashlytics, type Recorder } from "@/platform/crashlytics";

// Quoted text, links, e-mail addresses, numbers and anything but ASCII: whatever could be a person's.
const PERSONAL = /"[^]*"|\S*(?::\/\/|@)\S*|\d[\d\s-]{2,}\d|[^ -~]+/g;
const LONGEST_MESSAGE = 300;

let record: Recorder | null = null;

/** A copy that says what failed and where, and holds nobody's name, number or words. */
export function withoutPersonalData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A ${typeof thrown} was thrown`);
  const message = thrown.message.slice(0, LONGEST_MESSAGE).replace(PERSONAL, "*");
  const frames = (thrown.stack ?? "")
    .replace(thrown.message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(message), {
    name: thrown.name,
    stack: [`${thrown.name}: ${message}`, ...frames].join("\n"),
  });
}

export function startCrashReports(): void {
  try {
    record = openCrashlytics(withoutPersonalData);
  } catch (error) {
    console.warn("Crash reports are off.", error);
  }
}

/** Reports a fault that the app survived. */
export function reportError(error: unknown): void {
  if (record) record(withoutPersonalData(error));
  else console.error(error);
}
