import type { ReactElement } from "react";
import { renderScreenLayout, type ScreenLayoutProps } from "./renderScreenLayout";
import { ScreenStoreProvider } from "./ScreenStoreProvider";

/** The layout of the screens that read the sync state. */
export function renderCompanyScreenLayout(props: ScreenLayoutProps): ReactElement {
  return <ScreenStoreProvider>{renderScreenLayout(props)}</ScreenStoreProvider>;
}
