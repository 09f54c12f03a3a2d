import { expect, test } from "vitest";
import { buildTemplate, readHolidays, readHours, readPeople, readProjects, writeCsv } from ".";

const CONTEXT = {
  today: "2027-01-08",
  year: 2027,
  leaveTypes: [{ id: "annual", name: "Annual leave" }],
};

test.each([
  ["people", readPeople],
  ["projects", readProjects],
  ["holidays", readHolidays],
  ["hours", readHours],
])("the %s reader understands every column and row of its template", async (kind, readFile) => {
  const template = buildTemplate(kind, CONTEXT);
  const { rows, problems, layout } = await readFile(
    new File([writeCsv(template)], "template.csv"),
    CONTEXT,
  );

  expect(problems).toEqual([]);
  expect(rows).toHaveLength(template.rows.length);
  expect(Object.values(layout.columns).filter((index) => index !== null)).toHaveLength(
    template.columns.length,
  );
});
