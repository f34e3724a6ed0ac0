export { CondolencesScreen } from "./CondolencesScreen";
export { setMessageHidden } from "./hiding";
export { KeepsakeScreen } from "./KeepsakeScreen";
export { PasteVisitsScreen } from "./PasteVisitsScreen";
export { useCondolencesKeptOffline, useWithQueuedChanges } from "./records";
