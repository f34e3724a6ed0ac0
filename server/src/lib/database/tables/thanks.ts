import type { CancelReason, CardTemplateId, OrderStatus, OrderStep, Settlement } from "@memorial/domain";
import type { Generated, GeneratedAlways } from "kysely";
import type { Instant, Json, OptionalInstant } from "./columns";

export interface ThanksTables {
  giftItems: {
    id: string;
    seq: GeneratedAlways<number>;
    name: string;
    price: number;
    active: Generated<boolean>;
    examplePrice: Generated<boolean>;
    description: Generated<string>;
    drawing: Generated<string>;
    pictureKey: string | null;
  };
  giftBatches: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    greeting: string;
    remoteGreeting: string | null;
    senderName: Generated<string>;
    templateId: CardTemplateId;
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
    phone: string | null;
    recipientName: Generated<string>;
    came: boolean | null;
    tokenHash: string;
    messageId: string;
  };
  giftOrders: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    hallId: string;
    batchId: string;
    condolenceId: string | null;
    cardId: string;
    recipientName: string;
    phone: string;
    itemId: string;
    itemName: string;
    price: number;
    status: OrderStatus;
    history: Json<OrderStep[]>;
    settlement: Generated<Settlement>;
    cancelReason: CancelReason | null;
    sealedAddress: string | null;
    addressCorrectedAt: OptionalInstant;
    carrier: string | null;
    trackingNumber: string | null;
    reminders: Generated<number>;
    remindedAt: OptionalInstant;
    createdAt: Instant;
    endedAt: OptionalInstant;
  };
}
