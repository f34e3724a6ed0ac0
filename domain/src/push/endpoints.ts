import { z } from "zod";
import { ALERTS, doneSchema, endpoint } from "../common";

export const savePushToken = endpoint({
  method: "PUT",
  path: "/me/push-token",
  summary: "Keeps this device's push token for as long as the session lasts",
  body: z.object({ token: z.string().regex(/^[!-~]{1,512}$/) }),
  response: doneSchema,
});

export const hallAlertSchema = z.object({
  hallId: z.string(),
  alert: z.enum(ALERTS),
  deceasedName: z.string(),
  room: z.string(),
});
export type HallAlert = z.infer<typeof hallAlertSchema>;

export const getAlerts = endpoint({
  method: "GET",
  path: "/me/alerts",
  summary: "Each kind of alert that any of your halls has raised since `after`, which is the last answer's `latest`",
  query: z.object({ after: z.coerce.number<number>().int().min(0).optional() }),
  response: z.object({ alerts: z.array(hallAlertSchema), latest: z.int() }),
});
