import Decimal from "decimal.js";
import { calculateBalance, type Balance } from "../balances/balances";
import { recordEarlierAllowance } from "../balances/earlierAllowances";
import { getLeaveYearNumber } from "../balances/leaveYears";
import { OPENING_BALANCE_ID_PREFIX } from "../balances/ledger";
import { getDayDifference, getLaterDate } from "../dates/calendarDates";
import type { Company, Schedule } from "../model/company";
import type { IsoDate } from "../model/fields";
import type { CompanyHoliday } from "../model/holiday";
import type { LeaveRequest, LeaveType } from "../model/leave";
import type { BalanceAdjustment, Membership, PersonDetails } from "../model/membership";
import { createWorkCalendar, getWeekdayHundredths } from "../schedules/workCalendar";
import { compareKeys } from "../utilities/compareKeys";
import { EARLIEST_IMPORT_DATE, type PersonImport } from "./importRows";

/** After this many days, new terms in a file are a raise or a departure, not a correction. */
const CORRECTION_DAY_COUNT = 7;

/** The membership fields that an import reads or sets. A new person's `userId` is their address. */
export type ImportedPerson = PersonDetails &
  Pick<
    Membership,
    | "userId"
    | "email"
    | "active"
    | "addedDate"
    | "earlierEmployments"
    | "schedules"
    | "allowances"
    | "earlierAllowances"
    | "adjustments"
  >;

export interface PeopleImportState {
  company: Pick<Company, "schedules" | "leaveYearStart">;
  members: readonly ImportedPerson[];
  leaveTypes: readonly LeaveType[];
  today: IsoDate;
  /** These two decide only the size of an opening balance's adjustment, so a preview omits them. */
  holidays?: readonly CompanyHoliday[];
  leaveRequests?: readonly LeaveRequest[];
  /** Members added today who have a locked timesheet. It decides only from when new hours apply. */
  lockedUserIds?: readonly string[];
}

export function findOpeningBalance(
  { adjustments }: ImportedPerson,
  leaveTypeId: string,
): BalanceAdjustment | undefined {
  return adjustments
    .filter((adjustment) => adjustment.leaveTypeId === leaveTypeId)
    .filter(({ id }) => id.startsWith(OPENING_BALANCE_ID_PREFIX))
    .at(-1);
}

/** A member's new hours a day become a schedule, because `dailyHundredths` also covers the past. */
function convertDailyHours(
  person: ImportedPerson,
  { dailyHundredths }: PersonImport,
  { company, today }: PeopleImportState,
): PersonImport["schedule"] {
  const currentWeek = getWeekdayHundredths(company, person, today);
  if (dailyHundredths === null || dailyHundredths === Math.max(...currentWeek)) return null;
  const workingWeek = getWeekdayHundredths(company, { ...person, dailyHundredths }, today);
  const weekdayHundredths = workingWeek.map((hundredths) => (hundredths > 0 ? dailyHundredths : 0));
  return { fromDate: null, weekdayHundredths };
}

/** Without a date, a new person has always had the schedule, and a member has it from today. */
function applySchedule(
  person: ImportedPerson,
  schedule: PersonImport["schedule"],
  canChangePastHours: boolean,
  { company, today }: PeopleImportState,
): Schedule[] {
  if (!schedule) return person.schedules;
  const { weekdayHundredths } = schedule;
  const earliestDate = canChangePastHours ? EARLIEST_IMPORT_DATE : today;
  const fromDate =
    schedule.fromDate ?? getLaterDate(earliestDate, person.employmentStart ?? earliestDate);
  const currentHundredths = getWeekdayHundredths(company, person, fromDate);
  if (currentHundredths.join() === weekdayHundredths.join()) return person.schedules;
  return [
    ...person.schedules.filter((other) => other.fromDate !== fromDate),
    { fromDate, weekdayHundredths },
  ].sort((first, second) => compareKeys(first.fromDate, second.fromDate));
}

