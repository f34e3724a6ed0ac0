export * from "./connect";
export * from "./insert-many";
export * from "./like";
export * from "./migrate";
export type * from "./tables";
