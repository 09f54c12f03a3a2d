import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function LeaveDetailScreen(): ReactNode {
  return <Screen title="Time off" />;
}
