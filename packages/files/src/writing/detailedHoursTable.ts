import {
  addDays,
  compareKeys,
  compareText,
  containsDate,
  formatBoolean,
  getClockTimeInZone,
  getInstantInZone,
  groupBy,
  indexById,
  isApprovedStatus,
  isTimeZone,
  MILLISECONDS_PER_MINUTE,
  sumHundredths,
  TIMESHEET_STATUS_LABELS,
  toHours,
  type Account,
  type IsoDate,
  type Membership,
  type Project,
  type TimeEntry,
  type Timesheet,
  type WorkedTime,
} from "@hourtide/domain";
import moment from "moment";
import type { Table, TableCell, TableColumn } from "./table";

export type ExportedEntry = WorkedTime &
  Pick<TimeEntry, "userId" | "projectId" | "note" | "enteredByName">;

export interface DetailedHoursInput {
  /** Counted entries only (see `applyDailyLimit`), in any order. */
  entries: readonly ExportedEntry[];
  members: readonly Pick<Membership, "userId" | "displayName" | "email" | "employeeNumber">[];
  accounts: readonly Pick<Account, "id" | "name">[];
  projects: readonly Pick<Project, "id" | "name" | "accountId">[];
  /** A date that none of these covers is on an open timesheet. */
  timesheets: readonly Pick<Timesheet, "userId" | "startDate" | "endDate" | "status">[];
}

const COLUMNS: TableColumn[] = [
  { heading: "Person", width: 24 },
  { heading: "Email", width: 30 },
  { heading: "Employee number" },
  { heading: "Date", isDate: true },
  { heading: "Start" },
  { heading: "End" },
  { heading: "Time zone", width: 20 },
  { heading: "Hours" },
  { heading: "Account", width: 24 },
  { heading: "Project", width: 24 },
  { heading: "Note", width: 40 },
  { heading: "Entered by", width: 24 },
  { heading: "Timesheet status" },
  { heading: "Approved" },
];

/** Returns HH:mm:ss. A time that repeats when the clocks go back also gets its UTC offset. */
function formatExactTime(instant: number, date: IsoDate, timeZone: string): string {
  const time = `${getClockTimeInZone(instant, timeZone)}:${moment.utc(instant).format("ss")}`;
  if (getInstantInZone(date, time, timeZone) === instant) return time;
  const offsetMinutes = (Date.parse(`${date}T${time}Z`) - instant) / MILLISECONDS_PER_MINUTE;
  return moment.utc(instant).utcOffset(offsetMinutes).format("HH:mm:ssZ");
}

/** Returns start and end times whose difference rounds to the entry's hours. */
function formatTimes({ date, startAt, endAt, timeZone }: WorkedTime): TableCell[] {
  if (startAt === null || endAt === null || !isTimeZone(timeZone)) return [null, null];
  const midnight = getInstantInZone(addDays(date, 1), "00:00", timeZone);
  // Security rules cannot check instants against `date`, which is what the totals go by.
  if (startAt < getInstantInZone(date, "00:00", timeZone) || endAt > midnight) return [null, null];

  // Hours round at a whole second, so truncating the duration to seconds never changes them.
  const roundedStartAt = Math.ceil(startAt / 1000) * 1000;
  const roundedEndAt = roundedStartAt + Math.floor((endAt - startAt) / 1000) * 1000;
  return [
    formatExactTime(roundedStartAt, date, timeZone),
    roundedEndAt === midnight ? "24:00:00" : formatExactTime(roundedEndAt, date, timeZone),
  ];
}

/** Lists entries by person, date and start time. `readHours` reads the table back. */
export function buildDetailedHoursTable(input: DetailedHoursInput): Table {
  const membersById = new Map(input.members.map((member) => [member.userId, member]));
  const accountsById = indexById(input.accounts);
  const projectsById = indexById(input.projects);
  const timesheetsByUserId = groupBy(
    input.timesheets.filter(({ status }) => status !== "open"),
    ({ userId }) => userId,
  );
  const getPersonName = (userId: string): string => membersById.get(userId)?.displayName ?? "";

  function buildRow(entry: ExportedEntry): TableCell[] {
    const member = membersById.get(entry.userId);
    const project = projectsById.get(entry.projectId);
    const timesheets = timesheetsByUserId.get(entry.userId);
    const status = timesheets?.find((range) => containsDate(range, entry.date))?.status ?? "open";
    return [
      getPersonName(entry.userId),
      member?.email ?? null,
      member?.employeeNumber ?? null,
      entry.date,
      ...formatTimes(entry),
      isTimeZone(entry.timeZone) ? entry.timeZone : null,
      toHours(entry.hundredths),
      (project && accountsById.get(project.accountId)?.name) ?? null,
      project?.name ?? null,
      entry.note,
      entry.enteredByName ?? getPersonName(entry.userId),
      TIMESHEET_STATUS_LABELS[status],
      formatBoolean(isApprovedStatus(status)),
    ];
  }

  const rows = [...groupBy(input.entries, ({ userId }) => userId)]
    .sort(([firstId], [secondId]) => compareText(getPersonName(firstId), getPersonName(secondId)))
    .flatMap(([, entries]) =>
      entries.sort(
        (first, second) =>
          compareKeys(first.date, second.date) || (first.startAt ?? 0) - (second.startAt ?? 0),
      ),
    )
    .map(buildRow);
  const totalCells: Record<string, TableCell> = {
    Person: "Total",
    Hours: toHours(sumHundredths(input.entries)),
  };
  return {
    name: "Hours",
    columns: COLUMNS,
    rows,
    totalRow: COLUMNS.map(({ heading }) => totalCells[heading] ?? null),
  };
}
