import { createContext, useContext, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

/** From this scale on, two columns of text no longer fit a phone. */
const LARGE_FONT_SCALE = 1.3;

const LargeTextContext = createContext(false);

/** Subscribes to the window once, so that rows need no subscription of their own. */
export function LargeTextProvider({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  return <LargeTextContext value={isLargeText}>{children}</LargeTextContext>;
}

export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
