import type { Context } from "../lib/context";
import { publish } from "../lib/events";

/**
 * Erases a guest's number from a hall's cards and orders, with the address of any order that has ended. An
 * order under way goes on, since its link still works.
 */
export async function eraseNumberFromThanks(ctx: Context, hallId: string, phone: string): Promise<void> {
  const { db } = ctx;
  const orders = db.updateTable("giftOrders").where("hallId", "=", hallId).where("phone", "=", phone);
  await orders.where("endedAt", "is not", null).set({ sealedAddress: null }).execute();
  await orders.set({ phone: "" }).execute();
  const cards = db.updateTable("thankYouCards").where("hallId", "=", hallId).where("phone", "=", phone);
  await cards.set({ phone: null }).execute();
  await publish(ctx, { hallId, topic: "orders" });
}
