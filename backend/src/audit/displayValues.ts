import {
  formatDate,
  formatDateAs,
  formatHundredths,
  getWeekdayName,
  type Schedule,
} from "@hourtide/domain";

export const NO_VALUE = "None";

export function formatBoolean(value: boolean): string {
  return value ? "Yes" : "No";
}

export function formatMonthDay(monthDay: string): string {
  return formatDateAs(`2001-${monthDay}`, "D MMMM");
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
