export { HallCharges } from "./HallCharges";
export { SalesScreen } from "./SalesScreen";
