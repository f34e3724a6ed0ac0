export * from "./endpoints";
export * from "./hall";
export * from "./permissions";
