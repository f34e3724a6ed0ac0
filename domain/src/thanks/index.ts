export * from "./batch";
export * from "./catalogue";
export * from "./endpoints";
export * from "./guests";
export * from "./letter";
export * from "./templates";
