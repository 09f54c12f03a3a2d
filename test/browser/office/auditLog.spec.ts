import { admin, callOperation, expect, test } from "../../support/browser";
import { getBodyRows, getButton, getField, getRow, openDialog, openPage } from "./pageActions";

/** Adds events whose times follow their order in `fieldsList`. */
async function addAuditEvents(company, fieldsList) {
  const batch = admin.firestore.batch();
  fieldsList.forEach((fields, index) =>
    batch.create(company.reference.collection("auditEvents").doc(), {
      at: Date.UTC(2020, 0, 1) + index,
      actorId: company.administrator.id,
      actorName: company.administrator.displayName,
      category: "people",
      reason: null,
      changes: [],
      ...fields,
    }),
  );
  await batch.commit();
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
