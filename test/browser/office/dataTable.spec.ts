import { writeRecords } from "../../../dev/records/writeRecords";
import { admin, expect, test } from "../../support/browser";
import { buildProject } from "../../support/buildRecords";
import {
  getBodyRows,
  getButton,
  getField,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";

const SITE_COUNT = 60;

test.beforeEach(async ({ page, company }) => {
  const names = [
    "Zürich café",
    ...Array.from({ length: SITE_COUNT }, (_, index) => `Site ${index + 1}`),
  ];
  const projects = names.map((name) => buildProject({ name, accountId: company.account.id }));
  await writeRecords(admin.firestore, company.id, "projects", projects);
  await openPage(page, company.administrator, "/projects");
});

test("the keyboard pages through rows in natural order", async ({ page }) => {
  await getButton(page, "Next page").press("Enter");

  await expect(page.getByText("26–50 of 63")).toBeVisible();
  await expect(getBodyRows(page).first()).toContainText("Site 26");
});

test("the keyboard reverses the sort", async ({ page }) => {
  await getButton(page, "Name").press("Enter");

  await expect(getBodyRows(page).first()).toContainText("Zürich café");
  await expect(page.getByRole("columnheader", { name: "Name" })).toHaveAttribute(
    "aria-sort",
    "descending",
  );
});

test("search ignores case, accents and word order", async ({ page }) => {
  await getField(page, "Search projects").fill("acme CAFE zurich");

  await expect(getBodyRows(page)).toHaveText([/Zürich café/]);
});

test("a search returns to the first page", async ({ page }) => {
  await getButton(page, "Last page").click();

  await getField(page, "Search projects").fill("acme");

  await expect(page.getByText("1–25 of 62")).toBeVisible();
});

test("a save keeps the current page", async ({ page }) => {
  await getButton(page, "Next page").click();

  await submitDialog(await openDialog(page, "Archive Site 30"), "Archive");

  await expect(page.getByText("26–50 of 62")).toBeVisible();
});

test("a narrow window shows the rows as cards", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole("list", { name: "Projects" }).getByRole("listitem")).toHaveCount(25);
  await expect(page.getByRole("table")).toBeHidden();
});
