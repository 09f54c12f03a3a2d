import {
  codeSchema,
  dayCountSchema,
  emailSchema,
  getMatchKey,
  MAX_DAY_HUNDREDTHS,
  parseDuration,
  personalAllowanceSchema,
  toHundredths,
  type PersonFileRow,
  type PersonImport,
  type Role,
} from "@hourtide/domain";
import Decimal from "decimal.js";
import { z } from "zod";
import { readTable, type ReadResult } from "../reading/readTable";
import type { RowReader } from "../reading/RowReader";
import { readPersonName } from "../reading/sharedFields";
import type { TableOptions } from "../reading/tableLayout";
import { createPeopleFormat, type BalanceLeaveType } from "./peopleFormat";

const DAY_COUNT = /^([+-]?\d*[.,]?\d+) ?(?:d|days?)?$/i;
const HOURS_MESSAGE = "Enter 0 to 24 hours, such as 8, 7.5 or 7:30.";

const scheduledHundredthsSchema = z.int(HOURS_MESSAGE).max(MAX_DAY_HUNDREDTHS, HOURS_MESSAGE);
const isSupervisorSchema = z.stringbool({
  truthy: ["supervisor", "manager", "approver", "team lead"],
  falsy: ["employee", "staff", "member", "user"],
  error: "Write Employee or Supervisor.",
});

export interface PeopleOptions extends TableOptions {
  /** Each gets an allowance and a balance column. */
  leaveTypes?: readonly BalanceLeaveType[];
}

function readRole(reader: RowReader): Role | null {
  const text = getMatchKey(reader.getText("role"));
  if (!text) return null;
  return reader.validateValue("role", isSupervisorSchema, text) ? "supervisor" : "employee";
}

function readHundredths(reader: RowReader, fieldKey: string): number | null {
  const text = reader.getNumberText(fieldKey);
  if (!text || text === "-") return null;
  const hours = parseDuration(text);
  return reader.validateValue(fieldKey, scheduledHundredthsSchema, hours && toHundredths(hours));
}

function readDays(reader: RowReader, fieldKey: string, schema: z.ZodType<number>): number | null {
  const text = reader.getNumberText(fieldKey);
  if (!text || text === "-") return null;
  const digits = DAY_COUNT.exec(text)?.[1]?.replace(",", ".");
  const days = digits && new Decimal(digits).toDecimalPlaces(2, Decimal.ROUND_HALF_UP).toNumber();
  return reader.validateValue(fieldKey, schema, days);
}

/** Beside a weekday that has hours, an empty one is a day off. */
function readSchedule(reader: RowReader): PersonImport["schedule"] {
  const hours = Array.from({ length: 7 }, (_, weekday) =>
    readHundredths(reader, `weekday-${weekday}`),
  );
  if (hours.every((hundredths) => hundredths === null)) return null;
  return {
    fromDate: reader.getDate("scheduleFrom"),
    weekdayHundredths: hours.map((hundredths) => hundredths ?? 0),
  };
}

function readPerson(reader: RowReader, leaveTypes: readonly BalanceLeaveType[]): PersonImport {
  const email = reader.getText("email");
  if (!email) throw reader.createError("email", "missing-value", "The email address is missing.");
  const employeeNumber = reader.getText("employeeNumber");
  return {
    email: reader.validateValue("email", emailSchema, email),
    displayName: readPersonName(reader),
    employeeNumber: reader.validateValue("employeeNumber", codeSchema, employeeNumber) || null,
    role: readRole(reader),
    supervisorEmail: null,
    dailyHundredths: readHundredths(reader, "dailyHours"),
    employmentStart: reader.getDate("employmentStart"),
    employmentEnd: reader.getDate("employmentEnd"),
    schedule: readSchedule(reader),
    allowances: leaveTypes.flatMap(({ id }) => {
      const daysPerYear = readDays(
        reader,
        `allowance-${id}`,
        personalAllowanceSchema.shape.daysPerYear,
      );
      return daysPerYear === null ? [] : { leaveTypeId: id, daysPerYear };
    }),
    openingBalances: leaveTypes.flatMap(({ id }) => {
      const days = readDays(reader, `balance-${id}`, dayCountSchema);
      return days === null ? [] : { leaveTypeId: id, days };
    }),
  };
}

/** Reads people from CSV or XLSX. Of two rows with one address, the first counts. */
export function readPeople(
  file: File,
  options: PeopleOptions = {},
): Promise<ReadResult<PersonFileRow>> {
  const { leaveTypes = [] } = options;
  const rowNumbersByEmail = new Map<string, number>();
  return readTable(file, createPeopleFormat(leaveTypes), options, () => (reader) => {
    const person = readPerson(reader, leaveTypes);
    const supervisor = reader.getName("supervisor");
    const earlierRow = rowNumbersByEmail.get(person.email);
    if (earlierRow) {
      throw reader.createError("email", "duplicate", `Row ${earlierRow} has the same address.`);
    }
    rowNumbersByEmail.set(person.email, reader.rowNumber);
    return [{ row: reader.rowNumber, person, supervisor }];
  });
}
