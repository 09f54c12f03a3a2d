import { createContext, type ReactNode } from "react";

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Asks before closing by the back button, the close button, a swipe or the backdrop. */
  isDirty?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** A failed submission, shown above `footer`. */
  error?: unknown;
  /** Takes the full height and leaves scrolling and padding to `children`, such as a list. */
  fullHeight?: boolean;
  children: ReactNode;
}

export interface SheetContextValue extends SheetContentProps {
  onRequestClose: () => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);
