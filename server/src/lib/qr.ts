import QRCode from "qrcode";

/** A QR code with its quiet margin, for an image tag. */
export async function qrDataUrl(text: string): Promise<string> {
  const svg = await QRCode.toString(text, { type: "svg", margin: 3 });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
