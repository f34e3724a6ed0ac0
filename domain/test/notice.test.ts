import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  declineSentenceOf,
  digitGroupsOf,
  doubtsAbout,
  faithSchema,
  honouredName,
  mergeNotice,
  orderAfterMove,
  readAccountLine,
  searchBanks,
  suggestedMessages,
  withChanges,
} from "../src";

const BLANK = { message: "", schedule: "", mourners: [], accounts: [] };
const account = (id: string, number = "1234567890") => ({ id, bank: "004", number, holder: "홍상주" });
const mourner = (id: string, relation: string) => ({ id, name: id, relation, phone: null });

const replay = (edits) =>
  edits.reduce(
    (stored, { changes, ...stamp }) => mergeNotice(stored, changes, { userId: "a", ...stamp }, () => "new"),
    {
      content: BLANK,
      stamps: {},
    },
  );

describe("merging edits", () => {
  test("fields and rows end the same in whatever order their edits arrive", () => {
    const id = fc.constantFrom("x", "y", "z");
    const change = fc.oneof(
      fc.record({ message: fc.string() }),
      fc.record({ schedule: fc.string() }),
      fc.tuple(id, fc.string()).map(([row, number]) => ({ accounts: { put: [account(row, number)] } })),
      id.map((row) => ({ accounts: { remove: [row] } })),
    );
    const histories = fc.array(change, { maxLength: 12 }).chain((list) => {
      const edits = list.map((changes, at) => ({ changes, at, userId: `user${at % 3}` }));
      return fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length }));
    });
    const outcome = (edits) => {
      const { content } = replay(edits);
      return { ...content, accounts: content.accounts.toSorted((one, other) => one.id.localeCompare(other.id)) };
    };
    fc.assert(
      fc.property(histories, ([made, arrived]) => void expect(outcome(arrived)).toEqual(outcome(made))),
      { seed: 1 },
    );
  });

  test("a bare list replaces the stored one, unless it is older than a row of it", () => {
    const added = { at: 10, changes: { accounts: { put: [account("x")] } } };
    expect(replay([added, { at: 20, changes: { accounts: [] } }]).content.accounts).toEqual([]);
    expect(replay([added, { at: 5, changes: { accounts: [] } }]).content.accounts).toEqual([account("x")]);
  });

  test("a slow request doesn't beat its sender's next edit", () => {
    const slow = { at: 3000, sourceId: "phone", changes: { message: "감사" } };
    const next = { at: 1000, sourceId: "phone", changes: { message: "감사합니다" } };
    expect(replay([slow, next])).toMatchObject({ content: { message: "감사합니다" }, lost: [] });
  });
});

describe("mourners", () => {
  const put = [mourner("딸1", "딸"), mourner("조카", "조카"), mourner("아들1", "아들"), mourner("딸2", "딸")];
  const { mourners } = withChanges(BLANK, { mourners: { put } });

  test("join in the customary order", () => {
    expect(mourners.map(({ id }) => id)).toEqual(["아들1", "딸1", "딸2", "조카"]);
  });

  test("move within their relation, and take it along from its edge", () => {
    expect(orderAfterMove(mourners, "딸2", -1)).toEqual(["아들1", "딸2", "딸1", "조카"]);
    expect(orderAfterMove(mourners, "딸1", -1)).toEqual(["딸1", "딸2", "아들1", "조카"]);
    expect(orderAfterMove(mourners, "조카", 1)).toBeNull();
  });
});

