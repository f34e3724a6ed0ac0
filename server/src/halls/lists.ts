import {
  nameOrNumber,
  normalisePhone,
  pageOf,
  wholeList,
  type InputOf,
  type listHalls,
  type ListQuery,
  type listRoomBookings,
} from "@memorial/domain";
import { sql } from "kysely";
import { containing } from "../lib/database";
import { standingColumn, type HallContext, type UserContext } from "../lib/http";

// A funeral that keeps no room shares it with nobody.
const NO_ROOM = "무빈소";
const MOST_BOOKINGS_SHOWN = 5;

const withoutSpaces = (text: string) => text.replaceAll(" ", "");

function matching(words: string) {
  const pattern = containing(withoutSpaces(words.replace(/^故\s*(?=\S)/, "")));
  const named = sql<boolean>`replace(deceased_name, ' ', '') ilike ${pattern} or replace(room, ' ', '') ilike ${pattern}`;
  const digits = normalisePhone(words) ?? /^\d{4,11}$/.exec(words.replace(/[ -]/g, ""))?.[0];
  return digits
    ? sql<boolean>`(${named} or owner_user_id in (select id from users where phone like ${`%${digits}`}))`
    : sql<boolean>`(${named})`;
}

export async function readHalls({ db, actor }: UserContext, query: InputOf<typeof listHalls>["query"]) {
  const { q, status, cursor, limit } = query;
  let halls = db
    .selectFrom("halls")
    .innerJoin("hallMembers", "hallMembers.hallId", "halls.id")
    .where("hallMembers.userId", "=", actor.userId)
    .select(["id", "halls.seq", "deceasedName", "room", "startDate", "endDate", "status"])
    .select(["ownerUserId", "createdBy", "createdAt", standingColumn])
    .orderBy("halls.seq", "desc")
    .limit(limit + 1);
  if (status) halls = halls.where("status", "=", status);
  if (q) halls = halls.where(matching(q));
  if (cursor) halls = halls.where("halls.seq", "<", Number(cursor));
  return pageOf(await halls.execute(), limit);
}

export async function readRoomBookings({ db, actor }: UserContext, query: InputOf<typeof listRoomBookings>["query"]) {
  const room = withoutSpaces(query.room);
  if (room === NO_ROOM) return wholeList([]);
  let halls = db
    .selectFrom("halls")
    .leftJoin("hallMembers", (join) => join.onRef("hallId", "=", "halls.id").on("userId", "=", actor.userId))
    .where("status", "=", "active")
    .where("endDate", ">=", query.startDate)
    .where("startDate", "<=", query.endDate)
    .where(sql<boolean>`lower(replace(room, ' ', '')) = lower(${room})`)
    .select(["startDate", "endDate"])
    .select(sql<string | null>`case when user_id is not null then deceased_name end`.as("deceasedName"))
    .orderBy("startDate")
    .limit(MOST_BOOKINGS_SHOWN);
  if (query.exceptHallId) halls = halls.where("id", "!=", query.exceptHallId);
  return wholeList(await halls.execute());
}

export async function readHistory({ db, hall, language }: HallContext, { cursor, limit }: ListQuery) {
  let deeds = db
    .selectFrom("hallHistory")
    .leftJoin("users", "users.id", "hallHistory.userId")
    .where("hallId", "=", hall.id)
    .select(["seq", "at", "subject", "summary", "name", "phone"])
    .orderBy("seq", "desc")
    .limit(limit + 1);
  if (cursor) deeds = deeds.where("seq", "<", Number(cursor));
  const entries = (await deeds.execute()).map(({ summary, name, phone, ...deed }) => ({
    ...deed,
    summary: summary[language],
    by: phone && nameOrNumber({ name, phone }),
  }));
  return pageOf(entries, limit);
}
