import { z } from "zod";
import { doneSchema, endpoint } from "../common";

export const savePushToken = endpoint({
  method: "PUT",
  path: "/me/push-token",
  summary: "Keeps this device's push token for as long as the session lasts",
  body: z.object({ token: z.string().regex(/^[!-~]{1,512}$/) }),
  response: doneSchema,
});