describe("a pasted account", () => {
  test.each([
    "국민 123456-01-234567 홍길동",
    "국민은행123456-01-234567홍길동",
    "홍길동 KB 국민 은행 123456 01 234567",
    "은행: 국민\r\n계좌번호: 123456-01-234567\r\n예금주: 홍길동\r\n",
    "\uFEFF국민\t12345601234567\t홍길동",
    "[kb국민은행] １２３４５６－０１－２３４５６７ (예금주 홍길동)",
    "국민\u00A0123456ㅡ01–234567 / 홍길동 님",
    '"국민","123456-01-234567","홍길동"',
    "1. 국민 123456-01-234567 홍길동",
    "부의금 계좌: 국민 123456-01-234567 (홍길동)",
    "마음 전하실 곳 국민 123456 - 01 - 234567 홍길동",
    "국민 123456-01-234567 홍길동".normalize("NFD"),
  ])("%j fills all three fields", (line) => {
    expect(readAccountLine(line)).toEqual({ bank: "004", number: "12345601234567", holder: "홍길동" });
  });

  test("whatever is pasted, the number is made of its digits and the holder is clean text", () => {
    const parts = [
      "국민",
      "하나",
      "은행",
      "홍길동",
      "123456-01-234567",
      "1234567890",
      "１２",
      "ㅡ",
      "-",
      ". ",
      " ",
      "\n",
      "\0",
      "\ud800",
      "(",
      "constructor",
    ];
    const pasted = fc.array(fc.oneof(fc.constantFrom(...parts), fc.string({ unit: "binary", maxLength: 2 })), {
      maxLength: 10,
    });
    fc.assert(
      fc.property(pasted, (pieces) => {
        const line = pieces.join("");
        const read = readAccountLine(line);
        if (!read) return;
        expect(read.number).toMatch(/^\d{10,}$/);
        expect(line.normalize("NFKC").replace(/\D/g, "")).toContain(read.number);
        expect(read.bank ?? "004").toMatch(/^\d{3}$/);
        expect(read.holder ?? "").not.toMatch(/[\p{Cc}\p{Cs}]/u);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test("leaves out whatever is uncertain", () => {
    expect(readAccountLine("없는은행 012-3456-7890 홍길동")).toEqual({ number: "01234567890" });
    expect(readAccountLine("하나 국민 1234567890")).toEqual({ number: "1234567890" });
    expect(readAccountLine("국민 1234567890 홍길동 010-5555-0001")).toBeNull();
    expect(readAccountLine("국민 123456-01-234567 2남 홍길동")).toBeNull();
    for (const line of ["농협 3021234567891 5만원", "신한 110 123 456789 2남 홍길동", "1 3021234567891 농협"]) {
      expect(readAccountLine(line), line).toBeNull();
    }
    expect(readAccountLine("국민 1234 홍길동")).toBeNull();
  });

  test("a holder whose name holds a bank's is not taken for it", () => {
    expect(readAccountLine("김하나 신한 110123456789")).toEqual({
      bank: "088",
      number: "110123456789",
      holder: "김하나",
    });
  });
});

test("banks are found by their former names", () => {
  expect(searchBanks("대구은행").map(({ name }) => name)).toEqual(["iM뱅크"]);
  expect(searchBanks("외환").map(({ name }) => name)).toEqual(["하나은행"]);
  expect(searchBanks("농협").map(({ code }) => code)).toEqual(["011", "012"]);
});

test("grouping a number for the eye loses no digit", () => {
  for (let length = 10; length <= 16; length++) {
    const digits = "0123456789012345".slice(0, length);
    expect(digitGroupsOf(digits).join("")).toBe(digits);
  }
});

describe("wording", () => {
  test("a name always takes its honorific", () => {
    expect(honouredName({ deceasedName: "홍길동", title: "장로님", faith: "protestant" })).toBe("故 홍길동 장로님");
    expect(honouredName({ deceasedName: "홍길동", title: "요셉", faith: "catholic" })).toBe("故 홍길동 요셉 님");
  });

  test("what is declined reads as one sentence", () => {
    expect(declineSentenceOf({})).toBeNull();
    expect(declineSentenceOf({ declinesVisits: true, declinesMoney: true, declinesWreaths: true })).toBe(
      "장례는 가족장으로 치릅니다. 조문, 부의금, 화환은 정중히 사양합니다.",
    );
  });

  test("no suggestion uses a guest's words", () => {
    for (const faith of faithSchema.options)
      for (const { text } of suggestedMessages({ faith, declinesVisits: false })) expect(text).not.toMatch(/명복|조의/);
  });
});

test("dates out of order are pointed out", () => {
  const dates = { startDate: "2027-01-05", endDate: "2027-01-07", deathDate: "2027-01-05" };
  const encoffining = { day: "2027-01-06", time: "14:00" };
  const doubted = (departure) => Object.keys(doubtsAbout({ ...dates, encoffining, departure }, "2027-01-05"));
  expect(doubted({ day: "2027-01-07", time: "07:00" })).toEqual([]);
  expect(doubted({ day: "2027-01-06", time: "07:00" })).toEqual(["departure"]);
  expect(doubted({ day: "2027-02-07", time: null })).toEqual(["departure"]);
});
