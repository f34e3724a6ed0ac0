import { z } from "zod";
import { forbidden, hallArchived, type Refusal } from "../common";
import type { HallStatus } from "./hall";

/** Who a person is in one hall: its staff, its chief mourner, or an invited relative. */
export const standingSchema = z.enum(["admin", "chief", "relative"]);
export type Standing = z.infer<typeof standingSchema>;

interface Rule {
  who: readonly Standing[];
  whenArchived?: true;
}

const EVERYONE = ["admin", "chief", "relative"] as const;
const CHIEF_AND_STAFF = ["admin", "chief"] as const;
const STAFF = ["admin"] as const;

const RULES = {
  "hall.read": { who: EVERYONE, whenArchived: true },
  "hall.edit": { who: STAFF },
  "hall.setStatus": { who: STAFF, whenArchived: true },
  "members.invite": { who: CHIEF_AND_STAFF },
  "members.remove": { who: CHIEF_AND_STAFF, whenArchived: true },
  "members.manage": { who: STAFF },
  "notice.edit": { who: EVERYONE },
  "notice.send": { who: EVERYONE },
  "video.edit": { who: EVERYONE },
  "visits.record": { who: STAFF },
  "condolences.edit": { who: EVERYONE },
  "personalData.erase": { who: EVERYONE, whenArchived: true },
  "thanks.send": { who: EVERYONE },
  "orders.finish": { who: EVERYONE, whenArchived: true },
  "monitor.read": { who: STAFF, whenArchived: true },
  "monitor.control": { who: STAFF },
  "monitor.unpair": { who: STAFF, whenArchived: true },
  "sales.settle": { who: STAFF, whenArchived: true },
} satisfies Record<string, Rule>;

export type Permission = keyof typeof RULES;
export const PERMISSIONS: Readonly<Record<Permission, Rule>> = RULES;

interface Seat {
  standing: Standing;
  status: HallStatus;
}

/** Why a member may not do this in their hall, or null where they may. */
export function refusalFor(permission: Permission, { standing, status }: Seat): Refusal | null {
  const rule = PERMISSIONS[permission];
  if (!rule.who.includes(standing)) return forbidden();
  return status === "archived" && !rule.whenArchived ? hallArchived() : null;
}

export const may = (permission: Permission, seat: Seat): boolean => refusalFor(permission, seat) === null;
