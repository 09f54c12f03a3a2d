import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TimesheetScreen(): ReactNode {
  return <Screen />;
}
