import { announcementOf, formatDay, honouredName, seoulDay, type Condolence, type Notice } from "@memorial/domain";
import { setImmediate as nextTurn } from "node:timers/promises";
import PDFDocument from "pdfkit";
import { lifeSpanOf, noticeLinesOf, type KeepsakeContents } from "./contents";
import { abreast, gap, GREY, heightOf, INK, MEASURE, PAGE, pagesOf, together, type Pages, type Row } from "./pages";
import { STAND_IN } from "./type";

const STYLES = {
  name: { face: "serif", size: 22, leading: 33, color: INK, align: "center" },
  chapter: { face: "serif", size: 17, leading: 28, color: INK, align: "center", tracking: 1.5 },
  opening: { face: "serif", size: 11.5, leading: 21, color: INK, align: "center" },
  body: { face: "serif", size: 10.5, leading: 18.5, color: INK },
  signature: { face: "regular", size: 9, leading: 15, color: GREY, align: "right" },
  aside: { face: "regular", size: 9, leading: 15, color: GREY, align: "center" },
} as const;

const PORTRAIT = { width: 150, height: 200, mount: 6 };
const LABEL_WIDTH = 58;
const LINES_KEPT_WHOLE = 6;
const MESSAGES_A_TURN = 50;

const counted = (count: number) => count.toLocaleString("en-US");

function portraitRow({ pdf }: Pages, path: string): Row {
  const { width, height, mount } = PORTRAIT;
  const left = (PAGE.width - width) / 2;
  return {
    height,
    draw(top) {
      pdf.image(path, left, top, { fit: [width, height], align: "center", valign: "center" });
      pdf
        .rect(left - mount, top - mount, width + 2 * mount, height + 2 * mount)
        .lineWidth(0.5)
        .stroke("#777777");
    },
  };
}

function setCover(pages: Pages, { notice, media }: KeepsakeContents) {
  const { pdf, text, rule } = pages;
  const rows = together([
    ...text("追慕錄", { ...STYLES.chapter, size: 15, tracking: 12 }),
    ...(media.portrait ? [gap(34), portraitRow(pages, media.portrait.path), gap(36)] : [rule(24, 70)]),
    ...text(honouredName(notice), STYLES.name),
    gap(8),
    ...text(lifeSpanOf(notice), { ...STYLES.aside, face: "serif", size: 10 }),
  ]);
  pages.turn({ numbered: false, from: (PAGE.height - heightOf(rows)) * 0.45 });
  const inset = 26;
  pdf
    .rect(inset, inset, PAGE.width - 2 * inset, PAGE.height - 2 * inset)
    .lineWidth(0.4)
    .stroke("#b3b3b3");
  pages.flow(rows);
}

function openChapter({ pdf, text, rule, turn, flow }: Pages, title: string, note?: string) {
  turn({ from: PAGE.top + 14 });
  pdf.outline.addItem(title);
  flow([...text(title, STYLES.chapter), ...(note ? text(note, STYLES.aside) : []), rule(24, 40)]);
}

function setNotice(pages: Pages, notice: Notice) {
  const { text, rule, flow } = pages;
  openChapter(pages, "訃告");
  flow([...text(announcementOf(notice).replace("께서 ", "께서\n"), STYLES.opening), gap(20)]);
  for (const { label, value, opensGroup } of noticeLinesOf(notice)) {
    if (opensGroup) flow([gap(12)]);
    const labels = text(label, { ...STYLES.body, face: "regular", size: 9, color: GREY, measure: LABEL_WIDTH - 8 });
    flow([...abreast(labels, text(value, { ...STYLES.body, indent: LABEL_WIDTH })), gap(2)]);
  }
  if (notice.message) flow([...together([rule(24, 36)]), ...passage(pages, notice.message)]);
}

/** A short passage stays on one page, and a long one leaves at least two lines on each side of a break. */
function passage({ text }: Pages, words: string): Row[] {
  const lines = text(words.replace(/\n\s*\n/g, "\n\n"), STYLES.body);
  return lines.map((row, index) => ({
    ...row,
    keepWithNext: lines.length <= LINES_KEPT_WHOLE || index === 0 || index >= lines.length - 2,
  }));
}

