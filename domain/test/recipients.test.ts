import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  formatPhone,
  searchRecipients,
  isReachable,
  LIMITS,
  mergeRecipients,
  normalisePhone,
  readPastedTable,
  readPhone,
  readRecipientList,
  recipientSchema,
} from "../src";
import samples from "./fixtures/phone-numbers.json";

const SEEDED = { seed: 20270106, numRuns: 200 };
const [A, B] = ["01023456789", "01034567890"];
const read = (text) => mergeRecipients(readRecipientList(text));
const BOTH = [
  { phone: A, name: "홍길동" },
  { phone: B, name: "김철수" },
];

describe("one number", () => {
  test.each(samples.single)("%j reads as %j, alone and in a list", (typed, phone) => {
    expect(normalisePhone(typed)).toBe(phone);
    for (const line of [`홍길동 ${typed}`, `이름\t연락처\n홍길동\t${typed}`]) {
      expect(read(line).map((entry) => [entry.name, normalisePhone(entry.phone)])).toEqual([["홍길동", phone]]);
    }
  });

  test.each([
    "+82 (0)10 2345 6789",
    "(+82) 10-2345-6789",
    "00700-82-10-2345-6789",
    "821023456789",
    "＋８２ １０ ２３４５ ６７８９",
    '="01023456789"',
    "1,023,456,789",
    "1023456789.00",
    "1.023456789E+09",
    "010 – 2345 – 6789",
    "010/2345/6789",
    "010)2345-6789",
    "TEL: +82-10-2345-6789",
    "H.P 010-2345-6789",
    "\ufeff010\u200b23456789",
  ])("%j is another spelling", (typed) => {
    expect(normalisePhone(typed)).toBe(A);
    expect(read(`홍길동 ${typed}`)).toEqual([BOTH[0]]);
  });

  test.each([
    [" ", "missing"],
    ["010-234-5678", "tooShort"],
    ["0102345678.0", "tooShort"],
    ["+82 10 2345 67890", "tooLong"],
    ["019-2345-6789", "retired"],
    ["+82 11 234 5678", "retired"],
    ["031-234-5678", "notMobile"],
    ["1688-1234", "notMobile"],
    ["+82 2 345 6789", "notMobile"],
    ["0086 10 2345 6789", "foreign"],
    ["+1 023 456 789", "foreign"],
    ["1.02346E+09", "rounded"],
    ["010-XXXX-6789", "masked"],
    ["없음", "unreadable"],
    [`${A},${B}`, "tooLong"],
  ])("%j is invalid as %s", (typed, problem) => expect(readPhone(typed)).toEqual({ phone: null, problem }));
});

describe("a pasted list", () => {
  test.each(samples.pasted)("$text", ({ text, people, invalid }) => {
    expect(read(text).filter(isReachable)).toEqual(people);
    expect(read(text).filter((entry) => !isReachable(entry))).toHaveLength(invalid);
  });

  test.each([
    `홍길동 010 2345 6789 김철수 010 3456 7890`,
    `${A} 홍길동, ${B} 김철수`,
    `홍길동(010-2345-6789) / 김철수(010-3456-7890)`,
    `- 홍길동 - 010-2345-6789\r• 김철수 - 010-3456-7890`,
    `1) 홍길동 ${A} 친구 100,000\n2) 김철수 ${B} 2027-01-06`,
    `1.${A} 홍길동\n2 1034567890 김철수`,
    `조문객 명단\n홍길동\n${A}\n김철수\n${B}`,
    `이름 전화번호\n홍길동 ${A}\n김철수 ${B}\n총 2명`,
    `"홍길동,${A}\n김철수,${B}`,
    `2027년 1월\n\n휴대폰;회사 전화;성명\n"${A}";02-345-6789;"홍길동"\n;;\n${B};;김철수\n합계;;2`,
    `| Name | Phone |\n| 홍길동 | ${A} |\n| 김철수 | ${B} |`,
    `홍길동 ${A}\n김철수 ${B}`.normalize("NFD"),
  ])("%j gives both people", (text) => expect(read(text)).toEqual(BOTH));

  test("a short number never borrows digits from its neighbour", () => {
    expect(read(`010-2345-678 9 ${B}`).map((entry) => entry.phone)).toEqual(["010-2345-678", B]);
    expect(read("010 2345 678 010 3456 7890").map((entry) => entry.phone)).toEqual(["010 2345 678", B]);
  });

  test("people without a number are shown, not dropped", () => {
    expect(read(`이영희\n박민수\n홍길동 ${A}`)).toEqual([
      { name: "이영희", phone: "" },
      { name: "박민수", phone: "" },
      BOTH[0],
    ]);
  });

  test("a table gives relation and note, by header or by order", () => {
    const rows = [{ name: "홍길동", phones: [A], relation: "친구", note: "화환, 조의금" }];
    expect(readPastedTable(`비고,관계,연락처,성함\n"화환, 조의금",친구,${A},홍길동`)).toEqual(rows);
    expect(readPastedTable(`1\t홍길동\t${A}\t친구\t화환, 조의금`)).toEqual(rows);
  });

  test("a list past the limit is refused", () => {
    expect(() => readPastedTable("1".repeat(LIMITS.pastedCharacters + 1))).toThrow("too long");
  });

  test("a duplicate fills in what the first entry lacked", () => {
    const merged = mergeRecipients([
      { phone: "010-2345-6789", id: 1 },
      { phone: "+821023456789", name: "홍길동", id: 2 },
    ]);
    expect(merged).toEqual([{ phone: A, name: "홍길동", id: 1 }]);
  });
});

