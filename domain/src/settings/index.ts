export * from "./funeral-home";
export * from "./installation";
export * from "./refusals";
export * from "./staff";
