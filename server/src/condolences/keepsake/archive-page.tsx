import {
  announcementOf,
  CONDOLENCE_KINDS,
  formatDay,
  formatInstant,
  formatPhone,
  honouredName,
  seoulDay,
  type Condolence,
} from "@memorial/domain";
import { Fragment } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { renderPage } from "../../pages/frame";
import { lifeSpanOf, noticeLinesOf, type KeepsakeContents, type KeptFile } from "./contents";

const STYLE = `
main{max-width:42rem}
header{margin:2rem 0;text-align:center}
header img{width:13rem;outline:1px solid var(--line);outline-offset:6px}
h1{margin:1.4rem 0 .2rem;font-size:1.9rem;font-weight:500}
h2{margin-top:3rem;padding-bottom:.5rem;border-bottom:1px solid var(--text)}
nav{display:flex;flex-wrap:wrap;gap:.5rem;justify-content:center}
dl{display:grid;grid-template-columns:fit-content(8rem) 1fr;gap:.4rem 1.4rem}
dt{color:var(--quiet)}
dd,figure,article p{margin:0}
video{width:100%;background:#000}
.album{display:grid;grid-template-columns:repeat(auto-fill,minmax(11rem,1fr));gap:1rem}
.album img,.album video{width:100%;aspect-ratio:4/3;object-fit:contain;background:var(--fill)}
article{padding:1.1rem 0;border-bottom:1px solid var(--line);break-inside:avoid}
article .written{margin:.4rem 0}
summary{padding:1rem 0;cursor:pointer;color:var(--quiet)}
footer{margin-top:3rem}
`;

const POLICY = "script-src 'none'; object-src 'none'; base-uri 'none'";
const SLOT = "<template></template>";

function Entry({ record }: { record: Condolence }) {
  const { kind, name, relation, phone, body, familyOnly, createdAt } = record;
  const notes = [
    formatInstant(createdAt, "ko", { withYear: true }),
    kind !== "message" && CONDOLENCE_KINDS[kind].ko,
    familyOnly && "가족에게만",
    phone && formatPhone(phone),
  ];
  return (
    <article>
      <p>
        <b>{name}</b> {relation}
      </p>
      {body && <p className="written">{body}</p>}
      <p className="note">{notes.filter(Boolean).join(" · ")}</p>
    </article>
  );
}

function AlbumItem({ file: { name, caption, isVideo } }: { file: KeptFile }) {
  return (
    <figure>
      {isVideo ? (
        <video src={name} controls preload="metadata" />
      ) : (
        <a href={name}>
          <img src={name} alt={caption ?? "사진"} loading="lazy" />
        </a>
      )}
      {caption && <figcaption className="note">{caption}</figcaption>}
    </figure>
  );
}

type Lists = Record<"shown" | "hidden" | "visits", Condolence[]>;

/** The page around its three lists, each of which is an empty `template`. */
function Outline({ contents: { notice, media, madeAt }, lists }: { contents: KeepsakeContents; lists: Lists }) {
  const hasAlbum = media.album.length > 0;
  const titles = {
    notice: "부고",
    ...(media.video && { video: "추모 영상" }),
    ...(hasAlbum && { album: "사진" }),
    messages: `추모 글 ${lists.shown.length}`,
    visits: `조문 기록 ${lists.visits.length}`,
  };
  const heading = (id: keyof typeof titles) => titles[id] && <h2 id={id}>{titles[id]}</h2>;
  return (
    <main>
      <header>
        {media.portrait && <img src={media.portrait.name} alt="영정" />}
        <h1 className="serif">{honouredName(notice)}</h1>
        <p className="note">{lifeSpanOf(notice)}</p>
      </header>
      <nav>
        {Object.entries(titles).map(([id, title]) => (
          <a key={id} className="button" href={`#${id}`}>
            {title}
          </a>
        ))}
      </nav>
      {heading("notice")}
      <p className="serif">{announcementOf(notice)}</p>
      <dl>
        {noticeLinesOf(notice).map(({ label, value }, index) => (
          <Fragment key={index}>
            <dt>{label}</dt>
            <dd className="written">{value}</dd>
          </Fragment>
        ))}
      </dl>
      <p className="written">{notice.message}</p>
      {heading("video")}
      {media.video && <video src={media.video.name} controls preload="metadata" />}
      {heading("album")}
      <div className="album">
        {media.album.map((file) => (
          <AlbumItem key={file.name} file={file} />
        ))}
      </div>
      {heading("messages")}
      <template />
      <details hidden={lists.hidden.length === 0}>
        <summary>숨긴 글 {lists.hidden.length}</summary>
        <template />
      </details>
      {heading("visits")}
      <template />
      <footer className="note">
        <p>
          {formatDay(seoulDay(madeAt))}에 받은 기록입니다. 사진이 보이지 않으면 압축을 모두 푼 뒤에 다시 열어 주세요.
          같은 기록이 records.json에도 들어 있습니다.
        </p>
        {media.missing.length > 0 && <p className="error">서버에서 찾지 못한 파일: {media.missing.join(", ")}</p>}
      </footer>
    </main>
  );
}

/** A page that opens from disk, with no script and nothing from any server. It is rendered a record at a time. */
export function* archivePage(contents: KeepsakeContents): Generator<string> {
  const messages = contents.records.filter(({ kind }) => kind === "message");
  const lists: Lists = {
    shown: messages.filter(({ hidden }) => !hidden),
    hidden: messages.filter(({ hidden }) => hidden),
    visits: contents.records.filter(({ kind }) => kind !== "message"),
  };
  const { html } = renderPage("", {
    title: `${honouredName(contents.notice)} 추모 기록`,
    head: <meta httpEquiv="Content-Security-Policy" content={POLICY} />,
    style: STYLE,
    body: <Outline contents={contents} lists={lists} />,
  });
  for (const [index, part] of html.split(SLOT).entries()) {
    yield part;
    for (const record of Object.values(lists)[index] ?? []) yield renderToStaticMarkup(<Entry record={record} />);
  }
}
