import { explainFields, normalised, type Wording } from "../common";
import { normalisePhone, readPastedTable, type PastedRow } from "../recipients";
import { newVisitSchema, type NewVisit } from "./condolence";

export interface Visitor {
  name: string;
  phone?: string | null;
  relation?: string | null;
}

const nameKey = (name: string) => normalised(name, "NFKC").toLowerCase().replace(/\s/g, "");
const differ = (one?: string | null, other?: string | null) => !!one && !!other && one !== other;

// Bounds the work when a list repeats one name thousands of times.
const MOST_NAMESAKES_COMPARED = 50;

/** Finds who a visitor probably is: anyone with their number, or a namesake whom no number or relation tells apart. */
export function visitorIndex(known: readonly Visitor[]) {
  const byPhone = new Map<string, Visitor>();
  const byName = new Map<string, Visitor[]>();

  function add(visitor: Visitor) {
    if (visitor.phone) byPhone.set(visitor.phone, visitor);
    const namesakes = byName.get(nameKey(visitor.name)) ?? [];
    byName.set(nameKey(visitor.name), [visitor, ...namesakes.slice(0, MOST_NAMESAKES_COMPARED)]);
  }

  function likelyDuplicateOf({ name, phone, relation }: Visitor): Visitor | undefined {
    const isAlike = (other: Visitor) => !differ(phone, other.phone) && !differ(relation, other.relation);
    return (phone ? byPhone.get(phone) : undefined) ?? byName.get(nameKey(name))?.find(isAlike);
  }

  known.forEach(add);
  return { add, likelyDuplicateOf };
}

export interface PastedVisit {
  visit: NewVisit;
  /** Why the row can't be recorded, by field. */
  problems?: Record<string, Wording>;
  /** The row's number is not a mobile one, so it went into the note. */
  numberInNote: boolean;
  duplicateOf?: Visitor;
}

function readRow({ name, phones, relation, note }: PastedRow): PastedVisit {
  const mobile = phones.find(normalisePhone);
  const otherNumbers = phones.filter((phone) => phone !== mobile);
  const body = [note, ...otherNumbers].filter(Boolean).join(" · ");
  const typed = { kind: "inperson", name, phone: mobile ?? null, relation, body } as const;
  const { data, error } = newVisitSchema.safeParse(typed);
  return {
    visit: data ?? typed,
    ...(error && { problems: explainFields(error) }),
    numberInNote: !mobile && otherNumbers.length > 0,
  };
}

/** Reads a pasted guest book, and compares each row with the known visitors and the rows above it. */
export function readVisitList(pasted: string, known: readonly Visitor[] = []): PastedVisit[] {
  const index = visitorIndex(known);
  return readPastedTable(pasted).map((cells) => {
    const row = readRow(cells);
    if (row.problems) return row;
    const duplicateOf = index.likelyDuplicateOf(row.visit);
    if (!duplicateOf) index.add(row.visit);
    return { ...row, ...(duplicateOf && { duplicateOf }) };
  });
}
