export * from "./endpoints";
export * from "./feed";
export * from "./pair-code";
