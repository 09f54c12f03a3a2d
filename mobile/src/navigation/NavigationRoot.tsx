import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect, useMemo, type ReactNode } from "react";
import { useDevice } from "../device/deviceContext";
import { OverlayHost, useTheme } from "../ui";

/** Holds one navigation history and its sheets. A new `key` discards both. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  const { hideSplash } = useDevice();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.surface },
    }),
    [colors, scheme],
  );

  useEffect(() => hideSplash(), [hideSplash]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
