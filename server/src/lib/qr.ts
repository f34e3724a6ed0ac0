import { LRUCache } from "lru-cache";
import QRCode from "qrcode";

// Choosing a code's mask takes longer than all the rest of the page that shows it.
const codes = new LRUCache<string, string>({
  max: 200,
  ignoreFetchAbort: true,
  fetchMethod: async (text) =>
    `data:image/svg+xml,${encodeURIComponent(await QRCode.toString(text, { type: "svg", margin: 3 }))}`,
});

/** A QR code with its quiet margin, for an image tag. */
export const qrDataUrl = (text: string): Promise<string> => codes.forceFetch(text);
