import { StartupError } from "../lib/startup-error";

export class UsageError extends Error {}

interface SystemError extends Error {
  code?: string;
  syscall?: string;
  path?: string;
  address?: string;
  hostname?: string;
  port?: number;
}

const FILE_TROUBLE: Record<string, string> = {
  EACCES: "permission is denied",
  EPERM: "permission is denied",
  EROFS: "the disk is read-only",
  ENOSPC: "the disk is full",
  ENOENT: "there is no such file or folder",
  ENOTDIR: "part of that path is not a folder",
  EEXIST: "a file is in the way",
  EISDIR: "it is a folder",
};

function operatorsMistake({ code = "", syscall, path, address, hostname, port, message }: SystemError) {
  if (code === "EADDRINUSE") return `Port ${port} is in use. Stop what is using it, or set PORT to another.`;
  if (syscall === "listen") return `Can't listen on ${address}:${port} (${code}). Check HOST and PORT.`;
  if (syscall === "getaddrinfo") return `The name ${hostname} is unknown. Check HOST and DATABASE_URL.`;
  // Classes 28 and 3D are PostgreSQL's for a refused sign-in and an absent database.
  if (syscall === "connect" || /^(28|3D|ECONN|42501)/.test(code) || /^(SASL|Connection terminated)/.test(message))
    return `Can't use the database (${message || code}). Check DATABASE_URL.`;
  return code in FILE_TROUBLE ? `Can't use ${path ?? "the disk"}: ${FILE_TROUBLE[code]}.` : undefined;
}

/** One line for what the operator can mend, and the whole stack for a fault of ours. */
export function explain(thrown: unknown): { line: string; exitCode: number } {
  const error = thrown as SystemError;
  if (error instanceof UsageError) return { line: `${error.message} See --help.`, exitCode: 2 };
  if (error.code?.startsWith("ERR_PARSE_ARGS"))
    return { line: `${error.message.split(/\.\s/)[0]}. See --help.`, exitCode: 2 };
  if (error instanceof StartupError) return { line: error.message, exitCode: 1 };
  return { line: operatorsMistake(error) ?? error.stack ?? String(error), exitCode: 1 };
}
