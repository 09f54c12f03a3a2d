import { randomUUID } from "node:crypto";
import { getYear } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import { createTestCompany, expect, type InspectView } from "../../support/browser";
import { chooseFile, openImport, openPreview } from "./importActions";
import { chooseOption, getButton, getSection } from "./pageActions";
import { inspectPage } from "./tourActions";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff";

async function tourHoursImport(page: Page, inspectView: InspectView) {
  const company = await createTestCompany();
  await openImport(page, company, "hours");
  await inspectPage(page, "Import", "import-choose", inspectView);

  await chooseFile(page, "Clockify_Time_Report_Detailed_Northwind_March.csv", [
    "Project,Client,Description,User,Email,Billable,Start Date,Start Time,End Time,Duration (h)",
    `Website,Acme,Logo,Emma Ellis,${company.employee.email},Yes,03/04/2024,09:00,12:30,3:30`,
    `Audit,Initech,Report,${LONG_NAME},${randomUUID()}@example.com,No,03/05/2024,22:00,02:00,4:00`,
    "Website,Acme,Call,Carlos Cruz,,Yes,03/05/2024,09:00,17:00,7:30",
    "Website,Acme,Call,Carlos Cruz,,Yes,03/06/2024,09:00,09:00,0:00",
  ]);
  await expect(page.getByRole("radio", { name: "Month first" })).toBeVisible();
  await inspectView("import-date-order");

  await page.getByRole("radio", { name: "Month first" }).check();
  await expect(getSection(page, "Whose hours are they?")).toBeVisible();
  await inspectView("import-match-people");

  await openPreview(page);
  await inspectView("import-hours-preview");

  const heldRequests = [];
  await page.route("**/imports", (route) => heldRequests.push(route), { times: 1 });
  await getButton(page, "Confirm import").click();
  await expect.poll(() => heldRequests.length).toBe(1);
  await inspectView("import-progress");

  await heldRequests[0].continue();
  await expect(page.getByText("Import finished")).toBeVisible();
  await inspectView("import-summary");
}

async function tourPeopleImport(page: Page, inspectView: InspectView) {
  const company = await createTestCompany();
  await openImport(page, company, "people");
  await chooseFile(page, "staff.csv", Buffer.from("Name,Email\nZoë,zoe@example.com", "latin1"));
  await expect(page.getByRole("alert")).toContainText("UTF-8");
  await inspectView("import-unreadable-file");

  await getButton(page, "Back").click();
  await chooseFile(page, "staff.csv", [
    "Name,Email,Manager,Monday,Tuesday,Annual leave balance",
    `${LONG_NAME},maximiliana@example.com,Omar Osei,8,4,12.5`,
    "Omar Osei,omar@example.com,,,,",
    `Emma Novak,${company.employee.email},Omar Osei,,,`,
  ]);
  await openPreview(page);
  await inspectView("import-people-preview");
}

async function tourHolidayImport(page: Page, inspectView: InspectView) {
  const company = await createTestCompany();
  const year = getYear(company.today);
  await openImport(page, company, "holidays");
  await inspectPage(page, "Import", "import-choose-holidays", inspectView);

  await getButton(page, "Choose a country").click();
  await chooseOption(page, "Country", "Germany");
  await expect(page.getByText("Good Friday", { exact: true })).toBeVisible();
  await inspectView("import-public-holidays");

  await getButton(page, "Back").click();
  await chooseFile(page, "holidays.csv", [
    "Date,Name,State",
    `8 March ${year},Labour Day,Victoria`,
    `9 March ${year},Eight Hours Day,Tasmania`,
  ]);
  await chooseOption(getSection(page, "Which days?"), "Region", "Victoria");
  await expect(page.getByText(`1 holiday in ${year} found`)).toBeVisible();
  await inspectView("import-holiday-file");
}

export const IMPORT_TOURS = {
  "hours import": tourHoursImport,
  "people import": tourPeopleImport,
  "holiday import": tourHolidayImport,
};
