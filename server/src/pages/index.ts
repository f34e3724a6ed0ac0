export * from "./field";
export * from "./form-body";
export * from "./frame";
export * from "./refusal-page";
