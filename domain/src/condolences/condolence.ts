import { z } from "zod";
import { because, instantSchema, line, paragraphs, Refusal, REQUIRED, type Wording } from "../common";
import { LIMITS } from "../limits";
import { phoneSchema } from "../recipients";

export const condolenceKindSchema = z.enum(["message", "inperson", "remote"]);
export type CondolenceKind = z.infer<typeof condolenceKindSchema>;

export const CONDOLENCE_KINDS: Record<CondolenceKind, Wording> = {
  message: { ko: "추모 글", en: "Message" },
  inperson: { ko: "방문 조문", en: "In person" },
  remote: { ko: "원격 조문", en: "Remote" },
};

/** The two lists of the record: messages, and visits in person or from afar. */
export const condolenceTabSchema = z.enum(["message", "visit"]);
export type CondolenceTab = z.infer<typeof condolenceTabSchema>;

export const tabOf = (kind: CondolenceKind): CondolenceTab => (kind === "message" ? "message" : "visit");

export const condolenceSchema = z.object({
  id: z.string(),
  seq: z.int().meta({ description: "Higher for a later record" }),
  hallId: z.string(),
  kind: condolenceKindSchema,
  name: z.string(),
  phone: z.string().nullable(),
  phoneFromGuest: z.boolean().meta({ description: "The guest typed the number, and nobody has checked it" }),
  relation: z.string().nullable(),
  body: z.string().nullable(),
  byGuest: z.boolean().meta({ description: "The guest wrote the name, relation and body, so they can't be changed" }),
  hidden: z.boolean(),
  familyOnly: z.boolean(),
  thanked: z.boolean(),
  createdAt: instantSchema,
});
export type Condolence = z.infer<typeof condolenceSchema>;

/** As much of a record as thanking its guest needs. */
export const guestToThankSchema = condolenceSchema.pick({
  id: true,
  kind: true,
  name: true,
  phone: true,
  phoneFromGuest: true,
  thanked: true,
});
export type GuestToThank = z.infer<typeof guestToThankSchema>;

/** All that the public page and the room display may know of a message. */
export const publicMessageSchema = condolenceSchema
  .pick({ id: true, name: true, relation: true, createdAt: true })
  .extend({ body: z.string() });
export type PublicMessage = z.infer<typeof publicMessageSchema>;

const nameSchema = line(LIMITS.nameCharacters).min(1);

/** A field that may be left out, null or blank. Blank is read as null. */
const omissible = (schema: z.ZodString) =>
  z
    .string()
    .transform((typed) => (typed.trim() === "" ? null : typed))
    .pipe(schema.nullable())
    .nullish();

const details = {
  phone: omissible(phoneSchema),
  relation: omissible(line(LIMITS.relationCharacters)),
  body: omissible(paragraphs(LIMITS.messageCharacters)),
};

const CONSENT_NEEDED = {
  ko: "연락처를 남기시려면 수집과 이용에 동의해 주세요.",
  en: "To leave a number, please agree to its use.",
};

/** What a guest posts from the public page. */
export const guestCondolenceSchema = z
  .object({
    kind: z.enum(["message", "remote"]),
    name: nameSchema,
    ...details,
    familyOnly: z.boolean().optional(),
    consent: z.boolean().optional(),
  })
  .refine((guest) => guest.kind !== "message" || !!guest.body, { path: ["body"], ...because(REQUIRED) })
  .refine((guest) => !guest.phone || guest.consent === true, { path: ["consent"], ...because(CONSENT_NEEDED) });
export type GuestCondolence = z.output<typeof guestCondolenceSchema>;

/** A visit that the staff record. `remote` is for someone who called or sent word. */
export const newVisitSchema = z.object({
  kind: z.enum(["inperson", "remote"]).default("inperson"),
  name: nameSchema,
  ...details,
});
export type NewVisit = z.output<typeof newVisitSchema>;

export const condolenceChangesSchema = z.object({
  hidden: z.boolean().optional(),
  name: nameSchema.optional(),
  ...details,
});
export type CondolenceChanges = z.output<typeof condolenceChangesSchema>;

const GUESTS_WORDS = ["name", "relation", "body"] as const;

/** Why a record can't be changed so, or null where it can. */
export function refusalForChanges(record: Condolence, changes: CondolenceChanges): Refusal | null {
  const rewrites = GUESTS_WORDS.some((field) => changes[field] !== undefined && changes[field] !== record[field]);
  if (!record.byGuest || !rewrites) return null;
  return new Refusal(409, "words_are_permanent", {
    ko: "조문객이 남긴 글은 고치거나 지울 수 없습니다. 추모 글은 숨길 수 있습니다.",
    en: "A guest's words can't be edited or deleted. A message can be hidden.",
  });
}

/** The line in the hall's history. */
export const hidingSummaryOf = (name: string, hidden: boolean): Wording =>
  hidden
    ? { ko: `${name} 님의 추모 글을 숨겼습니다`, en: `Hid the message from ${name}` }
    : { ko: `${name} 님의 추모 글을 다시 보이게 했습니다`, en: `Showed the message from ${name} again` };
