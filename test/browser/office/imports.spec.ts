import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { addDays, getYear } from "@hourtide/domain";
import { buildDetailedHoursTable, writeCsv, writeXlsx } from "@hourtide/files";
import { createTestCompany, expect, NETWORK_ERRORS, readMails, test } from "../../support/browser";
import { chooseFile, confirmImport, expectCounts, openImport, openPreview } from "./importActions";
import { chooseOption, getBodyRows, getButton, getField } from "./pageActions";

/** More rows than one request takes. */
function buildLongHoursFile(company) {
  const lines = Array.from({ length: 600 }, (_, index) => {
    const date = addDays("2024-01-01", index % 60);
    return `${company.employee.email},${date},0.5,Acme,Website`;
  });
  return ["Email,Date,Hours,Client,Project", ...lines];
}

/** Lets the first importHours request through, and passes each later one to `handleRoute`. */
function interceptSecondBatch(page, handleRoute) {
  let batchCount = 0;
  return page.route("**/imports", (route) => {
    if (route.request().postDataJSON()?.data.operation === "importHours") batchCount += 1;
    return batchCount > 1 ? handleRoute(route) : route.continue();
  });
}

test("importing hours twice adds them once, identical rows included", async ({ page, company }) => {
  const line = `Emma Ellis;14.04.2023;2,5;Initech;Audit`;
  const lines = ["Name;Date;Hours;Client;Project", line, line];
  await openImport(page, company, "hours");
  await chooseFile(page, "hours.csv", lines);
  await openPreview(page);
  await confirmImport(page);

  await getButton(page, "Import more").click();
  await chooseFile(page, "hours.csv", lines);
  await openPreview(page);

  await expectCounts(page, { "Already there": 2 });
  await expect(getButton(page, "Confirm import")).toBeDisabled();
  expect(await company.readRecords("timeEntries")).toMatchObject([
    { hundredths: 250 },
    { hundredths: 250 },
  ]);
});

test("the preview lists each problem's row, column and cause, and writes nothing", async ({
  page,
  company,
}) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  await openImport(page, company, "hours");
  await chooseFile(page, "hours.csv", [
    "Name,Day,Duration,Project",
    "Emma Ellis,2023-04-14,8,Audit",
    `Emma Ellis,${company.previousPeriod.startDate},8,Audit`,
    "Emma Ellis,2023-04-14,17,Audit",
    "Emma Ellis,2023-04-15,0:00:02,Audit",
    "Nobody Known,2023-04-14,8,Audit",
  ]);
  await openPreview(page);

  await expectCounts(page, { "To skip": 4, "To add": 1 });
  await expect(getBodyRows(page)).toHaveText([
    /Row 3.*Day.*Timesheet not open/,
    /Row 4.*Duration.*past 24 hours/,
    /Row 5.*Duration.*Too short/,
    /Row 6.*Nobody in the company is matched/,
  ]);
  expect(await company.readRecords("timeEntries")).toEqual([]);
  expect(await company.readRecords("projects", { name: "Audit" })).toEqual([]);
});

test("columns, the order of day and month, and people are chosen by hand", async ({
  page,
  company,
}) => {
  await openImport(page, company, "hours");
  await chooseFile(page, "hours.csv", ["Name,When,Hours", "E. Ellis,03/04/2024,8"]);

  await getField(page, "Date").selectOption("When");
  await page.getByRole("radio", { name: "3 April 2024" }).check();
  await chooseOption(page, "Match for E. Ellis", "Emma Ellis");
  await openPreview(page);
  await confirmImport(page);

  expect(await company.readRecords("timeEntries")).toMatchObject([
    { userId: company.employee.id, date: "2024-04-03" },
  ]);
});

