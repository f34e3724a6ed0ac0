import { FILM_SECONDS } from "@memorial/domain";
import { options } from "../ffmpeg";

export interface Size {
  width: number;
  height: number;
}

/** A part of the frame. */
export interface Area extends Size {
  left: number;
  top: number;
}

export const FPS = 30;
export const FRAME: Size = { width: 1920, height: 1080 };
export const WHOLE_FRAME: Area = { left: 0, top: 0, ...FRAME };
/** A photo that fills the frame is prepared once at this size; each frame is a window on it. */
export const PLATE: Size = { width: 2080, height: 1170 };
export const FADE_FRAMES = FILM_SECONDS.crossFade * FPS;
export const SAMPLE_RATE = 48_000;

export const bytesOf = ({ width, height }: Size): number => (width * height * 3) / 2;

export const RAW_FRAMES = options(`-f rawvideo -pix_fmt yuv420p -s ${FRAME.width}x${FRAME.height} -r ${FPS}`);

/**
 * The same for every segment, so that they can be joined without encoding again. A segment is a few seconds of one shot,
 * so x264 is spared its search for cuts and for a pattern of B-frames. The benchmark gives melt the same settings.
 */
export const ENCODER = options(`
  -c:v libx264 -preset veryfast -crf 23 -g 250 -bf 3 -x264-params stitchable=1:b-adapt=0:scenecut=0
  -pix_fmt yuv420p -r ${FPS}
  -color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709 -chroma_sample_location left
  -video_track_timescale 15360 -map_metadata -1 -map_chapters -1 -f mp4`);

/** Ends every filter chain, so that no clip's own tags reach the encoder's headers. */
export const PLAIN_FRAMES =
  "format=yuv420p,setsar=1,setparams=field_mode=prog:range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709";
