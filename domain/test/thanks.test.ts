import { describe, expect, test } from "vitest";
import {
  addresseesOf,
  carrierText,
  faithSchema,
  LIMITS,
  notYetThanked,
  salutationOf,
  suggestNumbers,
  thanksText,
  usualGreetings,
} from "../src";

const guest = (id, fields) => ({
  id,
  kind: "message",
  name: id,
  phone: null,
  phoneFromGuest: false,
  hidden: false,
  ...fields,
});

describe("greetings", () => {
  test.each(faithSchema.options)("for %s use the family's words, and thank only visitors for coming", (faith) => {
    const { greeting, remoteGreeting } = usualGreetings(faith);
    expect(greeting).toContain("빈소를 찾아");
    expect(remoteGreeting).not.toMatch(/빈소|찾아 주/);
    expect(greeting + remoteGreeting).not.toMatch(/명복|조의를 표|謹弔/);
    expect(carrierText(greeting + remoteGreeting).changes).toEqual([]);
  });

  test("a name takes its honorific once", () => {
    expect(["김영희", "김 부장님", ""].map(salutationOf)).toEqual(["김영희 님께", "김 부장님께", ""]);
  });

  test("the longest letter still fits one text", () => {
    const name = "가".repeat(LIMITS.nameCharacters);
    const letter = {
      deceasedName: name,
      senderName: name,
      recipientName: name,
      funeralHome: { name, phone: "02-0000-0000" },
      greeting: "가".repeat(LIMITS.greetingCharacters),
      gift: { name, addressBy: new Date("2027-12-25") },
    };
    expect(carrierText(thanksText(letter, `https://${"a".repeat(60)}.example/g/${"x".repeat(22)}`)).fits).toBe(true);
  });
});

describe("addressees", () => {
  const guests = [
    guest("wrote", { phone: "01011112222", phoneFromGuest: true }),
    guest("visited", { phone: "01011112222", kind: "inperson" }),
    guest("stranger", { phone: "01033334444", phoneFromGuest: true }),
    guest("no number"),
    guest("no number either"),
  ];

  test("someone who wrote and also came is one person, who came", () => {
    const entries = [{ condolenceId: "wrote" }, { phone: "+82 10-1111-2222" }];
    expect(addresseesOf(entries, guests)).toMatchObject([
      { phone: "01011112222", came: true, phoneFromGuest: true, entries },
    ]);
  });

  test("a bare number takes its name from the staff's record, never from the public page", () => {
    const people = addresseesOf([{ phone: "01011112222" }, { phone: "01033334444" }, { phone: "01055556666" }], guests);
    expect(people.map(({ name, came }) => [name, came])).toEqual([
      ["visited", true],
      ["", false],
      ["", null],
    ]);
  });

  test("people with no number stay apart", () => {
    const entries = [
      { condolenceId: "no number" },
      { condolenceId: "no number either" },
      { phone: "", name: "갑" },
      { phone: "", name: "을" },
      { phone: "02-123-4567" },
    ];
    expect(addresseesOf(entries, guests).map((one) => one.problem)).toEqual([...Array(4).fill("no_number"), "invalid"]);
  });

  test("thanking a number thanks every record that has it", () => {
    const thanked = [{ phone: "01011112222", condolenceId: null, withGift: false }];
    const left = notYetThanked({ guests: [...guests, guest("spam", { hidden: true })], thanked });
    expect(left.map((one) => one.id)).toEqual(["stranger", "no number", "no number either"]);
  });

  test("numbers are suggested by name, the closest first", () => {
    const notified = [
      { name: "회사 김영희 과장", phone: "01000000001" },
      { name: "김 영희", phone: "01000000002" },
      { name: "김", phone: "01000000003" },
    ];
    expect(suggestNumbers("김영희", { notified, guests }).map((one) => one.phone)).toEqual([
      "01000000002",
      "01000000001",
    ]);
  });
});
