export * from "./condolence";
export * from "./endpoints";
export * from "./keepsake";
export * from "./search";
export * from "./visit-list";
