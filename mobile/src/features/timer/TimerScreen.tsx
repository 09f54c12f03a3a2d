import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TimerScreen(): ReactNode {
  return <Screen title="Timer" />;
}
