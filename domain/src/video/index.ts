export * from "./endpoints";
export * from "./film";
export * from "./media";
export * from "./music";
export * from "./refusals";
