export { CatalogueScreen } from "./CatalogueScreen";
export { openThanksForEveryone, openThanksWith } from "./hand-over";
export { ThanksScreen } from "./ThanksScreen";
