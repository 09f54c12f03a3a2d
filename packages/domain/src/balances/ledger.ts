import Decimal from "decimal.js";
import { containsDate } from "../dates/calendarDates";
import { formatDate } from "../dates/formatDates";
import {
  isBeforeKnownEmployment,
  listEmploymentRanges,
  type Employment,
} from "../employment/employment";
import { sumDecimals } from "../hours/hours";
import { allocateLeave, type CountableLeave, type LeavePortion } from "../leave/leaveAllocation";
import { countDayParts } from "../leave/leaveDays";
import type { Company } from "../model/company";
import type { DateRange, IsoDate } from "../model/fields";
import type { Allowance, LeaveType } from "../model/leave";
import type { BalanceAdjustment, Membership } from "../model/membership";
import type { WorkCalendar } from "../schedules/workCalendar";
import { groupBy } from "../utilities/arrays";
import { findEarlierAllowance } from "./earlierAllowances";
import { calculateGrantedDays } from "./grants";
import { findDateInLeaveYear, getLeaveYear, getLeaveYearNumber } from "./leaveYears";

/** Marks the adjustments that an import makes to reach an opening balance. */
export const OPENING_BALANCE_ID_PREFIX = "opening-";

export interface BalanceInput {
  company: Pick<Company, "leaveYearStart">;
  member: Employment &
    Pick<Membership, "addedDate" | "allowances" | "earlierAllowances" | "adjustments">;
  leaveType: Pick<LeaveType, "id" | "allowance" | "earlierAllowances">;
  /** All of the member's requests, of every type, because a request of another type can overlap. */
  leaveRequests: readonly CountableLeave[];
  calendar: Pick<WorkCalendar, "isWorkingDay">;
}

export interface BalanceLine {
  kind: "carried" | "granted" | "adjustment" | "lapsed" | "taken" | "booked" | "pending";
  label: string;
  /** Negative when the line reduces the balance. */
  days: Decimal;
}

/** Everything that affects one person's balance of one leave type in one leave year. */
export interface Ledger {
  leaveYear: DateRange;
  allowance: Allowance;
  employments: DateRange[];
  /** Negative when the previous year was overdrawn. */
  carriedDays: Decimal;
  adjustments: BalanceAdjustment[];
  portions: LeavePortion[];
}

export interface Lapse {
  /** The last day on which the carried days can be used. */
  date: IsoDate;
  days: Decimal;
}

export function countPortionDays(portions: readonly LeavePortion[]): Decimal {
  return countDayParts(portions.map(({ part }) => part));
}

export function sumLines(lines: readonly BalanceLine[]): Decimal {
  return sumDecimals(lines.map(({ days }) => days));
}

function countDaysUsedBy(ledger: Ledger, date: IsoDate): Decimal {
  return countPortionDays(ledger.portions.filter((portion) => portion.date <= date));
}

/**
 * Returns the days that adjustments remove up to `date`. An adjustment's opposite undoes it, and
 * opening balances correct one another.
 */
function countDaysRemovedBy(ledger: Ledger, date: IsoDate): Decimal {
  const adjustments = ledger.adjustments.filter((adjustment) => adjustment.date <= date);
  const groups = groupBy(adjustments, ({ id, days }) =>
    id.startsWith(OPENING_BALANCE_ID_PREFIX) ? OPENING_BALANCE_ID_PREFIX : Math.abs(days),
  );
  const netChanges = [...groups.values()].map((group) =>
    sumDecimals(group.map(({ days }) => new Decimal(days))),
  );
  return sumDecimals(netChanges.filter((days) => days.isNegative())).abs();
}

/** Returns the carried days left on the lapse date. Leave and removals take carried days first. */
export function findLapse(ledger: Ledger): Lapse | null {
  if (!ledger.allowance.carryOverExpiry) return null;
  const date = findDateInLeaveYear(ledger.leaveYear, ledger.allowance.carryOverExpiry);
  const days = ledger.carriedDays
    .minus(countDaysUsedBy(ledger, date))
    .minus(countDaysRemovedBy(ledger, date));
  return days.greaterThan(0) ? { date, days } : null;
}

