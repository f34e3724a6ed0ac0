export * from "./challenge";
export * from "./endpoints";
export * from "./identifier";
export * from "./refusals";
export * from "./session";
export * from "./texts";
export * from "./user";
