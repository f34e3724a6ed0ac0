export * from "./condolence";
export * from "./endpoints";
export * from "./search";
