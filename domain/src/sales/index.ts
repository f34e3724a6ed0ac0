export * from "./billing";
export * from "./endpoints";
export * from "./report";
