import { z } from "zod";
import { addDays, daySchema, instantSchema, line, idSchema, paragraphs } from "../common";
import { hallFactsSchema, type HallFact, type HallStatus } from "../halls";
import { LIMITS } from "../limits";
import { funeralHomeSchema } from "../settings";
import { accountSchema } from "./account";
import { faithSchema, sexSchema } from "./faith";
import { mournerSchema } from "./mourner";

/** A day in Seoul, and a time as HH:mm unless that is still to be announced. */
export const momentSchema = z.object({ day: daySchema, time: z.iso.time({ precision: -1 }).nullable().default(null) });
export type Moment = z.infer<typeof momentSchema>;

/** Whether the notice names the hall's room, says that it is to be announced, or says that there is none (무빈소). */
export const roomStateSchema = z.enum(["named", "undecided", "none"]);
export type RoomState = z.infer<typeof roomStateSchema>;

/** The fields that hold one value. Null, or an empty resting place, reads as "to be announced". */
export const noticeFieldsSchema = hallFactsSchema.extend({
  /** A church title or a baptismal name, which follows the name. */
  title: line(LIMITS.relationCharacters),
  age: z.int().min(0).max(LIMITS.oldestAge).nullable(),
  sex: sexSchema.nullable(),
  faith: faithSchema,
  birthDate: daySchema.nullable(),
  deathDate: daySchema.nullable(),
  roomState: roomStateSchema,
  encoffining: momentSchema.nullable(),
  departure: momentSchema.nullable(),
  restingPlace: line(LIMITS.placeCharacters),
  schedule: paragraphs(LIMITS.scheduleCharacters),
  message: paragraphs(LIMITS.messageCharacters),
  declinesVisits: z.boolean(),
  declinesMoney: z.boolean(),
  declinesWreaths: z.boolean(),
  videoId: idSchema.nullable(),
});
export type NoticeFields = z.infer<typeof noticeFieldsSchema>;

const rowId = z.string().regex(/^[\w-]{1,40}$/);

/** A bare list replaces the stored one. The other form changes single rows, and leaves the rest to other editors. */
function listChangeSchema<Shape extends z.ZodRawShape>(row: z.ZodObject<Shape>, most: number) {
  const rows = <Row extends z.ZodType>(each: Row) => z.array(z.unknown()).max(most).pipe(z.array(each));
  const whole = rows(row.extend({ id: rowId.optional() }));
  const byRow = z.strictObject({
    put: rows(row.extend({ id: rowId })).optional(),
    remove: rows(rowId).optional(),
    order: rows(rowId).optional(),
  });
  // A plain union would report "invalid input" in place of the field at fault.
  return z
    .unknown()
    .transform((given, check) => {
      const parsed = Array.isArray(given) ? whole.safeParse(given) : byRow.safeParse(given);
      check.issues.push(...((parsed.error?.issues ?? []) as z.core.$ZodRawIssue[]));
      return parsed.data ?? z.NEVER;
    })
    .meta({
      description: `At most ${most} rows of {${Object.keys(row.shape).join(", ")}}: a whole list, or {put, remove, order} by each row's id`,
    });
}

export const noticeChangesSchema = noticeFieldsSchema
  .extend({
    mourners: listChangeSchema(mournerSchema, LIMITS.mourners),
    accounts: listChangeSchema(accountSchema, LIMITS.accounts),
  })
  .partial()
  .strict();
export type NoticeChanges = z.output<typeof noticeChangesSchema>;

export const storedAccountSchema = z.object({
  id: z.string(),
  bank: z.string(),
  number: z.string(),
  holder: z.string(),
});
const storedMournerSchema = z.object({
  id: z.string(),
  name: z.string(),
  relation: z.string(),
  phone: z.string().nullable(),
});

/** Everything that an edit can change. */
export const noticeContentSchema = noticeFieldsSchema.extend({
  // What is stored is read as it is, whatever a form would say of it today.
  deceasedName: z.string(),
  room: z.string(),
  mourners: z.array(storedMournerSchema),
  accounts: z.array(storedAccountSchema),
});
export type NoticeContent = z.infer<typeof noticeContentSchema>;

/** A new notice, less the hall's own facts. */
export const BLANK_NOTICE: Readonly<Omit<NoticeContent, HallFact>> = {
  title: "",
  age: null,
  sex: null,
  faith: "none",
  birthDate: null,
  deathDate: null,
  roomState: "named",
  encoffining: null,
  departure: null,
  restingPlace: "",
  schedule: "",
  message: "",
  declinesVisits: false,
  declinesMoney: false,
  declinesWreaths: false,
  videoId: null,
  mourners: [],
  accounts: [],
};

/** One of the caller's edits that lost to a later one. */
export const replacedEditSchema = z.object({
  /** A field's name, or a list's name, a dot and a row's id. */
  key: z.string(),
  /** What the caller had written. Null for a row that they had removed. */
  value: z.unknown(),
  by: z.string(),
  at: instantSchema,
});
export type ReplacedEdit = z.infer<typeof replacedEditSchema>;

export const noticeSchema = noticeContentSchema.extend({
  id: z.string(),
  hallId: z.string(),
  state: z.enum(["draft", "published"]),
  funeralHome: funeralHomeSchema.nullable(),
  portraitUrl: z.string().nullable(),
  publicSlug: z.string(),
  /** Null while it is a draft, like the 800×400 card. */
  publicUrl: z.string().nullable(),
  cardUrl: z.string().nullable(),
  /** Opens the page even as a draft, for some hours. */
  previewUrl: z.string(),
  /** The last day on which the public page shows accounts and phone numbers. */
  detailsUntil: z.string(),
  replaced: z.array(replacedEditSchema),
  updatedAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export function detailsUntilOf(endDate: string, extendedUntil: string | null): string {
  const usual = addDays(endDate, LIMITS.noticeDetailDays);
  return extendedUntil && extendedUntil > usual ? extendedUntil : usual;
}

/** The family's extension runs from today, so that asking twice doesn't pile up. */
export const extendedDetailsUntil = (today: string): string => addDays(today, LIMITS.noticeDetailDays);

export const showsDetails = ({ detailsUntil }: Pick<Notice, "detailsUntil">, status: HallStatus, today: string) =>
  status !== "archived" && today <= detailsUntil;
