export { authorise, standingColumn, type HallAccess, type Ids } from "./access";
export { diskFull, isDiskFull } from "./errors";
export * from "./event-stream";
export * from "./identity";
export { commitOnce } from "./mount";
export * from "./route";
export * from "./send-file";
