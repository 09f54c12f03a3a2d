import { getChartColor } from "@hourtide/tokens";
import { useTheme } from "../../ui";

/** Derived from the id, so a project has the same colour on every screen and device. */
export function useProjectColor(projectId: string): string {
  const hash = Array.from(projectId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return getChartColor(useTheme(), hash);
}
