import axios from "axios";
import { fractionReceived, type Download, type Incoming, type Outgoing, type RawAnswer } from "./file-transfer.types";

const TIME_TO_START_SAVING_MS = 60_000;

export async function sendFile({ url, headers, fields, file, signal, onProgress }: Outgoing): Promise<RawAnswer> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", file.file ?? (await (await fetch(file.uri)).blob()), file.name ?? "file");
  const { status, data } = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return { status, text: data };
}

export async function receiveFile({ url, headers, fileName, signal, onProgress }: Incoming): Promise<Download> {
  const { status, data } = await axios.get<Blob>(url, {
    headers,
    signal,
    responseType: "blob",
    validateStatus: null,
    onDownloadProgress: ({ loaded, event }) => {
      const request = (event as ProgressEvent).target as XMLHttpRequest;
      onProgress(fractionReceived(loaded, (name) => request.getResponseHeader(name)));
    },
  });
  if (status >= 300) return { status, text: await data.text() };
  return {
    async handOver() {
      const href = URL.createObjectURL(data);
      Object.assign(document.createElement("a"), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_SAVING_MS);
    },
  };
}
