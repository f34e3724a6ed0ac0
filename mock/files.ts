import { invalidFields, notPicture, REQUIRED } from "@memorial/domain";
import type { FastifyRequest } from "fastify";
import { fileTypeFromBuffer } from "file-type";
import { createHash } from "node:crypto";
import type { Store } from "./store";

/** Reads a multipart `file` and the fields before it. The type comes from the content. */
export async function readUpload(request: FastifyRequest) {
  const part = request.isMultipart() ? await request.file() : undefined;
  if (!part) throw invalidFields({ file: REQUIRED });
  const bytes = await part.toBuffer();
  const fields = Object.values(part.fields)
    .flat()
    .flatMap((field) => (field?.type === "field" ? [[field.fieldname, field.value] as const] : []));
  const type = (await fileTypeFromBuffer(bytes))?.mime ?? "";
  return { name: part.filename, bytes, type, fields: Object.fromEntries(fields) };
}

export function keepFile(store: Store, { type, bytes }: { type: string; bytes: Buffer }) {
  const key = createHash("sha256").update(bytes).digest("hex");
  store.files.set(key, { type, bytes });
  return { key, url: `${store.url}/mock/files/${key}` };
}

export async function keepPicture(store: Store, request: FastifyRequest): Promise<string> {
  const upload = await readUpload(request);
  if (!upload.type.startsWith("image/")) throw notPicture(upload.name);
  return keepFile(store, upload).url;
}
