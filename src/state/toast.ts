import { create } from "zustand";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ shown: Toast | null }>(() => ({ shown: null }));

/** A passing confirmation. A failure belongs in a Banner, which stays. */
export const toast = (message: string, action?: Toast["action"]): void =>
  useToastStore.setState({ shown: { message, action } });

export const hideToast = (): void => useToastStore.setState({ shown: null });
