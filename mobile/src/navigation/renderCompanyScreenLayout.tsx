import type { ReactElement } from "react";
import { ScreenStoreProvider } from "../store";
import { renderScreenLayout, type ScreenLayoutProps } from "./renderScreenLayout";

/** The layout of the screens that read the sync state. */
export function renderCompanyScreenLayout(props: ScreenLayoutProps): ReactElement {
  return <ScreenStoreProvider>{renderScreenLayout(props)}</ScreenStoreProvider>;
}
