import type { LiveEvent } from "@memorial/domain";

export interface Message {
  id: string;
  channel: "sms" | "email";
  to: string;
  subject: string | null;
  text: string;
}

export interface Handover {
  /** `down`: surely not taken, so it is tried again. `unconfirmed`: it may have been taken, so it is not. */
  outcome: "sent" | "down" | "refused" | "unconfirmed";
  detail?: string;
}

export interface MessageGateway {
  send(message: Message): Promise<Handover>;
}

export interface PushGateway {
  send(tokens: string[], event: LiveEvent): Promise<void>;
}

export interface Gateways {
  sms: MessageGateway;
  email: MessageGateway;
  push: PushGateway;
}
