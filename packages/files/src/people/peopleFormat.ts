import { getWeekdayName, type LeaveType } from "@hourtide/domain";
import type { ImportField } from "../reading/columns";
import { EMAIL_FIELD, PERSON_NAME_FIELDS } from "../reading/sharedFields";
import type { TableFormat } from "../reading/tableLayout";

/** A leave type that has an allowance. */
export type BalanceLeaveType = Pick<LeaveType, "id" | "name">;

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

function createWeekdayField(weekday: number): ImportField {
  const label = getWeekdayName(weekday);
  const shortName = label.slice(0, 3);
  return {
    key: `weekday-${weekday}`,
    label,
    aliases: `${shortName}, ${label} hours, ${shortName} hours`,
  };
}

function createLeaveFields({ id, name }: BalanceLeaveType): ImportField[] {
  const alias = name.replaceAll(",", " ");
  return [
    { key: `allowance-${id}`, label: `${name} allowance`, aliases: `${alias} days per year` },
    {
      key: `balance-${id}`,
      label: `${name} balance`,
      aliases: `${alias} opening balance, ${alias} days left, ${alias} left`,
    },
  ];
}

export function createPeopleFormat(leaveTypes: readonly BalanceLeaveType[]): TableFormat {
  const fields: ImportField[] = [
    ...PERSON_NAME_FIELDS,
    { ...EMAIL_FIELD, aliases: `${EMAIL_FIELD.aliases}, address` },
    {
      key: "employeeNumber",
      label: "Employee number",
      aliases:
        "employee no, employee id, staff number, staff id, payroll number, personnel number, personalnummer, matricule",
    },
    { key: "role", label: "Role", aliases: "rolle" },
    {
      key: "supervisor",
      label: "Supervisor",
      aliases:
        "supervisor email, manager email, manager, line manager, reports to, approver, vorgesetzter",
    },
    {
      key: "dailyHours",
      label: "Hours per day",
      aliases: "daily hours, expected hours per day, hours a day",
    },
    {
      key: "employmentStart",
      label: "Start date",
      aliases:
        "employment start, hire date, date of hire, first day, joined, start, eintritt, eintrittsdatum",
      isDate: true,
    },
    {
      key: "employmentEnd",
      label: "End date",
      aliases:
        "employment end, termination date, leaving date, last day, end, austritt, austrittsdatum",
      isDate: true,
    },
    ...MONDAY_TO_SUNDAY.map(createWeekdayField),
    { key: "scheduleFrom", label: "Schedule from", aliases: "schedule start", isDate: true },
    ...leaveTypes.flatMap(createLeaveFields),
  ];
  return { fields, requiredFields: [[["email"]]] };
}
