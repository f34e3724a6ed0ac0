export * from "./carrier-text";
