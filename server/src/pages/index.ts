export * from "./field";
export * from "./frame";
export * from "./refusal-page";