function calculatePersonBalance(
  member: ImportedPerson,
  leaveType: LeaveType,
  date: IsoDate,
  { company, holidays = [], leaveRequests = [] }: PeopleImportState,
): Balance | null {
  const input = {
    company,
    member,
    leaveType,
    leaveRequests: leaveRequests.filter(({ userId }) => userId === member.userId),
    calendar: createWorkCalendar(company, member, holidays),
  };
  return calculateBalance(input, date);
}

/**
 * Adds the adjustments that make the days left equal the file's figures. A figure that was
 * imported before is not applied again, because that would give back the days taken since. A recent
 * adjustment instead offsets whatever the row changes in the entitlement on that adjustment's date.
 */
function applyOpeningBalances(
  stored: ImportedPerson | undefined,
  person: ImportedPerson,
  { openingBalances }: PersonImport,
  state: PeopleImportState,
): BalanceAdjustment[] {
  const adjustments = [...person.adjustments];
  for (const leaveType of state.leaveTypes) {
    const days = openingBalances.find(({ leaveTypeId }) => leaveTypeId === leaveType.id)?.days;
    if (days === undefined) continue;
    const reason = `Opening balance of ${days} ${days === 1 ? "day" : "days"}`;
    const opening = findOpeningBalance(person, leaveType.id);

    if (stored && opening?.reason === reason) {
      if (getDayDifference(opening.date, state.today) > CORRECTION_DAY_COUNT) continue;
      const before = calculatePersonBalance(stored, leaveType, opening.date, state);
      const after = calculatePersonBalance(person, leaveType, opening.date, state);
      if (!before || !after) continue;
      adjustments[adjustments.indexOf(opening)] = {
        ...opening,
        days: before.entitled.minus(after.entitled).plus(opening.days).toNumber(),
      };
    } else {
      const balance = calculatePersonBalance(person, leaveType, state.today, state);
      adjustments.push({
        id: `${OPENING_BALANCE_ID_PREFIX}${adjustments.length}`,
        leaveTypeId: leaveType.id,
        date: state.today,
        days: new Decimal(days).minus(balance?.left ?? 0).toNumber(),
        reason,
      });
    }
  }
  return adjustments;
}

/** Returns `stored` with the row's values, or a new person if `stored` is undefined. */
export function applyPersonRow(
  stored: ImportedPerson | undefined,
  row: PersonImport,
  supervisorId: string | null,
  state: PeopleImportState,
): ImportedPerson {
  // On the day that someone is added, a second file corrects the first, past dates included.
  const isNew = !stored || stored.addedDate === state.today;
  const canChangePastHours = !stored || (isNew && !state.lockedUserIds?.includes(stored.userId));
  const currentYear = getLeaveYearNumber(state.company.leaveYearStart, state.today);
  const allowances = [...(stored?.allowances ?? []), ...row.allowances];
  const person: ImportedPerson = {
    userId: stored?.userId ?? row.email,
    email: row.email,
    active: stored?.active ?? true,
    addedDate: stored?.addedDate ?? state.today,
    isAdministrator: stored?.isAdministrator ?? false,
    displayName: row.displayName ?? stored?.displayName ?? "",
    employeeNumber: row.employeeNumber ?? stored?.employeeNumber ?? "",
    role: row.role ?? stored?.role ?? "employee",
    supervisorId: supervisorId ?? stored?.supervisorId ?? null,
    dailyHundredths:
      (canChangePastHours ? row.dailyHundredths : null) ?? stored?.dailyHundredths ?? null,
    employmentStart: row.employmentStart ?? stored?.employmentStart ?? null,
    employmentEnd: row.employmentEnd ?? stored?.employmentEnd ?? null,
    earlierEmployments: stored?.earlierEmployments ?? [],
    allowances: [...new Map(allowances.map((item) => [item.leaveTypeId, item])).values()],
    earlierAllowances: isNew
      ? []
      : recordEarlierAllowance(stored.earlierAllowances, stored.allowances, currentYear),
    schedules: stored?.schedules ?? [],
    adjustments: stored?.adjustments ?? [],
  };
  const schedule = row.schedule ?? convertDailyHours(person, row, state);
  person.schedules = applySchedule(person, schedule, canChangePastHours, state);
  person.adjustments = applyOpeningBalances(stored, person, row, state);
  return person;
}
