import {
  endpoint,
  idSchema,
  LIMITS,
  listQuerySchema,
  parseOrRefuse,
  Refusal,
  statusReportSchema,
  vendorReportSchema,
  type VendorReport,
} from "@memorial/domain";
import { z } from "zod";
import type { Context } from "../lib/context";
import { route, type RequestContext } from "../lib/http";
import { sameSecret } from "../lib/secrets";
import { pageAnswer } from "../pages";
import { keyPage, ordersPage, trackingFieldOf, type Outcome } from "../pages/vendor/vendor-page";
import { readFuneralHome } from "../settings";
import { listForVendor, report, spreadsheetAnswer } from "./vendor";

const viewSchema = z.enum(["ordered", "shipped"]);

/** The key travels in the form's body, so it is in no address, history or cookie. */
const deskFormSchema = z
  .object({
    key: z.string().trim().default(""),
    view: viewSchema.default("ordered"),
    cursor: listQuerySchema.shape.cursor,
    action: z.enum([...vendorReportSchema.options, "spreadsheet"]).optional(),
    carrier: z.string().default(""),
  })
  .catchall(z.string());
type DeskForm = z.output<typeof deskFormSchema>;

const showDesk = endpoint({ method: "GET", path: "/vendor", summary: "The vendor's page, which asks for its key" });

const workAtDesk = endpoint({
  method: "POST",
  path: "/vendor",
  summary: "The forms of the vendor's page, each of which carries the key",
  body: deskFormSchema,
});

/** A ticked row is a field named by its order's id. A row with a tracking number counts as ticked for shipping. */
function chosenIds(form: DeskForm, status: VendorReport): string[] {
  const named = Object.keys(form).flatMap((field) => {
    const id = field.slice(-36);
    const chosen = field === id || (status === "shipped" && form[trackingFieldOf(id)]?.trim());
    return chosen && idSchema.safeParse(id).success ? id : [];
  });
  // Everyone locks orders in the same order.
  return [...new Set(named)].sort();
}

/** One refused order doesn't hold up the others. */
async function reportChosen(ctx: Context, form: DeskForm, status: VendorReport): Promise<Outcome> {
  const outcome: Outcome = { status, taken: 0, refused: [] };
  for (const id of chosenIds(form, status)) {
    const tracking = status === "shipped" && { carrier: form.carrier, trackingNumber: form[trackingFieldOf(id)] };
    try {
      await report(ctx, id, parseOrRefuse(statusReportSchema, { status, ...tracking }));
      outcome.taken += 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.refused.push({ id, reason: error.wording.ko });
    }
  }
  return outcome;
}

async function askForKey(ctx: RequestContext, refusal?: string): Promise<string> {
  return pageAnswer(ctx, keyPage({ homeName: (await readFuneralHome(ctx))?.name, refusal }));
}

export const vendorDeskRoutes = [
  route(showDesk, "anyone", (ctx) => askForKey(ctx)),

  route(
    workAtDesk,
    "anyone",
    async (ctx) => {
      const { key, view, cursor, action } = ctx.body;
      if (!sameSecret(key, ctx.secrets.vendorKey)) {
        throw new Refusal(401, "wrong_key", { ko: "업체 키가 맞지 않습니다.", en: "That is not the vendor's key." });
      }
      if (action === "spreadsheet") return spreadsheetAnswer(ctx);
      const outcome = action && (await reportChosen(ctx, ctx.body, action));
      const orders = await listForVendor(ctx, { status: view, cursor, limit: LIMITS.pageSize.max });
      return pageAnswer(ctx, ordersPage({ vendorKey: key, view, cursor, orders, outcome, typed: ctx.body }));
    },
    { whenRefused: (ctx, refusal) => askForKey(ctx, refusal.wording.ko) },
  ),
];
