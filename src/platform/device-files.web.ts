import type { PickedFile } from "./file-transfer.types";

/** A picked file lasts only as long as its page. */
export const isAtHand = ({ file }: PickedFile): boolean => file instanceof Blob;

export const discardCopy = ({ uri }: PickedFile): void => URL.revokeObjectURL(uri);

/** A browser keeps its own files. */
export async function eraseAccountFiles(): Promise<void> {}
