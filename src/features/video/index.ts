export { OnsiteFootage } from "./OnsiteFootage";
export { openUploads } from "./uploader";
export { VideoMakerScreen } from "./VideoMakerScreen";
