import * as picker from "@/platform/media-picker";
import { mishap } from "./call-error";

// Most often a photo that is only in the cloud, or a phone with no room for the copies.
const notPicked = (): never => {
  throw mishap("notPicked");
};

export const pickMedia = (most: number) => picker.pickMedia(most).catch(notPicked);

export const pickPhoto = () => picker.pickPhoto().catch(notPicked);
