import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function ReportsScreen(): ReactNode {
  return <Screen title="Reports" />;
}
