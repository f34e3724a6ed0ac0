import { endpoint, listOf, listQuerySchema, searchSchema } from "../common";
import { hallFactsSchema } from "./facts";
import { hallDetailSchema, hallSchema, hallStatusSchema, newHallSchema } from "./hall";

export const listHalls = endpoint({
  method: "GET",
  path: "/halls",
  summary: "The caller's halls, newest first",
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
  summary: "Changes a hall's status or facts",
  body: hallFactsSchema.extend({ status: hallStatusSchema }).partial(),
  response: hallDetailSchema,
});
