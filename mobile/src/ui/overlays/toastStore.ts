import { getErrorMessage } from "@hourtide/domain";
import { create } from "zustand";
import type { Action } from "../Button";

export interface Toast {
  message: string;
  tone: "success" | "info" | "danger";
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast on screen, if any. */
export function showToast(message: string, options?: Partial<Omit<Toast, "message">>): void {
  useToastStore.setState({ toast: { message, tone: "success", ...options } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "danger" });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
