import type { DisplayFeed } from "@memorial/domain";
import { element, showPicture } from "./page";

type Entry = DisplayFeed["playlist"][number];

// Also how long a video may stand still, as when the server restarts, before the next one is tried.
const STILL_MS = 8000;

const film = element<HTMLVideoElement>("film");
const sound = element("sound");
let playlist: Entry[] = [];
let playing: Entry | undefined;
let moveOn: number | undefined;

function moveOnLater() {
  clearTimeout(moveOn);
  if (playing) moveOn = window.setTimeout(playNext, STILL_MS);
}

function playNext() {
  play(playlist[(playlist.findIndex(({ id }) => id === playing?.id) + 1) % playlist.length]);
}

/** A browser plays sound only after someone has pressed something. Until then the film runs muted. */
function startFilm() {
  film.play().catch((error: Error) => {
    if (error.name !== "NotAllowedError" || film.muted) return;
    film.muted = true;
    sound.hidden = false;
    startFilm();
  });
}

function play(entry: Entry | undefined) {
  playing = entry;
  const isVideo = entry !== undefined && entry.kind !== "photo";
  element("stage").hidden = !entry;
  document.body.classList.toggle("playing", entry !== undefined);
  showPicture(element("still"), entry?.kind === "photo" ? entry.url : null);
  film.hidden = !isVideo;
  if (isVideo) film.src = entry.url;
  else film.removeAttribute("src");
  film.load();
  if (isVideo) startFilm();
  moveOnLater();
}

function allowSound() {
  film.muted = false;
  sound.hidden = true;
}

film.addEventListener("ended", playNext);
film.addEventListener("timeupdate", moveOnLater);
document.addEventListener("click", allowSound);
document.addEventListener("keydown", allowSound);

/** Loops the playlist. What is playing goes on, unless it was removed. */
export function showPlaylist(latest: Entry[]): void {
  playlist = latest;
  if (playing ? !latest.some(({ id }) => id === playing?.id) : latest.length > 0) play(latest[0]);
}