describe("for any list", () => {
  const phone = fc.stringMatching(/^010\d{8}$/);
  const spellings = [
    (digits) => digits,
    formatPhone,
    (digits) => digits.slice(1),
    (digits) => formatPhone(digits).replaceAll("-", " "),
    (digits) => formatPhone(digits).replaceAll("-", "."),
    (digits) => `+82 ${formatPhone(digits).slice(1).replaceAll("-", " ")}`,
  ];
  const spelled = fc.tuple(phone, fc.constantFrom(...spellings));
  const separator = fc.constantFrom(" ", ",", ", ", ";", "\t", "\n", "\r\n", " / ");

  test("every number comes back, whatever its spelling and separator", () => {
    const property = fc.property(fc.array(fc.tuple(spelled, separator), { maxLength: 8 }), (entries) => {
      const text = entries.map(([[digits, spell], after]) => spell(digits) + after).join("");
      expect(read(text).map((entry) => entry.phone)).toEqual([...new Set(entries.map(([[digits]]) => digits))]);
    });
    fc.assert(property, SEEDED);
  });

  test("any text gives entries that the server accepts, and merging twice changes nothing", () => {
    const noise = fc.string({ unit: fc.constantFrom(...'0011 289-+.,;\t\n"(홍e*'), maxLength: 300, size: "max" });
    const property = fc.property(fc.oneof(noise, fc.string({ unit: "binary" })), (text) => {
      const entries = read(text);
      expect(entries.filter((entry) => !recipientSchema.safeParse(entry).success)).toEqual([]);
      expect(mergeRecipients(entries)).toEqual(entries);
    });
    fc.assert(property, SEEDED);
  });
});

test.each(["길동", "ㅎㄱㄷ", "홍ㄱ", "2345-67"])("a search for %j finds one person", (typed) => {
  expect(searchRecipients(BOTH, typed)).toEqual([BOTH[0]]);
});

test("a decomposed ㅡ in a header or a name is not a hyphen", () => {
  expect(read(`연락처\t이름\n${A}\t김은승`.normalize("NFD"))).toEqual([{ phone: A, name: "김은승" }]);
});

test("a pile of combining marks, which would take minutes to normalise, is cut short", () => {
  const [person] = readRecipientList(`김철수${"\u0301\u0323".repeat(90_000)}\t010-2345-6789`);
  expect(person).toEqual({ name: expect.stringMatching(/^김철수\p{M}{30}$/u), phone: "010-2345-6789" });
});

test("a joiner is dropped from a number, and kept inside an emoji", () => {
  expect(readRecipientList("선생님👩\u200D🏫\t010\u200D-2345-6789")).toEqual([
    { name: "선생님👩\u200D🏫", phone: "010-2345-6789" },
  ]);
});
