export * from "./connect";
export * from "./like";
export * from "./migrate";
export type * from "./tables";
