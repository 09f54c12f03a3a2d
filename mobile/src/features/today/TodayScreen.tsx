import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TodayScreen(): ReactNode {
  return <Screen />;
}
