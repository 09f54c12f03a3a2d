import { createContext, useContext, type ReactNode } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

export interface Overlay {
  id: string;
  content: ReactNode;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

interface OverlayEntry extends Overlay {
  /** True during the exit animation. */
  isClosing: boolean;
}

interface OverlayState {
  /** From bottom to top. */
  entries: readonly OverlayEntry[];
  /** Adds the overlay on top, or updates it in place if its `id` is already shown. */
  showOverlay: (overlay: Overlay) => void;
  closeOverlay: (id: string, exitMilliseconds?: number) => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    entries: [],

    showOverlay(overlay) {
      const entries = [...get().entries];
      const index = entries.findIndex(({ id }) => id === overlay.id);
      entries[index < 0 ? entries.length : index] = { ...overlay, isClosing: false };
      set({ entries });
    },

    closeOverlay(id, exitMilliseconds = 0) {
      const removeIfClosing = (): void =>
        set({ entries: get().entries.filter((entry) => entry.id !== id || !entry.isClosing) });
      set({
        entries: get().entries.map((entry) =>
          entry.id === id ? { ...entry, isClosing: true } : entry,
        ),
      });
      if (exitMilliseconds > 0) setTimeout(removeIfClosing, exitMilliseconds);
      else removeIfClosing();
    },
  }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export const IsClosingContext = createContext(false);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error("Sheets and dialogs require an OverlayHost ancestor.");
  return store;
}

export function selectHasOpenOverlay({ entries }: OverlayState): boolean {
  return entries.some((entry) => !entry.isClosing);
}

export function useHasOpenOverlay(): boolean {
  return useStore(useOverlayStore(), selectHasOpenOverlay);
}
