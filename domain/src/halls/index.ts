export * from "./endpoints";
export * from "./facts";
export * from "./hall";
export * from "./permissions";
