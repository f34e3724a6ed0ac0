export { CatalogueScreen } from "./CatalogueScreen";
export { openThanksWith } from "./hand-over";
export { ThanksScreen } from "./ThanksScreen";
