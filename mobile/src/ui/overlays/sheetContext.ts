import { createContext } from "react";

interface SheetContextValue {
  title: string;
  subtitle?: string;
  onRequestClose: () => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);
