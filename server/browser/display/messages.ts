import type { DisplayFeed } from "@memorial/domain";
import { element } from "./page";

type Message = DisplayFeed["messages"][number];

const LINES_A_PAGE = 3;
const SHORTEST_MS = 6000;
const MS_A_CHARACTER = 140;

const words = element("words");
const writer = element("writer");
let messages: Message[] = [];
let shown: Message | undefined;
let turn: number | undefined;

const isIn = (list: Message[], { id }: Message) => list.some((other) => other.id === id);

/** Writes as much of the text as fits, ending between words, and returns the rest. */
function writePage(text: string): string {
  const most = (LINES_A_PAGE + 0.5) * parseFloat(getComputedStyle(words).lineHeight);
  let page = "";
  // A run with no spaces is cut up too, or it could never fit.
  for (const piece of text.match(/\S{1,20}\s*/gu) ?? []) {
    words.textContent = page + piece;
    if (page && words.offsetHeight > most) break;
    page += piece;
  }
  words.textContent = page;
  return text.slice(page.length);
}

function show(message: Message | undefined, text = message?.body?.trim() ?? "") {
  clearTimeout(turn);
  shown = message;
  writer.textContent = message ? [`${message.name} 님`, message.relation].filter(Boolean).join(" · ") : "";
  const rest = writePage(text);
  if (!message) return;
  const next = () => messages[(messages.findIndex(({ id }) => id === message.id) + 1) % messages.length];
  const readingMs = Math.max(SHORTEST_MS, (text.length - rest.length) * MS_A_CHARACTER);
  turn = window.setTimeout(() => (rest ? show(message, rest) : show(next())), readingMs);
}

/** Rotates the messages, newest first. A new one comes up at once, and a hidden one goes at once. */
export function showMessages(latest: Message[]): void {
  const newest = latest[0];
  const hasNews = newest !== undefined && !isIn(messages, newest);
  messages = latest;
  if (hasNews || (shown && !isIn(latest, shown))) show(newest);
}
