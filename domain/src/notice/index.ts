export * from "./faith";
