export * from "./list";
export { formatPhone, normalisePhone, PHONE_PROBLEMS, phoneSchema, readPhone } from "./phone";
export type { PhoneProblem, PhoneReading } from "./phone";
export * from "./table";
export * from "./search";
