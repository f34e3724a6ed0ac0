export { CatalogueScreen } from "./CatalogueScreen";
export { ExamplePricesPrompt } from "./ExamplePricesPrompt";
export { openThanksWith } from "./hand-over";
export { ThanksScreen } from "./ThanksScreen";
