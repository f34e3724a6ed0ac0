import type { RenderFailure } from "@memorial/domain";
import { ranOutOfSpace, ToolError } from "../ffmpeg";

/** Why a piece could not be made, and the uploaded file at fault where there is one. */
export class RenderFault extends Error {
  constructor(
    readonly reason: RenderFailure["reason"],
    message: string,
    readonly file?: string,
  ) {
    super(message);
  }
}

export function faultOf(error: unknown): RenderFault {
  if (ranOutOfSpace(error)) return new RenderFault("disk_full", String(error));
  return error instanceof RenderFault ? error : new RenderFault("renderer", String(error));
}

/** Blames a clip for a tool that gave up on it, but not for one that was killed or is absent. */
export const blameClip = (file: string) => (error: unknown) => {
  throw error instanceof ToolError && !ranOutOfSpace(error)
    ? new RenderFault("damaged_item", error.message, file)
    : error;
};
