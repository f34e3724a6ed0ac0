export * from "./carrier-text";
export * from "./endpoints";
export * from "./rules";
export * from "./sender";
export * from "./texts";
