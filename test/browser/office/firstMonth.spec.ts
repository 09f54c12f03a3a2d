import { getDateInZone } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { getLoopbackUrl, PROJECT_ID } from "../../../dev/addresses";
import { getAdminEnvironment } from "../../../dev/stack/connectAdminToEmulators";
import {
  expect,
  ports,
  signIn,
  test,
  TEST_TIME_ZONE,
  waitForPasswordLink,
} from "../../support/browser";
import { addHours, getTimesheetStatus, submitBelowExpected } from "../phone/hoursActions";
import { openTab } from "../phone/screenActions";
import { exportCsv } from "./exportFiles";
import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  openDialog,
  submitDialog,
} from "./pageActions";
import { openNavigationLink } from "./payrollActions";

function buildPerson(name: string) {
  return { name, email: `${randomUUID()}@example.test`, password: randomUUID() };
}

/** Runs the operator's command and returns the set-password link that it prints. */
async function createFirstCompany(administrator) {
  const options = {
    project: PROJECT_ID,
    "back-office-url": getLoopbackUrl(ports.office),
    name: "Tidewater Joinery",
    "time-zone": TEST_TIME_ZONE,
    "period-type": "month",
    "admin-name": administrator.name,
    "admin-email": administrator.email,
  };
  const commandArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { stdout } = await promisify(execFile)(
    "npm",
    ["run", "create-company", "--", ...commandArguments],
    {
      env: { ...process.env, ...getAdminEnvironment(ports) },
    },
  );
  return /http\S+\/set-password\/\S+/.exec(stdout)[0];
}

async function setPassword(page: Page, link: string, { password }) {
  await page.goto(link);
  await getField(page, "New password").fill(password);
  await getButton(page, "Set password").click();
  await expect(page.getByRole("heading", { name: "Your password is set" })).toBeVisible();
}

async function addPerson(page: Page, { name, email }, role: string, supervisor?) {
  const dialog = await openDialog(page, "Add person");
  await fillFields(dialog, { Name: name, Email: email });
  await getField(dialog, "Role").selectOption(role);
  if (supervisor) await chooseOption(dialog, "Supervisor", supervisor.name);
  await submitDialog(dialog, "Add person");
}

async function addProject(page: Page, accountName: string, projectName: string) {
  const dialog = page.getByRole("dialog");
  await getButton(page, "Add account").first().click();
  await fillFields(dialog, { Name: accountName });
  await submitDialog(dialog, "Save");
  await getButton(page, "Add project").first().click();
  await fillFields(dialog, { Name: projectName });
  await chooseOption(dialog, "Account", accountName);
  await submitDialog(dialog, "Save");
}

test("first month: from the operator's command to a payroll file with exactly the approved hours", async ({
  page,
  openOffice,
  openPhone,
}) => {
  test.slow();
  const administrator = buildPerson("Ada Okafor");
  const supervisor = buildPerson("Søren Lund");
  const employee = buildPerson("Zoë Müller");
  const today = getDateInZone(Date.now(), TEST_TIME_ZONE);

  await test.step("the administrator sets the company up", async () => {
    await setPassword(page, await createFirstCompany(administrator), administrator);
    await page.goto("/");
    await signIn(page, administrator);
    await page.getByRole("link", { name: "Add your staff" }).click();
    await addPerson(page, supervisor, "Supervisor");
    await addPerson(page, employee, "Employee", supervisor);
    await openNavigationLink(page, "Projects");
    await addProject(page, "Harbour Trust", "Boathouse");
  });

  await test.step("the staff set their passwords from the mail", async () => {
    for (const person of [supervisor, employee]) {
      const { url } = await waitForPasswordLink(person.email);
      await setPassword(await openOffice(), url, person);
    }
  });

  await test.step("the employee logs hours and submits", async () => {
    const phone = await openPhone(employee);
    await addHours(phone, { Account: "Harbour Trust", Hours: "4:15", Note: "Roof frame" });
    await addHours(phone, { Account: "Harbour Trust", Start: "06:00", End: "09:20" });
    await openTab(phone, "Timesheet");
    await submitBelowExpected(phone);
  });

  await test.step("the supervisor approves", async () => {
    const phone = await openPhone(supervisor);
    await openTab(phone, "Team");
    await getButton(phone, /^Zoë Müller/).click();
    await getButton(phone, "Approve").click();
    await expect(getTimesheetStatus(phone)).toHaveText("Approved");
  });

  await test.step("the administrator locks and exports", async () => {
    await openNavigationLink(page, "Period close");
    await submitDialog(await openDialog(page, "Lock approved"), "Lock");

    const lockedEntry = {
      Person: employee.name,
      Date: today,
      Project: "Boathouse",
      "Timesheet status": "Locked",
    };
    expect(await exportCsv(page, "Detailed list")).toMatchObject([
      { ...lockedEntry, Hours: "4.25", Note: "Roof frame" },
      { ...lockedEntry, Hours: "3.33", Start: "06:00:00", End: "09:20:00" },
      { Person: "Total", Hours: "7.58" },
    ]);
    expect(await exportCsv(page, "Payroll summary")).toMatchObject([
      { Person: administrator.name, "Worked hours": "0.00" },
      { Person: supervisor.name, "Worked hours": "0.00" },
      {
        Person: employee.name,
        "Worked hours": "7.58",
        "Worked hours: first locked": "7.58",
        Approved: "Yes",
      },
      { Person: "Total", "Worked hours": "7.58", "Unapproved worked hours": "0.00" },
    ]);
  });
});
