import { fetch } from "expo/fetch";
import { File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { DOWNLOADS } from "./device-files";
import { fractionReceived, type Download, type Incoming, type Outgoing, type RawAnswer } from "./file-transfer.types";

/** Streams the file from disk, after the fields. */
export async function sendFile({ url, headers, fields, file, signal, onProgress }: Outgoing): Promise<RawAnswer> {
  const task = new File(file.uri).createUploadTask(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: file.mimeType ?? undefined,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  const { status, body } = await task.uploadAsync();
  return { status, text: body };
}

/** Streams to disk through fetch, since the file system's own download hides a refusal's reason. */
export async function receiveFile({ url, headers, fileName, signal, onProgress }: Incoming): Promise<Download> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.body) return { status: response.status, text: await response.text() };

  const file = new File(Paths.cache, DOWNLOADS, fileName);
  file.create({ overwrite: true, intermediates: true });
  const handle = file.open();
  try {
    const reader = response.body.getReader();
    let received = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      handle.writeBytes(chunk.value);
      received += chunk.value.length;
      onProgress(fractionReceived(received, (name) => response.headers.get(name)));
    }
  } finally {
    handle.close();
  }
  const mimeType = response.headers.get("content-type")?.split(";")[0];
  return { handOver: () => shareAsync(file.uri, { mimeType }) };
}
