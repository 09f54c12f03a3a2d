import Decimal from "decimal.js";
import { readSheet } from "read-excel-file/universal";
import { expect, test } from "vitest";
import { writeCsv } from "./writeCsv";
import { writeXlsx } from "./writeXlsx";

function createTable(cell) {
  return { name: "Sheet", columns: [{ heading: "Value" }], rows: [[cell]] };
}

test("CSV starts with the byte-order mark that Excel needs for accented names", () => {
  expect(writeCsv(createTable("Zoë"))).toBe("\uFEFFValue\r\nZoë\r\n");
});

test.each(["=1+1", "+49 30", "-1.50", "@SUM(A1)", "=1+1\nsecond line"])(
  "CSV marks the text %j as text",
  (text) => {
    expect(writeCsv(createTable(text))).toContain(`'${text}`);
  },
);

test("CSV leaves a negative number a number", () => {
  expect(writeCsv(createTable(new Decimal("-1.5")))).toContain("\r\n-1.50\r\n");
});

test("XLSX stores hours as a number", async () => {
  const workbook = await writeXlsx(createTable(new Decimal("1419.42")));
  expect(await readSheet(workbook)).toEqual([["Value"], [1419.42]]);
});

test("XLSX stores text that looks like a formula as text", async () => {
  expect(await readSheet(await writeXlsx(createTable("=1+1")))).toEqual([["Value"], ["=1+1"]]);
});
