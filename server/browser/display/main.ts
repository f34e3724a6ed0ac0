import type { DisplayFeed, RefusalBody } from "@memorial/domain";
import { follow } from "./connection";
import { showMessages } from "./messages";
import { element, showPicture } from "./page";
import { showPlaylist } from "./player";

const TOKEN_KEY = "display-token";
const BLANK: DisplayFeed = { hall: null, playlist: [], messages: [] };
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const form = document.forms[0] as HTMLFormElement;
const codeInput = form.elements.namedItem("pairCode") as HTMLInputElement;
let stopFollowing: (() => void) | undefined;
let goBlank: number | undefined;

function showFeed({ hall, playlist, messages }: DisplayFeed) {
  element("show").hidden = !hall;
  element("again").hidden = hall !== null;
  element("name").textContent = hall && `故 ${hall.deceasedName} 님`;
  element("room").textContent = hall && hall.room;
  showPicture(element("portrait"), hall && hall.portraitUrl);
  showPicture(element("qr"), hall && hall.noticeQr, element("code"));
  showPlaylist(playlist);
  showMessages(messages);
  clearTimeout(goBlank);
  if (hall) goBlank = window.setTimeout(showFeed, Math.min(hall.secondsLeft * 1000, LONGEST_TIMER_MS), BLANK);
}

function askForCode() {
  stopFollowing?.();
  localStorage.removeItem(TOKEN_KEY);
  showFeed(BLANK);
  element("again").hidden = true;
  element("pairing").hidden = false;
  form.reset();
  codeInput.focus();
}

function start(token: string) {
  stopFollowing?.();
  element("pairing").hidden = true;
  stopFollowing = follow(token, { onFeed: showFeed, onLost: () => showMessages([]), onUnpaired: askForCode });
}

/** Resolves to the reason for a refusal, or to nothing once paired. */
async function pair(): Promise<string> {
  const response = await fetch("/display/pair", {
    method: "POST",
    headers: { "content-type": "application/json", "accept-language": "ko" },
    body: JSON.stringify({ pairCode: codeInput.value }),
  });
  const answer: { token: string } | RefusalBody = await response.json();
  if ("error" in answer) return answer.error.message;
  localStorage.setItem(TOKEN_KEY, answer.token);
  start(answer.token);
  return "";
}

form.addEventListener("submit", async (event) => {
  event.preventDefault();
  element("pairing-error").textContent = await pair().catch(() => "서버에 연결하지 못했습니다. 다시 시도해 주세요.");
});
element("again").addEventListener("click", askForCode);

const savedToken = localStorage.getItem(TOKEN_KEY);
if (savedToken) start(savedToken);
else askForCode();
