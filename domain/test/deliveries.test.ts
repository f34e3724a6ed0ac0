import fc from "fast-check";
import { expect, test } from "vitest";
import { advanceOrder, canCancel, hasEnded, orderStatusSchema, Refusal, startOrder } from "../src";

const LEGAL_HISTORIES = [
  "address_pending",
  "address_pending cancelled",
  "address_pending ordered",
  "address_pending ordered cancelled",
  "address_pending ordered failed",
  "address_pending ordered shipped",
  "address_pending ordered shipped failed",
  "address_pending ordered shipped delivered",
];

const pathOf = (order) => order.history.map((step) => step.status).join(" ");

function after(order, event, minute = 0) {
  try {
    return advanceOrder(order, event, new Date(minute * 60_000));
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    expect(error.status).toBe(409);
    return order;
  }
}

test("no sequence of events makes an illegal history, and every legal one can be reached", () => {
  const reached = new Set();
  const events = fc.array(fc.constantFrom("address", "cancel", "shipped", "delivered", "failed"), { maxLength: 12 });
  const property = fc.property(events, (sequence) => {
    let order = startOrder(new Date(0));
    for (const [minute, event] of sequence.entries()) {
      const next = after(order, event, minute);
      expect(LEGAL_HISTORIES).toContain(pathOf(next));
      expect(next.history.slice(0, order.history.length)).toEqual(order.history);
      expect(next.status).toBe(next.history.at(-1).status);
      expect(after(next, event, minute + 1)).toEqual(next);
      order = next;
    }
    reached.add(pathOf(order));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
  expect([...reached].sort()).toEqual(LEGAL_HISTORIES.toSorted());
});

test("cancel is possible only before shipped", () => {
  expect(orderStatusSchema.options.filter(canCancel)).toEqual(["address_pending", "ordered"]);
  expect(orderStatusSchema.options.filter(hasEnded)).toEqual(["delivered", "cancelled", "failed"]);
});
