export { CondolencesScreen } from "./CondolencesScreen";
