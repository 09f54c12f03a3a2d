import { MAX_INVITATION_COUNT, REFUSAL_MESSAGES } from "@hourtide/domain";
import {
  expect,
  readMails,
  REFUSAL_ERRORS,
  test,
  waitForPasswordLink,
} from "../../support/browser";
import {
  chooseOption,
  expectFieldError,
  fillFields,
  getBodyRows,
  getButton,
  getField,
  getRow,
  getSection,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";

function createEmail() {
  return `${crypto.randomUUID()}@example.test`;
}

test("an added person is stored, listed and invited", async ({ page, company }) => {
  const email = createEmail();
  await openPage(page, company.administrator, "/people");

  const dialog = await openDialog(page, "Add person");
  await fillFields(dialog, {
    Name: "Zoë Brandt",
    Email: email,
    "Employee number": "E77",
    "Hours a day": "7:30",
    "First day": "2026-03-02",
  });
  await chooseOption(dialog, "Supervisor", "Simon Stone");
  await submitDialog(dialog, "Add person");

  await expect(getRow(page, "Zoë Brandt").getByRole("cell")).toContainText([
    email,
    "E77",
    "Employee",
    "Simon Stone",
    "Active",
  ]);
  expect(await company.readRecords("memberships", { email })).toMatchObject([
    {
      supervisorId: company.supervisor.id,
      dailyHundredths: 750,
      employmentStart: "2026-03-02",
      employmentEnd: null,
    },
  ]);
  expect((await waitForPasswordLink(email)).url).toContain("/#/set-password/");
});

test("a person added without an invitation gets no mail", async ({ page, company }) => {
  const email = createEmail();
  await openPage(page, company.administrator, "/people");

  const dialog = await openDialog(page, "Add person");
  await fillFields(dialog, { Name: "Noor Haddad", Email: email });
  await getField(dialog, "Send an invitation now").uncheck();
  await submitDialog(dialog, "Add person");

  await expect(getRow(page, "Noor Haddad")).toContainText("Not invited");
  expect(await readMails(email)).toEqual([]);
});

test("invalid details get a message at each field", async ({ page, company }) => {
  await openPage(page, company.administrator, "/people");

  const dialog = await openDialog(page, "Add person");
  await fillFields(dialog, { Email: "noor.example.test", "Hours a day": "25" });
  await getButton(dialog, "Add person").click();

  await expectFieldError(dialog, "Name", "Enter a name.");
  await expectFieldError(dialog, "Email", "Enter an email address such as name@company.com.");
  await expectFieldError(dialog, "Hours a day", "Enter 0 to 24 hours.");
});

test("a last day before the first day is refused at its field", async ({ page, company }) => {
  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  const dialog = await openDialog(page, "Edit");
  await fillFields(dialog, { "First day": "2026-03-02", "Last day": "2026-03-01" });
  await getButton(dialog, "Save").click();

  await expectFieldError(dialog, "Last day", REFUSAL_MESSAGES["end-before-start"]);
});

test("a refused address shows at its field and keeps the input", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await openPage(page, company.administrator, "/people");

  const dialog = await openDialog(page, "Add person");
  await fillFields(dialog, { Name: "Noor Haddad", Email: company.employee.email });
  await getButton(dialog, "Add person").click();

  await expectFieldError(dialog, "Email", REFUSAL_MESSAGES["already-member"]);
  await expect(getField(dialog, "Email")).toBeFocused();
  await expect(getField(dialog, "Name")).toHaveValue("Noor Haddad");
});

test("edited details show in the list", async ({ page, company }) => {
  await openPage(page, company.administrator, "/people");
  await page.getByRole("link", { name: "Emma Ellis" }).click();

  const dialog = await openDialog(page, "Edit");
  await fillFields(dialog, { Name: "Emma Okafor" });
  await getField(dialog, "Role").selectOption("Supervisor");
  await submitDialog(dialog, "Save");
  await page.goBack();

  await expect(getRow(page, "Emma Okafor")).toContainText("Supervisor");
});

