import { ROLE_LABELS } from "../access/roleLabels";
import { formatDate, getWeekdayName } from "../dates/formatDates";
import { formatHundredths } from "../hours/hours";
import type { AuditChange } from "../model/audit";
import type { Schedule } from "../model/company";
import type { Membership, PersonDetails } from "../model/membership";

/** A record's fields as display text, by label. */
export type DisplayFields = Record<string, string>;

export const NO_VALUE = "None";

/** Returns the fields that differ. `before` is undefined for a new record. */
export function listChanges(
  before: DisplayFields | undefined,
  after: DisplayFields,
): AuditChange[] {
  return Object.entries(after)
    .map(([label, value]) => ({ label, before: before?.[label] ?? null, after: value }))
    .filter((change) => change.before !== change.after);
}

export function formatBoolean(value: boolean): string {
  return value ? "Yes" : "No";
}

function formatSchedule({ fromDate, weekdayHundredths }: Schedule): string {
  const workingDays = weekdayHundredths.flatMap((hundredths, weekday) =>
    hundredths > 0
      ? [`${getWeekdayName(weekday).slice(0, 3)} ${formatHundredths(hundredths)}`]
      : [],
  );
  return `From ${formatDate(fromDate)}: ${workingDays.join(", ") || "no hours"}`;
}

export function formatSchedules(schedules: readonly Schedule[]): string {
  return schedules.map(formatSchedule).join("; ") || NO_VALUE;
}

export function getPersonDisplayFields(
  details: PersonDetails,
  supervisor: Pick<Membership, "displayName" | "email"> | undefined,
): DisplayFields {
  const { dailyHundredths, employmentStart, employmentEnd } = details;
  return {
    Name: details.displayName,
    "Employee number": details.employeeNumber || NO_VALUE,
    Role: ROLE_LABELS[details.role],
    Supervisor: supervisor ? `${supervisor.displayName} (${supervisor.email})` : NO_VALUE,
    Administrator: formatBoolean(details.isAdministrator),
    "Hours a day": dailyHundredths === null ? "Company default" : formatHundredths(dailyHundredths),
    "First day": employmentStart ? formatDate(employmentStart) : NO_VALUE,
    "Last day": employmentEnd ? formatDate(employmentEnd) : NO_VALUE,
  };
}
