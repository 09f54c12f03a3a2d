import {
  formatBoolean,
  formatDate,
  formatMonthDay,
  NO_VALUE,
  type Account,
  type CompanyHoliday,
  type DisplayFields,
  type LeaveType,
  type Unstamped,
} from "@hourtide/domain";

export function describeNamedRecord({ name, active }: Unstamped<Account>): DisplayFields {
  return { Name: name, Status: active ? "Active" : "Archived" };
}

export function describeHoliday(holiday: Unstamped<CompanyHoliday>): DisplayFields {
  return { ...describeNamedRecord(holiday), Date: formatDate(holiday.date) };
}

export function describeLeaveType(leaveType: Unstamped<LeaveType>): DisplayFields {
  const { allowance } = leaveType;
  const fields = {
    ...describeNamedRecord(leaveType),
    Paid: formatBoolean(leaveType.paid),
    "Payroll code": leaveType.payrollCode || NO_VALUE,
    "Days a year": allowance ? String(allowance.daysPerYear) : "No allowance",
  };
  if (!allowance) return fields;
  return {
    ...fields,
    "First leave year": String(allowance.firstYear),
    Granted: allowance.accrual === "monthly" ? "Monthly" : "Up front",
    "Carry-over cap": String(allowance.carryOverCapDays),
    "Carried days lapse after": allowance.carryOverExpiry
      ? formatMonthDay(allowance.carryOverExpiry)
      : "Never",
  };
}
