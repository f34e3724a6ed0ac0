export interface Question {
  title: string;
  message?: string;
  /** Names the act, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}
