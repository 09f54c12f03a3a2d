import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TimesheetDetailScreen(): ReactNode {
  return <Screen title="Timesheet" />;
}
