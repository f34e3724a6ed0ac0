import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { isFormPost } from "./frame";

const tickSchema = z.stringbool();

/** A `readBody` for a form whose boxes arrive as words. An unknown word stays, to be refused and not taken as "no". */
export const withTicks =
  (...boxes: string[]) =>
  (request: FastifyRequest): unknown => {
    if (!isFormPost({ request })) return request.body;
    const fields = { ...(request.body as Record<string, unknown> | undefined) };
    for (const box of boxes) fields[box] = tickSchema.safeParse(fields[box] || "no").data ?? fields[box];
    return fields;
  };
