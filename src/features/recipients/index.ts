export { FoldedRows } from "./FoldedRows";
export { RecipientPicker } from "./RecipientPicker";
export { useKept } from "./use-kept";