async function setMessages(pages: Pages, messages: Condolence[]) {
  const { text, rule, flow } = pages;
  openChapter(pages, "남겨 주신 말씀", `추모의 글 ${counted(messages.length)}편`);
  let lastDay = "";
  for (const [index, { name, relation, body, familyOnly, createdAt }] of messages.entries()) {
    const day = seoulDay(createdAt);
    const date = [gap(lastDay ? 16 : 0), ...text(formatDay(day), STYLES.aside), gap(3), rule(MEASURE), gap(14)];
    const signature = [familyOnly && "가족에게", relation, name].filter(Boolean).join("  ·  ");
    flow([
      ...(day === lastDay ? [] : together(date)),
      ...passage(pages, body ?? ""),
      ...together([gap(2), ...text(signature, STYLES.signature)]),
    ]);
    flow([gap(19)]);
    lastDay = day;
    // Lets the pages that are set flow out.
    if (index % MESSAGES_A_TURN === 0) await nextTurn();
  }
}

/** The guest book: names and relations alone, since numbers and the staff's notes are not for print. */
function setVisitors(pages: Pages, visitors: Condolence[]) {
  const { text, flow } = pages;
  const [columns, gutter] = [3, 10];
  const width = (MEASURE + gutter) / columns;
  openChapter(pages, "함께해 주신 분들", `조문객 ${counted(visitors.length)}분`);
  const sorted = visitors.toSorted((one, other) => one.name.localeCompare(other.name, "ko"));
  for (let first = 0; first < sorted.length; first += columns) {
    const cells = sorted.slice(first, first + columns).map(({ name, relation }, column) => {
      const place = { indent: column * width, measure: width - gutter, align: "center", leading: 13.5 } as const;
      return [
        ...text(name, { ...STYLES.body, ...place }),
        ...(relation ? text(relation, { ...STYLES.aside, size: 7.5, ...place }) : []),
      ];
    });
    flow(together(abreast(...cells)));
    flow([gap(10)]);
  }
}

function setColophon({ text, rule, turn, flow, usedStandIn }: Pages, { notice, madeAt }: KeepsakeContents) {
  turn({ numbered: false, from: PAGE.height * 0.38 });
  const made = [`${formatDay(seoulDay(madeAt))} 엮음`, notice.funeralHome?.name].filter(Boolean).join("\n");
  const lacking = `\n${STAND_IN}는 이 책의 글꼴에 없는 글자입니다.\n원문은 조문객 명단과 전체 기록에 그대로 있습니다.`;
  flow([
    ...text("함께 슬퍼해 주신 마음을\n오래도록 간직하겠습니다.", STYLES.opening),
    rule(24, 48),
    ...text(usedStandIn() ? `${made}\n${lacking}` : made, STYLES.aside),
  ]);
}

async function setBook(pages: Pages, contents: KeepsakeContents) {
  const shown = contents.records.filter(({ hidden }) => !hidden);
  const messages = shown.filter(({ byGuest, body }) => byGuest && body);
  const visitors = shown.filter(({ kind }) => kind !== "message");
  setCover(pages, contents);
  setNotice(pages, contents.notice);
  if (messages.length > 0) await setMessages(pages, messages);
  if (visitors.length > 0) setVisitors(pages, visitors);
  setColophon(pages, contents);
  pages.pdf.end();
}

/** The memorial book: the portrait, the notice, every guest's words that are not hidden, and who came. */
export function writeBook(contents: KeepsakeContents): NodeJS.ReadableStream {
  const title = `${honouredName(contents.notice)} 추모록`;
  const info = { Title: title, Creator: "funeral-memorial", CreationDate: new Date(contents.madeAt) };
  const pdf = new PDFDocument({ autoFirstPage: false, lang: "ko", displayTitle: true, info });
  setBook(pagesOf(pdf, title), contents).catch((error: unknown) => pdf.emit("error", error));
  return pdf;
}