/** Returns the lines that add up to the entitlement on `date`. */
export function listEntitlementLines(ledger: Ledger, date: IsoDate): BalanceLine[] {
  const { allowance, employments, leaveYear, carriedDays } = ledger;
  const lines: BalanceLine[] = [];
  if (!carriedDays.isZero()) {
    const label = carriedDays.isNegative() ? "Overdrawn last year" : "Carried over";
    lines.push({ kind: "carried", label, days: carriedDays });
  }
  lines.push({
    kind: "granted",
    label: allowance.accrual === "monthly" ? "Earned so far" : "Yearly allowance",
    days: sumDecimals(
      employments.map((employment) => calculateGrantedDays(allowance, employment, leaveYear, date)),
    ),
  });
  for (const adjustment of ledger.adjustments.filter((item) => item.date <= date)) {
    const label = `${adjustment.reason} (${formatDate(adjustment.date, date)})`;
    lines.push({ kind: "adjustment", label, days: new Decimal(adjustment.days) });
  }
  const lapse = findLapse(ledger);
  if (lapse && lapse.date < date) {
    const label = `Lapsed after ${formatDate(lapse.date, date)}`;
    lines.push({ kind: "lapsed", label, days: lapse.days.negated() });
  }
  return lines;
}

/** Returns the entitlement on `date` less the leave up to and including `date`. */
export function calculateDaysLeftOn(ledger: Ledger, date: IsoDate): Decimal {
  return sumLines(listEntitlementLines(ledger, date)).minus(countDaysUsedBy(ledger, date));
}

function findPersonalDays({ member, leaveType }: BalanceInput, year: number): number | undefined {
  const allowances = findEarlierAllowance(member.earlierAllowances, year) ?? member.allowances;
  return allowances.find(({ leaveTypeId }) => leaveTypeId === leaveType.id)?.daysPerYear;
}

/** The cap is that of the year which closes, so a later change of the cap leaves the result. */
function calculateCarryOver(closing: Ledger | null, member: BalanceInput["member"]): Decimal {
  if (!closing || isBeforeKnownEmployment(member, closing.leaveYear)) return new Decimal(0);
  const daysLeft = calculateDaysLeftOn(closing, closing.leaveYear.endDate);
  return Decimal.min(daysLeft, closing.allowance.carryOverCapDays);
}

/** Returns the ledger of the leave year that contains `date`, or null if no allowance applies. */
export function buildLedger(input: BalanceInput, date: IsoDate): Ledger | null {
  const { company, member, leaveType, leaveRequests, calendar } = input;
  if (!leaveType.allowance) return null;
  const lastYear = getLeaveYearNumber(company.leaveYearStart, date);

  let ledger: Ledger | null = null;
  for (let year = leaveType.allowance.firstYear; year <= lastYear; year += 1) {
    const terms = findEarlierAllowance(leaveType.earlierAllowances, year) ?? leaveType.allowance;
    const allowance = { ...terms, daysPerYear: findPersonalDays(input, year) ?? terms.daysPerYear };
    const leaveYear = getLeaveYear(company.leaveYearStart, year);
    ledger = {
      leaveYear,
      allowance,
      employments: listEmploymentRanges(member),
      carriedDays: calculateCarryOver(ledger, member),
      adjustments: member.adjustments.filter(
        (adjustment) =>
          adjustment.leaveTypeId === leaveType.id && containsDate(leaveYear, adjustment.date),
      ),
      portions: allocateLeave(leaveRequests, leaveYear, calendar.isWorkingDay).filter(
        ({ request }) => request.leaveTypeId === leaveType.id,
      ),
    };
  }
  return ledger;
}
