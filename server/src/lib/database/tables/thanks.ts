import type { Settlement } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { Instant, Json } from "./columns";

type OrderStatus = "address_pending" | "ordered" | "shipped" | "delivered" | "cancelled" | "failed";

export interface ThanksTables {
  giftItems: { id: string; seq: GeneratedAlways<number>; name: string; price: number; active: Generated<boolean> };
  giftBatches: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    greeting: string;
    templateId: string;
    count: number;
    total: number;
    createdAt: Instant;
  };
  thankYouCards: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    batchId: string;
    condolenceId: string | null;
    phone: string;
    messageId: string;
  };
  giftOrders: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    batchId: string;
    condolenceId: string | null;
    recipientName: string;
    phone: string;
    itemId: string;
    price: number;
    status: OrderStatus;
    history: Json<{ status: OrderStatus; at: string }[]>;
    settlement: Generated<Settlement>;
    createdAt: Instant;
  };
}