test("the list keeps its search and filter after a visit to a person", async ({
  page,
  company,
}) => {
  await company.addPerson({ displayName: "Emma Stone", role: "supervisor" });
  await openPage(page, company.administrator, "/people");
  await getField(page, "Search people").fill("emma");
  await getField(page, "Role").selectOption("Supervisors");

  await page.getByRole("link", { name: "Emma Stone" }).click();
  await page.getByRole("main").getByRole("link", { name: "People" }).click();

  await expect(getBodyRows(page)).toHaveText([/Emma Stone/]);
});

test("the last administrator keeps the flag", async ({ page, company, allowErrors }) => {
  allowErrors(REFUSAL_ERRORS);
  await openPage(page, company.administrator, `/people/${company.administrator.id}`);

  const dialog = await openDialog(page, "Edit");
  await getField(dialog, "Administrator").uncheck();
  await getButton(dialog, "Save").click();

  await expectFieldError(dialog, "Administrator", REFUSAL_MESSAGES["last-administrator"]);
});

test("a sole administrator is warned until someone can approve for them", async ({
  page,
  company,
}) => {
  await openPage(page, company.administrator, `/people/${company.administrator.id}`);
  const warning = page.getByText("Nobody can approve timesheets or leave for Alice Archer");
  await expect(warning).toBeVisible();

  const dialog = await openDialog(page, "Edit");
  await chooseOption(dialog, "Supervisor", "Simon Stone");
  await submitDialog(dialog, "Save");

  await expect(warning).toBeHidden();
});

test("an invitation can be resent", async ({ page, company }) => {
  const person = await company.addPerson({ invitedAt: Date.now() });
  await openPage(page, company.administrator, `/people/${person.id}`);

  await getButton(page, "Resend invitation").click();

  await expect.poll(() => readMails(person.email)).toHaveLength(1);
});

test("everyone not yet invited is invited once, across batches", async ({ page, company }) => {
  const people = await company.addPeople(Array(MAX_INVITATION_COUNT + 1).fill({ invitedAt: null }));
  const invitedPerson = await company.addPerson({ invitedAt: Date.now() });
  await openPage(page, company.administrator, "/people");

  await submitDialog(await openDialog(page, "Send invitations"), "Send invitations");

  await expect(page.getByText("not been invited yet")).toBeHidden();
  for (const { email } of people) expect(await readMails(email)).toHaveLength(1);
  expect(await readMails(invitedPerson.email)).toEqual([]);
});

test("a deactivated person moves to the deactivated filter", async ({ page, company }) => {
  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  await submitDialog(await openDialog(page, "Deactivate"), "Deactivate");
  await page.getByRole("main").getByRole("link", { name: "People" }).click();

  await expect(getBodyRows(page)).toHaveText([/Alice Archer/, /Carlos Cruz/, /Simon Stone/]);
  await getField(page, "Status").selectOption("Deactivated");
  await expect(getBodyRows(page)).toHaveText([/Emma Ellis/]);
});

test("a reactivated person is active and has no last day", async ({ page, company }) => {
  const person = await company.addPerson({ active: false, employmentEnd: "2020-01-31" });
  await openPage(page, company.administrator, `/people/${person.id}`);

  await submitDialog(await openDialog(page, "Reactivate"), "Reactivate");

  await expect(getButton(page, "Deactivate")).toBeVisible();
  expect(await company.readRecord("memberships", person.id)).toMatchObject({
    active: true,
    employmentEnd: null,
  });
});

test("a whole team moves to another supervisor", async ({ page, company }) => {
  const newSupervisor = await company.addPerson({
    displayName: "Tara Quinn",
    role: "supervisor",
    supervisorId: null,
  });
  await openPage(page, company.administrator, `/people/${company.supervisor.id}`);

  const dialog = await openDialog(page, "Move team");
  await chooseOption(dialog, "New supervisor", "Tara Quinn");
  await submitDialog(dialog, "Move team");
  await page.goto(`/#/people/${newSupervisor.id}`);

  await expect(getSection(page, "Team").getByRole("link")).toHaveText([
    /Carlos Cruz/,
    /Emma Ellis/,
  ]);
});

test("a link to an unknown person says that it was not found", async ({ page, company }) => {
  await openPage(page, company.administrator, "/people/unknown");

  await expect(page.getByRole("heading", { name: "Page not found" })).toBeVisible();
});
