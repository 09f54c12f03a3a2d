import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function HolidaysScreen(): ReactNode {
  return <Screen title="Holidays" />;
}
