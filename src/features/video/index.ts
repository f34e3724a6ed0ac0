export { OnsiteFootage } from "./OnsiteFootage";
export { VideoMakerScreen } from "./VideoMakerScreen";
