export { VideoMakerScreen } from "./VideoMakerScreen";
