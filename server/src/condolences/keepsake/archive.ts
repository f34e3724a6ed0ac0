import { Readable } from "node:stream";
import { ZipFile } from "yazl";
import { archivePage } from "./archive-page";
import { filesOf, type KeepsakeContents } from "./contents";

/** One record a line, so that the file can be read in any editor. */
function* recordsFile({ madeAt, notice, media, records }: KeepsakeContents): Generator<string> {
  // The links need the server, and some of them open private pages.
  const { portraitUrl: _p, publicUrl: _u, cardUrl: _c, previewUrl: _v, replaced: _r, ...facts } = notice;
  const files = filesOf(media).map(({ name, caption }) => ({ name, caption }));
  const head = JSON.stringify({ exportedAt: madeAt, notice: facts, files, missingFiles: media.missing }, null, 2);
  yield `${head.slice(0, -"\n}".length)},\n  "condolences": [`;
  for (const [index, record] of records.entries()) yield `${index > 0 ? "," : ""}\n    ${JSON.stringify(record)}`;
  yield "\n  ]\n}\n";
}

/** Joins small strings, since the compressor's cost is by the write. */
function inChunks(pieces: Iterable<string>): Readable {
  const CHUNK_CHARACTERS = 32_768;
  function* chunks() {
    let chunk = "";
    for (const piece of pieces) {
      chunk += piece;
      if (chunk.length < CHUNK_CHARACTERS) continue;
      yield chunk;
      chunk = "";
    }
    yield chunk;
  }
  return Readable.from(chunks(), { objectMode: false });
}

export function writeArchive(contents: KeepsakeContents): NodeJS.ReadableStream {
  const zip = new ZipFile();
  const mtime = new Date(contents.madeAt);
  zip.addReadStream(inChunks(archivePage(contents)), "index.html", { mtime });
  zip.addReadStream(inChunks(recordsFile(contents)), "records.json", { mtime });
  for (const { path, name } of filesOf(contents.media)) zip.addFile(path, name, { compress: false, mode: 0o100644 });
  zip.end();
  return zip.outputStream;
}
