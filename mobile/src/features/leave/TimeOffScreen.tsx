import type { ReactNode } from "react";
import type { ScreenProps } from "../../navigation/routes";
import { Screen } from "../../ui";

export function TimeOffScreen({ route }: ScreenProps<"TimeOff" | "MyTimeOff">): ReactNode {
  return <Screen title={route.name === "MyTimeOff" ? "Time off" : undefined} />;
}
