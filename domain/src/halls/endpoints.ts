import { z } from "zod";
import { endpoint, idSchema, listOf, listQuerySchema, searchSchema } from "../common";
import { phoneSchema } from "../recipients";
import { hallFactsSchema } from "./facts";
import { hallDetailSchema, hallSchema, hallStatusSchema, newHallSchema } from "./hall";
import { historyEntrySchema } from "./history";

export const listHalls = endpoint({
  method: "GET",
  path: "/halls",
  summary: "The caller's halls, newest first. `q` finds the deceased, the room or the chief mourner's number",
  query: listQuerySchema.extend({ q: searchSchema, status: hallStatusSchema.optional() }),
  response: listOf(hallSchema),
});

export const createHall = endpoint({
  method: "POST",
  path: "/halls",
  summary: "Opens a hall and invites its chief mourner by text",
  body: newHallSchema,
  response: hallDetailSchema,
  status: 201,
});

export const getHall = endpoint({
  method: "GET",
  path: "/halls/:id",
  summary: "A hall with its counts",
  response: hallDetailSchema,
});

export const updateHall = endpoint({
  method: "PATCH",
  path: "/halls/:id",
  summary:
    "Changes a hall's status or facts, or its chief mourner. The previous one loses access, unless `keepPreviousChief`",
  body: hallFactsSchema
    .extend({ status: hallStatusSchema, chiefMournerPhone: phoneSchema, keepPreviousChief: z.boolean() })
    .partial(),
  response: hallDetailSchema,
});

export const listRoomBookings = endpoint({
  method: "GET",
  path: "/room-bookings",
  summary: "The active halls that hold a room on any of these days. A colleague's hall shows its dates alone",
  query: hallFactsSchema.omit({ deceasedName: true }).extend({ exceptHallId: idSchema.optional() }),
  response: listOf(z.object({ deceasedName: z.string().nullable(), startDate: z.string(), endDate: z.string() })),
});

export const listHallHistory = endpoint({
  method: "GET",
  path: "/halls/:id/history",
  summary: "Who did what in the hall, newest first",
  query: listQuerySchema,
  response: listOf(historyEntrySchema),
});
