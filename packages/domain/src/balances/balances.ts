import Decimal from "decimal.js";
import { getEarlierDate, getLaterDate } from "../dates/calendarDates";
import { isApprovedPortion, type CountableLeave } from "../leave/leaveAllocation";
import type { DateRange, IsoDate } from "../model/fields";
import type { LeaveRange } from "../model/leave";
import { getLeaveYear, getLeaveYearNumber } from "./leaveYears";
import {
  buildLedger,
  calculateDaysLeftOn,
  countPortionDays,
  findLapse,
  listEntitlementLines,
  sumLines,
  type BalanceInput,
  type BalanceLine,
  type Lapse,
  type Ledger,
} from "./ledger";

export interface Balance {
  leaveYear: DateRange;
  /** Carried, granted and adjusted days so far, less those that have lapsed. */
  entitled: Decimal;
  /** Approved days up to and including today. */
  taken: Decimal;
  /** Approved days after today. */
  booked: Decimal;
  pending: Decimal;
  left: Decimal;
  /** Adds up to `left`. */
  lines: BalanceLine[];
  /** Carried days that will lapse unless they are used. */
  upcomingLapse: Lapse | null;
}

/** Returns the balance of the leave year that contains `today`, or null if no allowance applies. */
export function calculateBalance(input: BalanceInput, today: IsoDate): Balance | null {
  const ledger = buildLedger(input, today);
  if (!ledger) return null;

  const approved = ledger.portions.filter(isApprovedPortion);
  const taken = countPortionDays(approved.filter(({ date }) => date <= today));
  const booked = countPortionDays(approved.filter(({ date }) => date > today));
  const pending = countPortionDays(
    ledger.portions.filter((portion) => !isApprovedPortion(portion)),
  );
  const usageLines: BalanceLine[] = [
    { kind: "taken", label: "Taken", days: taken.negated() },
    { kind: "booked", label: "Booked", days: booked.negated() },
    { kind: "pending", label: "Pending", days: pending.negated() },
  ];
  const entitlementLines = listEntitlementLines(ledger, today);
  const entitled = sumLines(entitlementLines);
  const lapse = findLapse(ledger);
  return {
    leaveYear: ledger.leaveYear,
    entitled,
    taken,
    booked,
    pending,
    left: entitled.minus(countPortionDays(ledger.portions)),
    lines: [...entitlementLines, ...usageLines.filter(({ days }) => !days.isZero())],
    upcomingLapse: lapse && lapse.date >= today ? lapse : null,
  };
}

export interface BalancePreview {
  leaveYear: DateRange;
  /** The days that the request takes from this leave year. */
  requested: Decimal;
  /** Negative when the request goes over the balance, which is a warning. */
  left: Decimal;
}

// Contains "_", so it cannot equal the id of a stored request.
const CANDIDATE_ID = "_candidate";

/** Days accrue and lapse during the year, so each day of leave from `firstDate` on is checked. */
function calculateLowestBalance(ledger: Ledger, firstDate: IsoDate, today: IsoDate): Decimal {
  const earliestCheckDate = getEarlierDate(today, ledger.leaveYear.endDate);
  const balances = ledger.portions
    .filter(({ date }) => date >= firstDate)
    .map(({ date }) => calculateDaysLeftOn(ledger, getLaterDate(date, earliestCheckDate)));
  return Decimal.min(...balances);
}

function previewLedger(ledger: Ledger, today: IsoDate): BalancePreview | null {
  const candidatePortions = ledger.portions.filter(({ request }) => request.id === CANDIDATE_ID);
  const firstDate = candidatePortions[0]?.date;
  if (!firstDate) return null;
  return {
    leaveYear: ledger.leaveYear,
    requested: countPortionDays(candidatePortions),
    left: calculateLowestBalance(ledger, firstDate, today),
  };
}

function addRequest(input: BalanceInput, request: CountableLeave): BalanceInput {
  return { ...input, leaveRequests: [...input.leaveRequests, request] };
}

/** Returns null unless `ledger` is overdrawn and `candidate` reduces the days carried into it. */
function previewLaterOverdraft(
  ledger: Ledger,
  input: BalanceInput,
  candidate: CountableLeave,
  today: IsoDate,
): BalancePreview | null {
  const firstDate = ledger.portions[0]?.date;
  if (!firstDate) return null;
  const left = calculateLowestBalance(ledger, firstDate, today);
  if (!left.lessThan(0)) return null;
  // Without a leave type the candidate costs nothing, and still overrides its own stored request.
  const baseline = buildLedger(addRequest(input, { ...candidate, leaveTypeId: "" }), firstDate);
  if (!baseline?.carriedDays.greaterThan(ledger.carriedDays)) return null;
  return { leaveYear: ledger.leaveYear, requested: new Decimal(0), left };
}

/**
 * Returns what would be left in each leave year that `range` touches if it were approved now, and
 * in each later year that it overdraws. `range` may be a stored request: each half day counts once.
 */
export function previewBalances(
  input: BalanceInput,
  range: LeaveRange,
  today: IsoDate,
): BalancePreview[] {
  const candidate: CountableLeave = {
    ...range,
    id: CANDIDATE_ID,
    leaveTypeId: input.leaveType.id,
    decision: "approved",
    decidedAt: Number.MAX_SAFE_INTEGER,
    cancelled: false,
  };
  const { leaveYearStart } = input.company;
  const firstYear = getLeaveYearNumber(leaveYearStart, range.startDate);
  const lastLeaveDate = input.leaveRequests
    .map(({ endDate }) => endDate)
    .reduce(getLaterDate, range.endDate);
  const lastYear = getLeaveYearNumber(leaveYearStart, lastLeaveDate);

  const previews: BalancePreview[] = [];
  for (let year = firstYear; year <= lastYear; year += 1) {
    const { startDate } = getLeaveYear(leaveYearStart, year);
    const ledger = buildLedger(addRequest(input, candidate), startDate);
    if (!ledger) continue;
    const preview =
      previewLedger(ledger, today) ?? previewLaterOverdraft(ledger, input, candidate, today);
    if (preview) previews.push(preview);
  }
  return previews;
}
