export { VideoMakerScreen as default } from "@/features/video";
