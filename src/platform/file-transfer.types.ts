export interface PickedFile {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
  /** The browser's own file, where the picker gave one. */
  file?: Blob;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface Outgoing extends Transfer {
  fields: Record<string, string>;
  file: PickedFile;
}

export interface Incoming extends Transfer {
  fileName: string;
}

/** How far a download is. A streamed export can only estimate its length, so it never reads as complete. */
export function fractionReceived(bytes: number, header: (name: string) => string | null): number {
  const total = Number(header("content-length") ?? header("x-estimated-length"));
  return total > 0 ? Math.min(bytes / total, 0.99) : 0;
}

export interface RawAnswer {
  status: number;
  text: string;
}

/** A downloaded file, or the server's refusal. */
export type Download = { handOver: () => Promise<void> } | RawAnswer;
