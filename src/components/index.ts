export { toast } from "@/state/toast";
export { ActionError, Banner } from "./Banner";
export { Button, IconButton, type ButtonProps, type IconButtonProps } from "./Button";
export { Card, Well } from "./Card";
export { Chip, Chips, Segmented } from "./Choices";
export { Chrysanthemum } from "./Chrysanthemum";
export { CodeCells } from "./CodeCells";
export { confirm, ConfirmHost } from "./confirm";
export { DateField, TimeField } from "./DateField";
export { confirmDiscard } from "./discard";
export { Dock, type DockItem } from "./Dock";
export { FieldFrame } from "./FieldFrame";
export { Figures } from "./Figures";
export {
  FormChips,
  FormDateField,
  FormTextField,
  FormTimeField,
  schemaResolver,
  showFieldErrors,
  useSchemaForm,
} from "./form";
export { FormSheet } from "./FormSheet";
export { Icon, type IconName } from "./Icon";
export { Backdrop, Column, Divider, Inline } from "./Layout";
export { PickerField } from "./PickerField";
export { Picture } from "./Picture";
export { QrCode } from "./QrCode";
export { CheckboxRow, RadioRow, Row, SwitchRow, Tick } from "./Row";
export { ListScreen, Screen } from "./Screen";
export { Surround } from "./screen-context";
export { SectionHeader } from "./SectionHeader";
export { Sheet } from "./Sheet";
export { EmptyState, Loading, ProgressBar, QueryView, Unanswered, type EmptyStateProps } from "./States";
export { PendingMark, StatusPill } from "./StatusPill";
export { Text } from "./Text";
export { SearchField, TextField, type TextFieldProps } from "./TextField";
export { Timeline, type TimelineEntry } from "./Timeline";
export { ToastHost } from "./ToastHost";
export { Touchable } from "./Touchable";
export { useDebounced } from "./use-debounced";
export { VideoPlayer } from "./VideoPlayer";
export { useLeaveGuard } from "./use-leave-guard";
export { useLargeText } from "./use-large-text";
