import { useSyncExternalStore } from "react";

/** Below Tailwind's `md` breakpoint. */
const narrowWindow = window.matchMedia("(width < 48rem)");

function subscribeToWidth(onChange: () => void): () => void {
  narrowWindow.addEventListener("change", onChange);
  return () => narrowWindow.removeEventListener("change", onChange);
}

export function useIsNarrow(): boolean {
  return useSyncExternalStore(subscribeToWidth, () => narrowWindow.matches);
}
