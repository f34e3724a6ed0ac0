import {
  exportVendorOrders,
  familyOf,
  formatPhone,
  listVendorOrders,
  pageOf,
  reportOrderStatus,
  seoulDay,
  type List,
  type ListQuery,
  type OrderStatus,
  type StatusReport,
  type VendorOrder,
} from "@memorial/domain";
import type { Context } from "../lib/context";
import { route, type RequestContext } from "../lib/http";
import { SPREADSHEET_TYPE, streamSpreadsheet } from "../lib/spreadsheet";
import { addressOf, lockOrder, takeReport } from "./progress";

const ERASED_ADDRESS = { name: "", postalCode: "", address: "", addressDetail: "" };

const vendorRows = ({ db }: Context) =>
  db
    .selectFrom("giftOrders as orders")
    .innerJoin("giftBatches as batches", "batches.id", "orders.batchId")
    .innerJoin("halls", "halls.id", "orders.hallId")
    .selectAll("orders")
    .select(["batches.senderName", "halls.deceasedName"])
    .orderBy("orders.seq");

async function readForVendor(ctx: Context, rows: ReturnType<typeof vendorRows>) {
  const orders = await rows.execute();
  return orders.map((row) => ({ ...row, ...(addressOf(ctx, row) ?? ERASED_ADDRESS), sender: familyOf(row) }));
}

export async function listForVendor(
  ctx: Context,
  { status, cursor, limit }: ListQuery & { status: OrderStatus },
): Promise<List<VendorOrder>> {
  const rows = vendorRows(ctx)
    .where("orders.status", "=", status)
    .where("orders.seq", ">", Number(cursor ?? 0));
  return pageOf(await readForVendor(ctx, rows.limit(limit + 1)), limit);
}

export const report = async (ctx: Context, id: string, statusReport: StatusReport): Promise<boolean> =>
  takeReport(ctx, await lockOrder(ctx, id), statusReport);

const COLUMNS = [
  { header: "받는 분", width: 14 },
  { header: "전화번호", width: 16 },
  { header: "우편번호", width: 10 },
  { header: "주소", width: 48 },
  { header: "상세 주소", width: 26 },
  { header: "품목", width: 24 },
  { header: "보내는 분", width: 32 },
  { header: "주문일", width: 12 },
  { header: "주문 번호", width: 38 },
];

/** Every order to ship, one a row, as a courier's booking form wants them. */
export async function spreadsheetAnswer(ctx: RequestContext) {
  const orders = await readForVendor(ctx, vendorRows(ctx).where("orders.status", "=", "ordered"));
  const rows = orders.map(({ name, phone, postalCode, address, addressDetail, itemName, sender, createdAt, id }) => {
    return [name, formatPhone(phone), postalCode, address, addressDetail, itemName, sender, seoulDay(createdAt), id];
  });
  const fileName = `orders-${seoulDay(ctx.clock.now())}.xlsx`;
  ctx.reply.type(SPREADSHEET_TYPE).header("content-disposition", `attachment; filename="${fileName}"`);
  return streamSpreadsheet([{ name: "보낼 주문", columns: COLUMNS, rows }]);
}

export const vendorRoutes = [
  route(listVendorOrders, "vendor", (ctx) => listForVendor(ctx, ctx.query)),

  route(exportVendorOrders, "vendor", spreadsheetAnswer),

  route(reportOrderStatus, "vendor", async (ctx) => {
    await report(ctx, ctx.params.id, ctx.body);
    return (await readForVendor(ctx, vendorRows(ctx).where("orders.id", "=", ctx.params.id)))[0]!;
  }),
];
