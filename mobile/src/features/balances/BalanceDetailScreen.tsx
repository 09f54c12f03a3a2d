import type { ReactNode } from "react";
import { Screen } from "../../ui";

export function BalanceDetailScreen(): ReactNode {
  return <Screen title="Balance" />;
}
