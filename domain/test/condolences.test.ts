import { describe, expect, test } from "vitest";
import { guestCondolenceSchema, keepsakeFileName, readVisitList, visitorIndex } from "../src";

const visitsIn = (text) => readVisitList(text).map(({ visit }) => visit);

describe("a pasted guest book", () => {
  const VISITS = [
    { kind: "inperson", name: "김철수", phone: "01012345678", relation: "친구", body: "화환" },
    { kind: "inperson", name: "박영희", phone: null, relation: "이웃", body: null },
  ];

  test.each([
    ["as it is", "이름\t연락처\t관계\t메모\n김철수\t010-1234-5678\t친구\t화환\n박영희\t\t이웃\t"],
    ["under a title", "조문객 명단\n\n이름\t연락처\t관계\t메모\n김철수\t01012345678\t친구\t화환\n박영희\t\t이웃\t"],
    ["reordered", "비고,관계,성명,휴대폰\n화환,친구,김철수,010 1234 5678\n,이웃,박영희,"],
    [
      "with empty rows",
      "이름\t연락처\t관계\t메모\r\n\t\t\t\r\n김철수\t01012345678\t친구\t화환\r\n\r\n박영희\t\t이웃\t\r\n",
    ],
    ["without its zeros", "No\t이름\t연락처\t관계\t메모\n1\t김철수\t1012345678\t친구\t화환\n2\t박영희\t\t이웃\t"],
    ["decomposed", "이름\t연락처\t관계\t메모\n김철수\t01012345678\t친구\t화환\n박영희\t\t이웃\t".normalize("NFD")],
    ["with no header", "김철수\t010-1234-5678\t친구\t화환\n박영희\t\t이웃"],
  ])("reads the same %s", (_, text) => {
    expect(visitsIn(text)).toEqual(VISITS);
  });

  test("keeps a number that is not a mobile one in the note", () => {
    expect(readVisitList("이름\t연락처\t메모\n김철수\t02-123-4567\t화환")).toMatchObject([
      { visit: { phone: null, body: "화환 · 02-123-4567" }, numberInNote: true },
    ]);
  });

  test("names what is wrong with a row", () => {
    const rows = readVisitList(`이름\t연락처\t관계\n\t01012345678\t친구\n김철수\t\t${"가".repeat(31)}`);
    expect(rows.map(({ problems }) => Object.keys(problems))).toEqual([["name"], ["relation"]]);
  });

  test("points out who is recorded already, or is higher in the list", () => {
    const rows = readVisitList("이름\t관계\n김철수\t\n박영희\t이웃\n박 영희\t\n박영희\t동창", [{ name: "김철수" }]);
    expect(rows.map(({ duplicateOf }) => duplicateOf?.name)).toEqual(["김철수", undefined, "박영희", undefined]);
  });
});

test("a number marks a duplicate, and tells namesakes apart", () => {
  const known = { name: "김철수", phone: "01012345678" };
  const { likelyDuplicateOf } = visitorIndex([known]);
  expect(likelyDuplicateOf({ name: "김철쑤", phone: "01012345678" })).toBe(known);
  expect(likelyDuplicateOf({ name: "김철수", phone: "01099998888" })).toBeUndefined();
});

test.each([
  [{ kind: "message", name: "김", body: " \n" }, "body"],
  [{ kind: "message", name: "김", body: "가".repeat(1001) }, "body"],
  [{ kind: "remote", name: "김", phone: "01012345678" }, "consent"],
  [{ kind: "inperson", name: "김" }, "kind"],
])("a guest's post %# is refused at its field", (post, field) => {
  expect(guestCondolenceSchema.safeParse(post).error.issues.map((issue) => issue.path[0])).toEqual([field]);
});

test("a keepsake's file name holds no path or quotation mark", () => {
  expect(keepsakeFileName('../홍"길동', "pdf", "ko")).toBe("故 ___홍_길동 님 추모록.pdf");
});
