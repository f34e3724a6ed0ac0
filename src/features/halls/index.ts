export { HallListScreen } from "./HallListScreen";
export { NewHallScreen } from "./NewHallScreen";
export { ChooseHallScreen } from "./ChooseHallScreen";
export { HallHomeScreen } from "./HallHomeScreen";
export { MembersScreen } from "./MembersScreen";
