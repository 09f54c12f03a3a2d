import { getYear, type IsoDate } from "@hourtide/domain";
import { createPeopleFormat, type BalanceLeaveType } from "./people/peopleFormat";
import type { Table } from "./writing/table";

export type ImportKind = "people" | "projects" | "holidays" | "hours";

export interface TemplateContext {
  today: IsoDate;
  leaveTypes: readonly BalanceLeaveType[];
}

/** Cells by heading. */
type ExampleRow = Record<string, string>;

const EMPLOYEE = { Name: "Zoë Martin", Email: "zoe.martin@example.com" };
const SUPERVISOR = { Name: "Sam Okafor", Email: "sam.okafor@example.com" };
const PROJECT = { Account: "Northwind", Project: "Website" };

function createTable(name: string, headings: readonly string[], examples: ExampleRow[]): Table {
  return {
    name,
    columns: headings.map((heading) => ({ heading, width: 24 })),
    rows: examples.map((example) => headings.map((heading) => example[heading] ?? null)),
  };
}

function buildPeopleTemplate({ today, leaveTypes }: TemplateContext): Table {
  const headings = createPeopleFormat(leaveTypes)
    .fields.filter(({ key }) => key !== "firstName" && key !== "lastName")
    .map(({ label }) => label);
  return createTable("People", headings, [
    { ...SUPERVISOR, "Employee number": "1001", Role: "Supervisor", "Hours per day": "8" },
    {
      ...EMPLOYEE,
      "Employee number": "1002",
      Role: "Employee",
      Supervisor: SUPERVISOR.Email,
      "Start date": today,
      Monday: "8",
      Tuesday: "8",
      Wednesday: "4",
    },
  ]);
}

/** Returns a table with the headings that the reader of `kind` knows, and example rows. */
export function buildTemplate(kind: ImportKind, context: TemplateContext): Table {
  const { today } = context;
  switch (kind) {
    case "people":
      return buildPeopleTemplate(context);
    case "projects":
      return createTable(
        "Projects",
        ["Account", "Project", "Status"],
        [
          { ...PROJECT, Status: "Active" },
          { ...PROJECT, Project: "Brochure", Status: "Archived" },
        ],
      );
    case "holidays":
      return createTable(
        "Holidays",
        ["Date", "Name"],
        [{ Date: `${getYear(today)}-01-01`, Name: "New Year's Day" }],
      );
    case "hours":
      return createTable(
        "Hours",
        ["Name", "Email", "Date", "Start time", "End time", "Hours", "Account", "Project", "Note"],
        [
          { ...EMPLOYEE, ...PROJECT, Date: today, "Start time": "09:00", "End time": "12:30" },
          { ...SUPERVISOR, ...PROJECT, Date: today, Hours: "7.5", Note: "Workshop" },
        ],
      );
  }
}
