import { invalidFields, LIMITS, Refusal, tidyLine, tooLarge } from "@memorial/domain";
import type { MultipartFile } from "@fastify/multipart";
import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { diskFull, isDiskFull, type RequestContext } from "../../lib/http";
import { scratchPath } from "../../lib/storage";
import { ranOutOfSpace } from "../ffmpeg";

const LONGEST_NAME = 100;
const WRITE_BUFFER_BYTES = 1 << 20;

/** A received file in the scratch folder. It is removed after use, unless it was moved into the store. */
export interface Upload {
  path: string;
  /** As the sender named it. Only for showing. */
  name: string;
  sha256: string;
}

interface Receiver<Admitted, Result> {
  mostBytes?: number;
  /** Checks the fields that came before the file. What it refuses is never written. */
  admit?: (fields: Record<string, unknown>) => Admitted | Promise<Admitted>;
  use: (upload: Upload, admitted: Admitted) => Promise<Result>;
}

const interrupted = () =>
  new Refusal(400, "upload_interrupted", {
    ko: "파일이 끝까지 전송되지 않았습니다. 다시 올려 주세요.",
    en: "The upload didn't arrive whole. Please send it again.",
  });

function fieldsOf({ fields }: MultipartFile): Record<string, unknown> {
  const parts = Object.values(fields).flat();
  return Object.fromEntries(
    parts.flatMap((part) => (part?.type === "field" && part.value !== "" ? [[part.fieldname, part.value]] : [])),
  );
}

async function writeOut({ file }: MultipartFile, path: string): Promise<string> {
  const hash = createHash("sha256");
  async function* hashed() {
    // The stream outlives a failed write, so that the rest can be drained and the sender can read the refusal.
    for await (const chunk of file.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(hashed, createWriteStream(path, { highWaterMark: WRITE_BUFFER_BYTES })).catch((error: Error) => {
    throw "syscall" in error ? error : interrupted();
  });
  return hash.digest("hex");
}

/** Streams a multipart request's one file to disk. For routes declared with `upload: true`. */
export async function receiveUpload<Admitted, Result>(
  { request, settings }: RequestContext,
  { mostBytes = LIMITS.uploadBytes, admit, use }: Receiver<Admitted, Result>,
): Promise<Result> {
  const reading = request.isMultipart() ? request.file({ limits: { fileSize: mostBytes } }) : undefined;
  const part = await reading?.catch(() => Promise.reject(interrupted()));
  if (!part) throw invalidFields({ file: { ko: "파일을 보내 주세요.", en: "Send a file, as multipart/form-data." } });
  const name = tidyLine([...(part.filename || "file")].slice(-LONGEST_NAME).join(""));
  const path = scratchPath(settings);
  try {
    const admitted = (await admit?.(fieldsOf(part))) as Admitted;
    const sha256 = await writeOut(part, path);
    if (part.file.truncated) throw tooLarge(name, mostBytes / 1024 / 1024);
    return await use({ path, name, sha256 }, admitted);
  } catch (error) {
    throw ranOutOfSpace(error) && !isDiskFull(error) ? diskFull() : error;
  } finally {
    part.file.resume();
    await rm(path, { force: true });
  }
}
