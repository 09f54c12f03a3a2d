import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TeamCalendarScreen(): ReactNode {
  return <Screen title="Team calendar" />;
}
