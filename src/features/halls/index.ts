export { ChooseHallScreen } from "./ChooseHallScreen";
export { HallDetailsScreen } from "./HallDetailsScreen";
export { HallHistoryScreen } from "./HallHistoryScreen";
export { HallListScreen } from "./HallListScreen";
export { HallHomeScreen } from "./home/HallHomeScreen";
export { MembersScreen } from "./members/MembersScreen";
export { NewHallScreen } from "./NewHallScreen";
