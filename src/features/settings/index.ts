export { NameSheet } from "./AccountSheets";
export { FuneralHomePrompt } from "./FuneralHomeForm";
export { ColleagueChoice, InviteSheet, personLines } from "./people";
export { SettingsScreen } from "./SettingsScreen";
export { SetupScreen } from "./SetupScreen";
export { StaffScreen } from "./StaffScreen";
