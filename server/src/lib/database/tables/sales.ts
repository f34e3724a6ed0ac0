import type { AddOn, OrderStatus, Settlement } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { Instant } from "./columns";

export interface SalesTables {
  addOnPrices: { kind: AddOn; price: number };
  addOnSales: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    kind: AddOn;
    price: number;
    settlement: Generated<Settlement>;
    createdAt: Instant;
  };
  /** Written by triggers alone. A change to an order shows here once it has been committed. */
  giftTallies: {
    createdAt: Instant;
    hallId: string;
    status: OrderStatus;
    settlement: Settlement;
    count: number;
    sum: number;
  };
}
