import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";
import { getButton } from "./pageActions";

export async function downloadExport(page: Page, menuItemName: string) {
  await getButton(page, "Export").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("menuitem", { name: menuItemName }).click(),
  ]);
  return readFile(await download.path());
}

/** Returns the rows of the downloaded file, the total row included, as cells by heading. */
export async function exportCsv(page: Page, kindLabel: string) {
  const content = await downloadExport(page, `${kindLabel} (CSV)`);
  return Papa.parse(content.toString("utf8"), { header: true, skipEmptyLines: true }).data;
}

/** As `exportCsv`, but numbers and dates keep their types. */
export async function exportXlsx(page: Page, kindLabel: string) {
  const [headings, ...rows] = await readSheet(await downloadExport(page, `${kindLabel} (XLSX)`));
  return rows.map((cells) =>
    Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])),
  );
}
