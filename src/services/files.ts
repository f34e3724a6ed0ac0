import { LIMITS, MINUTE_MS, type Endpoint, type RequestOf, type ResponseOf } from "@memorial/domain";
import { focusManager } from "@tanstack/react-query";
import { receiveFile, sendFile } from "@/platform/file-transfer";
import type { PickedFile, RawAnswer, Transfer } from "@/platform/file-transfer.types";
import { refusalOf, requestHeaders, urlOf, type AnyRequest } from "./call";
import { mishap } from "./call-error";
import { isOnline } from "./connection";
import { absoluteUrl, SERVER_URL } from "./server-address";

interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

interface Upload extends TransferOptions {
  params?: Record<string, string>;
  fields?: Record<string, string | number | undefined>;
  file: PickedFile;
  idempotencyKey?: string;
}

// The server checks an upload, or lays out an export, while no bytes move.
const SERVER_WORK_MS = MINUTE_MS;

/** Runs a transfer that fails when it stalls, however long it takes. */
async function untilStalled<Result>(
  transfer: (controls: Pick<Transfer, "signal" | "onProgress">) => Promise<Result>,
  { onProgress, signal }: TransferOptions,
  firstWaitMs: number,
): Promise<Result> {
  if (!isOnline()) throw mishap("offline");
  if (signal?.aborted) throw mishap("cancelled");
  const controller = new AbortController();
  const abort = () => controller.abort();
  let patienceMs = firstWaitMs;
  let stall: ReturnType<typeof setTimeout> | undefined;

  // iOS goes on uploading while the app is suspended and hears no progress, so only time on screen counts.
  function wait() {
    clearTimeout(stall);
    stall = setTimeout(() => focusManager.isFocused() && abort(), patienceMs);
  }
  const stopWatchingFocus = focusManager.subscribe(wait);
  wait();
  signal?.addEventListener("abort", abort);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        patienceMs = fraction < 1 ? LIMITS.requestTimeoutMs : SERVER_WORK_MS;
        wait();
        onProgress?.(fraction);
      },
    });
  } catch {
    if (signal?.aborted) throw mishap("cancelled");
    if (!isOnline()) throw mishap("offline");
    throw mishap(controller.signal.aborted ? "timedOut" : "unreachable");
  } finally {
    clearTimeout(stall);
    stopWatchingFocus();
    signal?.removeEventListener("abort", abort);
  }
}

function bodyOf({ text }: RawAnswer): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw mishap("unreachable");
  }
}

/** Posts one file as multipart, with its fields first. It fails only with a CallError. */
export async function upload<E extends Endpoint>(endpoint: E, options: Upload): Promise<ResponseOf<E>> {
  const url = urlOf(endpoint, { params: options.params });
  const headers = requestHeaders(options.idempotencyKey);
  const given = Object.entries(options.fields ?? {}).filter(([, value]) => value !== undefined);
  const fields = Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
  const answer = await untilStalled(
    (controls) => sendFile({ url, headers, fields, file: options.file, ...controls }),
    options,
    // iOS first copies the whole request to disk, up to 500 MB of it.
    options.file.mimeType?.startsWith("video/") ? SERVER_WORK_MS : LIMITS.requestTimeoutMs,
  );
  if (answer.status >= 300) throw refusalOf(answer.status, bodyOf(answer), headers);
  return bodyOf(answer) as ResponseOf<E>;
}

export const addressOf = <E extends Endpoint>(endpoint: E, request: RequestOf<E>): string =>
  urlOf(endpoint, request as AnyRequest);

/** Downloads a file, then opens the phone's share sheet or saves it in the browser. */
export async function downloadAndShare(address: string, name: string, options: TransferOptions = {}): Promise<void> {
  const url = absoluteUrl(address);
  const headers = url.startsWith(`${SERVER_URL}/`) ? requestHeaders() : {};
  // Besides what a file system refuses, Android can't parse a file's address that holds [, ] or ^.
  const fileName = name.replace(/[\\/:*?"<>|#%[\]^]/g, "_");
  const download = await untilStalled(
    (controls) => receiveFile({ url, headers, fileName, ...controls }),
    options,
    SERVER_WORK_MS,
  );
  if ("status" in download) throw refusalOf(download.status, bodyOf(download), headers);
  await download.handOver();
}
