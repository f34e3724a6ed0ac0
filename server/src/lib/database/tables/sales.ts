import type { AddOn, Settlement } from "@memorial/domain";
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
}
