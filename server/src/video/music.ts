import { endpoint, listMusic, MUSIC, musicIdSchema, notFound, wholeList, type MusicId } from "@memorial/domain";
import { readFileSync } from "node:fs";
import { fileAnswer, route } from "../lib/http";
import { packagePath } from "../lib/package-path";
import type { Music } from "./render/plan";

const LOOPS = JSON.parse(readFileSync(packagePath("assets/music/loops.json"), "utf8")) as Record<
  MusicId,
  Music["loop"]
>;

const fileNameOf = (id: MusicId) => `${id}.m4a`;

export const musicOf = (id: MusicId): Music => ({ file: packagePath("assets/music", fileNameOf(id)), loop: LOOPS[id] });

const getMusicFile = endpoint({ method: "GET", path: "/music/:file", summary: "A built-in track. Takes Range" });

export const musicRoutes = [
  route(listMusic, "signedIn", ({ language, settings }) =>
    wholeList(
      musicIdSchema.options.map((id) => ({
        id,
        title: MUSIC[id].title[language],
        description: MUSIC[id].description[language],
        url: `${settings.publicUrl}/music/${fileNameOf(id)}`,
      })),
    ),
  ),

  route(getMusicFile, "anyone", (ctx) => {
    const id = musicIdSchema.options.find((known) => fileNameOf(known) === ctx.params.file);
    if (!id) throw notFound();
    return fileAnswer(ctx, musicOf(id).file, "public, max-age=86400");
  }),
];
