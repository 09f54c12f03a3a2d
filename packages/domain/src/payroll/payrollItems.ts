import Decimal from "decimal.js";
import { sumHundredths, toHours } from "../hours/hours";
import type { LeaveType } from "../model/leave";
import type { PayrollFigures } from "../model/timesheet";
import { compareText } from "../utilities/text";

export type PayrollLeaveType = Pick<LeaveType, "id" | "name" | "paid" | "payrollCode">;

/** One named figure of `PayrollFigures`, in hours or days. */
export interface PayrollItem {
  label: string;
  getValue: (figures: PayrollFigures) => Decimal;
}

export const WORKED_HOURS_ITEM: PayrollItem = {
  label: "Worked hours",
  getValue: (figures) => toHours(figures.workedHundredths),
};

function listLeaveItems({ id, name, paid, payrollCode }: PayrollLeaveType): PayrollItem[] {
  const payTerms = [payrollCode, paid ? "paid" : "unpaid"].filter(Boolean).join(", ");
  const findTotal = ({ leave }: PayrollFigures): { hundredths: number; days: number } =>
    leave.find(({ leaveTypeId }) => leaveTypeId === id) ?? { hundredths: 0, days: 0 };
  return [
    {
      label: `${name} hours (${payTerms})`,
      getValue: (figures) => toHours(findTotal(figures).hundredths),
    },
    {
      label: `${name} days (${payTerms})`,
      getValue: (figures) => new Decimal(findTotal(figures).days),
    },
  ];
}

export function listPayrollItems(leaveTypes: readonly PayrollLeaveType[]): PayrollItem[] {
  return [
    WORKED_HOURS_ITEM,
    { label: "Expected hours", getValue: (figures) => toHours(figures.expectedHundredths) },
    { label: "Holiday hours", getValue: (figures) => toHours(figures.holidayHundredths) },
    ...[...leaveTypes]
      .sort((first, second) => compareText(first.name, second.name))
      .flatMap(listLeaveItems),
  ];
}

export function splitLeaveByPay(
  { leave }: PayrollFigures,
  leaveTypes: readonly PayrollLeaveType[],
): { paidHundredths: number; unpaidHundredths: number } {
  const paidHundredths = sumHundredths(
    leave.filter(({ leaveTypeId }) =>
      leaveTypes.some(({ id, paid }) => paid && id === leaveTypeId),
    ),
  );
  return { paidHundredths, unpaidHundredths: sumHundredths(leave) - paidHundredths };
}
