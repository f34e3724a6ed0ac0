import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { existsSync } from "node:fs";
import { link, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { flush } from "./durable";
import type { Settings } from "./settings";

export const SECRETS_FILE = "secrets.json";

const secretsSchema = z.object({ masterKey: z.string(), vendorKey: z.string() });
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** An unguessable URL-safe string. */
export const randomToken = (bytes = 32): string => randomBytes(bytes).toString("base64url");

export const sha256 = (text: string): string => createHash("sha256").update(text).digest("base64url");

export const sameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)));

async function createSecretsFile(dataDir: string, path: string): Promise<void> {
  const draft = `${path}.${randomToken(6)}`;
  await writeFile(draft, JSON.stringify({ masterKey: randomToken(), vendorKey: randomToken(24) }), { mode: 0o600 });
  await flush(draft);
  // Linking never replaces, so of two processes starting at once, one writes the file that both use.
  await link(draft, path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EEXIST") throw error;
  });
  await rm(draft);
  await flush(dataDir);
}

export type Secrets = Awaited<ReturnType<typeof openSecrets>>;

export async function openSecrets({ dataDir, vendorKey }: Settings) {
  const path = join(dataDir, SECRETS_FILE);
  if (!existsSync(path)) await createSecretsFile(dataDir, path);
  const stored = secretsSchema.parse(JSON.parse(await readFile(path, "utf8")));
  const derive = (purpose: string, text: string) =>
    createHmac("sha256", stored.masterKey).update(`${purpose}\n${text}`);
  const sealingKey = derive("seal", "").digest();

  return {
    vendorKey: vendorKey ?? stored.vendorKey,

    /** A keyed hash: a signature, or the stored form of a secret short enough to guess. */
    sign: (purpose: string, text: string): string => derive(purpose, text).digest("base64url"),

    seal(text: string): string {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv("aes-256-gcm", sealingKey, nonce);
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString("base64");
    },

    unseal(sealed: string): string {
      const bytes = Buffer.from(sealed, "base64");
      const cipher = createDecipheriv("aes-256-gcm", sealingKey, bytes.subarray(0, NONCE_BYTES));
      cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]).toString();
    },
  };
}
