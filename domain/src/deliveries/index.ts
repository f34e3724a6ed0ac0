export * from "./endpoints";
export * from "./order";
export * from "./states";
