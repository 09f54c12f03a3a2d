import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TimesheetHistoryScreen(): ReactNode {
  return <Screen title="History" />;
}
