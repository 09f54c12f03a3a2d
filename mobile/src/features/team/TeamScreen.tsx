import type { ReactNode } from "react";
import { TimesheetsTab } from "./TimesheetsTab";

export function TeamScreen(): ReactNode {
  return <TimesheetsTab />;
}
