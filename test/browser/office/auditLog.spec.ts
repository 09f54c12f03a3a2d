import { getInstantInZone } from "@hourtide/domain";
import { admin, callOperation, expect, test } from "../../support/browser";
import { getBodyRows, getButton, getField, getRow, openDialog, openPage } from "./pageActions";

/** Adds events whose times follow their order in `fieldsList`. */
async function addAuditEvents(company, fieldsList) {
  const writer = admin.firestore.bulkWriter();
  fieldsList.forEach((fields, index) =>
    writer.create(company.reference.collection("auditEvents").doc(), {
      at: Date.UTC(2020, 0, 1) + index,
      actorId: company.administrator.id,
      actorName: company.administrator.displayName,
      category: "people",
      reason: null,
      changes: [],
      ...fields,
    }),
  );
  await writer.close();
}

test("an event shows who changed which value", async ({ page, company }) => {
  const account = { id: company.account.id, name: "Apex", active: true };
  await callOperation(company.administrator, "saveAccount", { companyId: company.id, account });
  await openPage(page, company.administrator, "/audit-log");
  await expect(getRow(page, "Changed the account Apex")).toContainText("Alice Archer");

  const dialog = await openDialog(page, "Changed the account Apex");

  await expect(dialog.getByRole("deletion")).toHaveText("Acme");
  await expect(dialog.getByRole("definition")).toContainText("Apex");
});

test("events are filtered by area", async ({ page, company }) => {
  await addAuditEvents(company, [
    { summary: "Added Noor" },
    { summary: "Exported payroll", category: "exports" },
  ]);
  await openPage(page, company.administrator, "/audit-log");

  await getField(page, "Area").selectOption("Exports");

  await expect(getBodyRows(page)).toHaveText([/Exported payroll/]);
});

test("older events load below the newest", async ({ page, company }) => {
  await addAuditEvents(
    company,
    Array.from({ length: 60 }, (_, index) => ({ summary: `Event ${index}` })),
  );
  await openPage(page, company.administrator, "/audit-log");
  await expect(getBodyRows(page).first()).toContainText("Event 59");

  await getButton(page, "Load older events").click();

  await expect(getBodyRows(page)).toHaveCount(60);
  await expect(getBodyRows(page).last()).toContainText("Event 0");
});

test("a search finds an event that is several pages older than those listed", async ({
  page,
  company,
}) => {
  const newerEvents = Array.from({ length: 600 }, () => ({ summary: "Added Noor" }));
  await addAuditEvents(company, [{ summary: "Deactivated Zoë" }, ...newerEvents]);
  await openPage(page, company.administrator, "/audit-log");

  await getField(page, "Search events").fill("zoe");

  await expect(getBodyRows(page)).toHaveText([/Deactivated Zoë/]);
});

test("events are listed up to the end of a date in the company's time zone", async ({
  page,
  company,
}) => {
  const midnight = getInstantInZone("2020-03-02", "00:00", company.record.timeZone);
  await addAuditEvents(company, [
    { summary: "Added Noor", at: midnight - 1 },
    { summary: "Added Omar", at: midnight },
  ]);
  await openPage(page, company.administrator, "/audit-log");

  await getField(page, "Up to").fill("2020-03-01");

  await expect(getBodyRows(page)).toHaveText([/Added Noor/]);
});
