import type { RunningTimer } from "@hourtide/domain";
import { useDevice } from "../../device/deviceContext";
import { useCompanyProject, useMembership, useMemberships, useToday } from "../../store";
import { formatInstant } from "../../ui";
import { useProjectNames } from "../entries/projectHooks";

interface TimerLabels {
  projectName: string;
  /** The account, or the company if the timer began in another one. */
  parentName: string | undefined;
  startText: string;
}

export function useTimerLabels({ companyId, projectId, startedAt }: RunningTimer): TimerLabels {
  const activeCompanyId = useMembership().companyId;
  const membership = useMemberships()?.find((other) => other.companyId === companyId);
  const project = useCompanyProject(companyId, projectId);
  const { accountName } = useProjectNames(projectId);
  const { uses24HourClock } = useDevice();
  // Renders again at midnight, when `startText` changes from "Today" to "Yesterday".
  useToday();
  return {
    projectName: project?.name ?? "Unknown project",
    parentName: companyId === activeCompanyId ? accountName : membership?.companyName,
    startText: formatInstant(startedAt, uses24HourClock()),
  };
}