test("an import resumes after its tab was closed, and locks all of its history", async ({
  page,
  company,
  openOffice,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await openImport(page, company, "hours");
  await interceptSecondBatch(page, (route) => route.abort());
  await chooseFile(page, "hours.csv", buildLongHoursFile(company));
  await openPreview(page);
  await getButton(page, "Confirm import").click();
  await expect(getButton(page, "Resume import")).toBeVisible();
  await page.close();

  const newPage = await openOffice();
  await openImport(newPage, company, "hours");
  await chooseFile(newPage, "hours.csv", buildLongHoursFile(company));
  await openPreview(newPage);
  await expectCounts(newPage, { "To add": 100, "Already there": 500 });
  await newPage.getByLabel("Lock these hours as already approved").check();
  await confirmImport(newPage);

  expect(await company.readRecords("timeEntries")).toHaveLength(600);
  expect(await company.readRecords("timesheets", { status: "locked" })).toHaveLength(9);
});

test.describe("locking imported hours", () => {
  const FIRST_WEEK_ROW = "Emma Ellis,2024-01-02,09:00,17:00";
  const SECOND_WEEK_ROW = "Emma Ellis,2024-01-09,09:00,17:00";

  async function importAndLock(page, company, rows) {
    await openImport(page, company, "hours");
    await chooseFile(page, "hours.csv", ["Name,Date,Start time,End time", ...rows]);
    await openPreview(page);
    await page.getByLabel("Lock these hours as already approved").check();
    await confirmImport(page);
    return company.readRecords("timesheets", { status: "locked" });
  }

  test("leaves the period of an unreadable row open", async ({ page, company }) => {
    const rows = [FIRST_WEEK_ROW, "Emma Ellis,2024-01-04,9.00,17:00", SECOND_WEEK_ROW];
    expect(await importAndLock(page, company, rows)).toMatchObject([{ startDate: "2024-01-08" }]);
  });

  test("leaves all periods of a person with an unreadable date open", async ({ page, company }) => {
    const rows = [
      FIRST_WEEK_ROW,
      "Emma Ellis,2024-01-32,09:00,17:00",
      "Carlos Cruz,2024-01-02,09:00,17:00",
    ];
    expect(await importAndLock(page, company, rows)).toMatchObject([
      { userId: company.colleague.id },
    ]);
  });
});

test("an import resumes after a reply was lost", async ({ page, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await openImport(page, company, "hours");
  await interceptSecondBatch(page, async (route) => {
    await route.fetch({ timeout: 0 });
    await route.abort();
  });
  await chooseFile(page, "hours.csv", buildLongHoursFile(company));
  await openPreview(page);
  await getButton(page, "Confirm import").click();
  await expect(getButton(page, "Resume import")).toBeVisible();

  await page.unrouteAll();
  await confirmImport(page, "Resume import");

  expect(await company.readRecords("timeEntries")).toHaveLength(600);
});

async function readDetailedTable(company) {
  const [entries, members, accounts, projects] = await Promise.all(
    ["timeEntries", "memberships", "accounts", "projects"].map((name) => company.readRecords(name)),
  );
  return buildDetailedHoursTable({ entries, members, accounts, projects, timesheets: [] });
}

/** Leaves out the employee number, which an import of hours does not set, and who entered them. */
function listWork({ rows }) {
  return rows.map(([name, email, , ...cells]) => [name, email, ...cells.slice(0, -3)].join("|"));
}

for (const [extension, writeTable] of Object.entries({ csv: writeCsv, xlsx: writeXlsx })) {
  test(`a detailed .${extension} export gives an empty company the same hours`, async ({
    page,
    company,
  }) => {
    const source = await createTestCompany({ firstDate: "2024-10-01" });
    const [zoe, li] = await source.addPeople([
      { displayName: "Zoë Müller" },
      { displayName: "李伟" },
    ]);
    const { id: projectId } = await source.addProject({ name: "Café; “menu”" });
    await source.addEntries(zoe, [
      {
        projectId,
        date: "2024-10-26",
        startTime: "22:00",
        endTime: "00:00",
        timeZone: "Europe/Berlin",
      },
      {
        projectId,
        date: "2024-10-27",
        startTime: "00:00",
        endTime: "06:00",
        timeZone: "Europe/Berlin",
      },
      { projectId, hundredths: 1, note: "=1+1" },
    ]);
    await source.addEntries(li, [{ note: "Two\nlines" }, { note: "Two\nlines" }]);
    const table = await readDetailedTable(source);
    const content = await new Blob([await writeTable(table)]).arrayBuffer();

    await openImport(page, company, "hours");
    await chooseFile(page, `hours.${extension}`, Buffer.from(content));
    await getButton(page, "Add 2 new people").click();
    await openPreview(page);
    await confirmImport(page);

    await expectCounts(page, { Added: 5 });
    expect(listWork(await readDetailedTable(company))).toEqual(listWork(table));
  });
}

test("supervisors at the end of a long file get their teams", async ({ page, company }) => {
  const lines = Array.from({ length: 120 }, (_, index) => {
    const supervisorIndex = index === 119 ? 118 : 119;
    return `Person ${index},${randomUUID()}@example.com,Person ${supervisorIndex}`;
  });
  await openImport(page, company, "people");
  await chooseFile(page, "people.csv", ["Name,Email,Supervisor", ...lines]);
  await openPreview(page);
  await confirmImport(page);

  await expectCounts(page, { Added: 120 });
  const [supervisor] = await company.readRecords("memberships", { displayName: "Person 119" });
  expect(await company.readRecords("memberships", { supervisorId: supervisor.id })).toHaveLength(
    119,
  );
});

test("invitations go out only when the administrator says so", async ({ page, company }) => {
  const email = `${randomUUID()}@example.com`;
  const lines = ["Name,Email", `Nina Novak,${email}`];
  await openImport(page, company, "people");
  await chooseFile(page, "people.csv", lines);
  await openPreview(page);
  await confirmImport(page);
  expect(await readMails(email)).toHaveLength(0);

  await getButton(page, "Import more").click();
  await chooseFile(page, "people.csv", lines);
  await openPreview(page);
  await page.getByLabel("Email an invitation to 1 person").check();
  await confirmImport(page);

  expect(await readMails(email)).toHaveLength(1);
});

test("the downloaded projects template imports", async ({ page, company }) => {
  await openImport(page, company, "people");
  await page.getByRole("radio", { name: /^Projects/ }).check();
  await getButton(page, "Template").click();
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("menuitem", { name: "Excel" }).click();
  const download = await downloadEvent;

  await chooseFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await openPreview(page);
  await confirmImport(page);

  expect(await company.readRecords("projects", { name: "Brochure" })).toMatchObject([
    { active: false },
  ]);
});

test("a calendar imports the chosen year without its unticked days", async ({ page, company }) => {
  const year = getYear(company.today) + 1;
  const events = Object.entries({ "May Day": "20200501", Halloween: "20201031" }).map(
    ([name, date]) =>
      `BEGIN:VEVENT\nSUMMARY:${name}\nDTSTART:${date}\nRRULE:FREQ=YEARLY\nEND:VEVENT`,
  );
  await openImport(page, company, "holidays");
  await chooseFile(page, "holidays.ics", ["BEGIN:VCALENDAR", ...events, "END:VCALENDAR"]);

  await getField(page, "Year").selectOption(String(year));
  await page.getByRole("checkbox", { name: new RegExp(`Halloween.*${year}`) }).uncheck();
  await openPreview(page);
  await confirmImport(page);

  expect(await company.readRecords("companyHolidays")).toMatchObject([
    { date: `${year}-05-01`, name: "May Day" },
  ]);
});

test("a region's days off import without its observances", async ({ page, company }) => {
  await openImport(page, company, "holidays");
  await getButton(page, "Choose a country").click();
  await chooseOption(page, "Country", "Germany");
  await chooseOption(page, "Region", "Saarland");
  await openPreview(page);
  await confirmImport(page);

  const names = (await company.readRecords("companyHolidays")).map(({ name }) => name);
  expect(names).toContain("Corpus Christi");
  expect(names).not.toContain("Christmas Eve");
});
