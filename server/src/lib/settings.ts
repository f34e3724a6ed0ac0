import { isIP } from "node:net";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { z } from "zod";
import { StartupError } from "./startup-error";

const urlOf = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be a URL such as ${example}` });

const isProxy = (entry: string) =>
  isIP(entry.trim().replace(/\/.*/, "")) > 0 || ["loopback", "linklocal", "uniquelocal"].includes(entry.trim());

const environmentSchema = z.object({
  HOST: z
    .string()
    .refine((host) => URL.canParse(originOf(host, 0)), "must be a host name or an IP address")
    .default("127.0.0.1"),
  PORT: z.coerce.number("must be a number").int().min(0).max(65535).default(4300),
  PUBLIC_URL: urlOf(/^https?$/, "https://memorial.example")
    .refine((url) => /^https?:\/\/[^/?#]+\/*$/i.test(url), "must have no path")
    .optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  SMS_URL: urlOf(/^https?$/, "http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=p").optional(),
  SMTP_URL: urlOf(/^smtps?$/, "smtps://user:password@mail.example").optional(),
  MAIL_FROM: z.email("must be an e-mail address").optional(),
  VENDOR_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine((list) => list.split(",").every(isProxy), "must be IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8")
    .optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).optional(),
});

export type Settings = ReturnType<typeof readSettings>;

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

export const originOf = (host: string, port: number): string =>
  `http://${host.includes(":") ? `[${host}]` : host}:${port}`;

function defaultDataDir(env: NodeJS.ProcessEnv): string {
  if (process.platform === "darwin") return join(homedir(), "Library/Application Support/funeral-memorial");
  if (process.getuid?.() === 0) return "/var/lib/funeral-memorial";
  return join(env.XDG_DATA_HOME || join(homedir(), ".local/share"), "funeral-memorial");
}

export function readSettings(env: NodeJS.ProcessEnv, { trial = false } = {}) {
  const parsed = environmentSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new StartupError(parsed.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join("\n"));
  }
  const given = parsed.data;
  const publicUrl = new URL(given.PUBLIC_URL ?? originOf(given.HOST, given.PORT));
  const isPublic = !isLoopback(given.HOST) || !isLoopback(publicUrl.hostname);
  return {
    host: given.HOST,
    port: given.PORT,
    publicUrl: publicUrl.origin,
    isPublic,
    trial,
    emailSignIn: Boolean(given.SMTP_URL) || !isPublic || trial,
    dataDir: resolve(given.DATA_DIR ?? defaultDataDir(env)),
    databaseUrl: given.DATABASE_URL,
    smsUrl: given.SMS_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `no-reply@${publicUrl.hostname}`,
    vendorKey: given.VENDOR_KEY,
    trustProxy: given.TRUST_PROXY,
    // On a private trial the terminal is where sign-in codes appear, so request lines stay out of it.
    logLevel: given.LOG_LEVEL ?? (isPublic && !trial ? "info" : "warn"),
  };
}

/** Refuses settings under which texts or their links would reach nobody. */
export function checkReachability({ trial, isPublic, smsUrl, publicUrl }: Settings): void {
  if (trial) return;
  if (isPublic && !smsUrl) {
    throw new StartupError("A public server needs SMS_URL, or no text would reach anyone. Set it, or pass --trial.");
  }
  const { hostname } = new URL(publicUrl);
  if (smsUrl && (isLoopback(hostname) || ["0.0.0.0", "[::]"].includes(hostname))) {
    throw new StartupError(
      `Texts would link to ${publicUrl}, which no phone can open. Set PUBLIC_URL, or pass --trial.`,
    );
  }
}
