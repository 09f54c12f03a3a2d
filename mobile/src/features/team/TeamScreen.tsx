import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function TeamScreen(): ReactNode {
  return <Screen />;
}
