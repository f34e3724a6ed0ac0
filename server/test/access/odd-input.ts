import { addDays, seoulDay } from "@memorial/domain";
import { randomUUID } from "node:crypto";
import { anAccount, MOURNER } from "../notice/support";
import { newPhone } from "../support";

/** Chooses one of its arguments, by the test's seed. */
export type Pick = <Item>(...items: Item[]) => Item;

const nested = (depth: number) => JSON.parse("[".repeat(depth) + "]".repeat(depth));

const ODD_TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "홍\0길동",
    "\ud800",
    "홍\udc00",
    "\u202e\ufeff",
    "\r\n",
    "%",
    "_\\",
    "'\"<b>",
    "ㄱ-[",
    "ﷺ".repeat(30),
  ],
  ...["__proto__", "constructor", "toString", "null", "가".repeat(39), "가".repeat(3000), "e" + "\u0301".repeat(600)],
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e15, 1e308, -1e308];
const ODD_DAYS = ["0000-01-01", "0001-01-01", "0099-12-31", "1900-01-01", "9999-12-31", "2027-02-29", "2027-13-01"];
const ODD_IDS = ["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF", "1", "..", "a.jpg"];
const ODD_DIGITS = ["0", "-1", "9".repeat(15), "9".repeat(30), "1e3", "１２", "24:00", "010\0", "+82"];
const WRONG_TYPES = [null, undefined, true, 7, "7", [], [null], ["a", "b"], {}, { toString: 1 }, nested(500)];
const ANY_ODD = [ODD_TEXTS, ODD_NUMBERS, ODD_DAYS, ODD_IDS, ODD_DIGITS, WRONG_TYPES];

/** Mostly of the same kind as the good value, which gets furthest before it is noticed. */
export function oddValue(pick: Pick, good: unknown): unknown {
  if (Array.isArray(good)) return pick([], [...good, ...good], pick(...WRONG_TYPES));
  const text = String(JSON.stringify(good));
  const alike =
    (typeof good === "number" && ODD_NUMBERS) ||
    (/^"\d{4}-\d\d-\d\d"$/.test(text) && ODD_DAYS) ||
    (/^"[\da-f-]{36}"$/.test(text) && pick(ODD_IDS, ODD_TEXTS)) ||
    (/^"[\d:]+"$/.test(text) && pick(ODD_DIGITS, ODD_TEXTS)) ||
    (typeof good === "string" ? ODD_TEXTS : WRONG_TYPES);
  return pick(...pick<unknown[]>(alike, alike, alike, pick(...ANY_ODD)));
}

/** The value with one part of it, at any depth, made odd. */
export function spoiled(pick: Pick, value) {
  const keys = value && typeof value === "object" ? Object.keys(value) : [];
  if (keys.length === 0 || pick(...Array(10).keys()) === 0) return oddValue(pick, value);
  const key = pick(...keys);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: spoiled(pick, value[key]) });
}

/** Makes values that fit a JSON Schema. `known` has the good values of fields whose rules the schema doesn't show. */
export function goodValues(pick: Pick, known: Record<string, () => unknown>) {
  const rows = (row) => pick<unknown>([row], { put: [{ id: "a", ...row }], remove: ["b"], order: ["a"] });
  const byName = {
    phone: newPhone,
    chiefMournerPhone: newPhone,
    identifier: newPhone,
    email: () => `${newPhone()}@example.com`,
    code: () => "123456",
    pairCode: () => "123456",
    cursor: () => "100",
    time: () => "07:30",
    postalCode: () => "01234",
    trackingNumber: () => "1234567890",
    token: () => "token",
    itemId: () => "towels",
    consent: () => true,
    expectedText: () => undefined,
    expectedTotal: () => undefined,
    expectedPrice: () => 0,
    recipients: () => [{ phone: newPhone(), name: "김조문", condolenceId: known.condolenceId() }],
    mourners: () => rows({ ...MOURNER, phone: newPhone() }),
    accounts: () => rows(anAccount()),
    ...known,
  };

  return function good(schema, name = "") {
    if (Object.hasOwn(byName, name)) return byName[name]();
    if (schema.anyOf) return good(schema.anyOf[0], name);
    if (schema.const) return schema.const;
    if (schema.enum) return pick(...schema.enum.filter((choice) => choice !== "archived"));
    if (schema.items) return [good(schema.items, name)];
    if (schema.properties) {
      const present = Object.keys(schema.properties).filter(
        (key) => schema.required?.includes(key) || pick(true, false),
      );
      return Object.fromEntries(present.map((key) => [key, good(schema.properties[key], key)]));
    }
    if (schema.format === "date") return addDays(seoulDay(new Date()), /^(end|to)/.test(name) ? 2 : 0);
    if (schema.format === "uuid") return randomUUID();
    if (schema.type === "boolean") return pick(true, false);
    return ["integer", "number"].includes(schema.type) ? 1 : "홍길동";
  };
}
