import type { ReactElement } from "react";
import { ErrorBoundary } from "../ui";

export interface ScreenLayoutProps {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

/** Confines a render error to its own screen. */
export function renderScreenLayout({ navigation, children }: ScreenLayoutProps): ReactElement {
  const backAction = { label: "Go back", onPress: navigation.goBack };
  return (
    <ErrorBoundary exitAction={navigation.canGoBack() ? backAction : undefined}>
      {children}
    </ErrorBoundary>
  );
}
