import {
  formatClockTime,
  formatWeekdayDate,
  getClockTimeInZone,
  getDateInZone,
  type RunningTimer,
} from "@hourtide/domain";
import {
  useCompanyProject,
  useIs24HourClock,
  useMembership,
  useMemberships,
  useTimeZone,
  useToday,
} from "../../store";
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
  const is24HourClock = useIs24HourClock();
  const today = useToday();
  const timeZone = useTimeZone();
  const startDate = getDateInZone(startedAt, timeZone);
  const startTime = formatClockTime(getClockTimeInZone(startedAt, timeZone), is24HourClock);
  return {
    projectName: project?.name ?? "Unknown project",
    parentName: companyId === activeCompanyId ? accountName : membership?.companyName,
    startText:
      startDate === today ? startTime : `${formatWeekdayDate(startDate, today)}, ${startTime}`,
  };
}
