import { describe, expect, test } from "vitest";
import { createCsvFile, createXlsxFile } from "../../test/createFiles";
import { readHours } from "../hours/readHours";

const HEADER = "Name,Date,Hours,Project";
const ROW = "Zoë,2023-04-14,7.5,Website";
const EXPECTED = {
  rows: [{ displayName: "Zoë", date: "2023-04-14", hundredths: 750, projectName: "Website" }],
  problems: [],
};

async function readDates(cells, options?) {
  const result = await readHours(
    createCsvFile("Date;Hours", ...cells.map((cell) => `${cell};1`)),
    options,
  );
  return { ...result, dates: result.rows.map(({ date }) => date) };
}

describe("a file as people save it", () => {
  test.each([
    ["semicolons and decimal commas", ["Name;Date;Hours;Project", "Zoë;2023-04-14;7,5;Website"]],
    ["tabs", [HEADER.replaceAll(",", "\t"), ROW.replaceAll(",", "\t")]],
    ["a separator line", ["sep=;", "Name;Date;Hours;Project", "Zoë;2023-04-14;7,5;Website"]],
    ["a byte-order mark and mixed line ends", [`\uFEFF${HEADER}\r`, ROW, ""]],
    ["other letter case", [HEADER.toUpperCase(), ROW]],
    ["stray spaces", [" Name , Date , Hours , Project ", 'Zoë , 2023-04-14, "7,5" , "Website" ']],
    ["empty rows", ["", HEADER, "  ", ROW, ",,,"]],
    ["a title above the header", ["Hours, April", "Project,All", "", HEADER, ROW]],
    ["a line of dashes", [HEADER, "---,---,---,---", ROW]],
    ["a number with an exponent", [HEADER, "Zoë,2023-04-14,7.5E+00,Website"]],
    ["a repeated header", [HEADER, ROW, HEADER]],
    ["a total at the foot", [HEADER, ROW, "Total,,7.5,"]],
    ["a total without a label", [HEADER, ROW, ",,7.5,"]],
    ["a delimiter after each row", [HEADER, `${ROW},`]],
    ["accents as separate characters", [HEADER, ROW.normalize("NFD")]],
  ])("gives the same result with %s", async (_description, lines) => {
    expect(await readHours(createCsvFile(...lines))).toMatchObject(EXPECTED);
  });

  test("a workbook is read from the sheet that has the headings", async () => {
    const date = { type: Date, value: new Date("2023-04-14"), format: "dd/mm/yyyy" };
    const duration = { type: Number, value: 7.5 / 24, format: "[h]:mm" };
    const file = await createXlsxFile(
      [["Read me"]],
      [HEADER.split(","), ["Zoë", date, duration, "Website"]],
    );
    expect(await readHours(file)).toMatchObject(EXPECTED);
  });

  test("columns with unknown headings can be matched by hand", async () => {
    const columns = { name: 0, date: 1, duration: 2, project: 3 };
    expect(await readHours(createCsvFile("Kuka,Päivä,Kesto,Työ", ROW), { columns })).toMatchObject(
      EXPECTED,
    );
  });
});

describe("dates", () => {
  test.each([
    "2023/4/14",
    "20230414",
    "14/04/2023",
    "4/14/23",
    "14.04.2023",
    "14 Apr 2023",
    "14-Apr-23",
    "April 14th, 2023",
    "Friday, 14 April 2023",
    "2023-04-14 00:00:00",
    "45030",
  ])("%s is 14 April 2023", async (cell) => {
    expect((await readDates([cell])).dates).toEqual(["2023-04-14"]);
  });

  test("one day-first date decides the whole file", async () => {
    expect((await readDates(["03/04/2023", "14/04/2023"])).dates).toEqual([
      "2023-04-03",
      "2023-04-14",
    ]);
  });

  test.each([[["03/04/2023"]], [["03/04/2023", "14/04/2023", "04/14/2023"]]])(
    "%j asks for the order",
    async (cells) => {
      expect(await readDates(cells)).toMatchObject({
        rows: [],
        problems: [{ code: "ambiguous-date-order", row: 2, column: "Date" }],
      });
    },
  );

  test("the answer decides an ambiguous file", async () => {
    expect((await readDates(["03/04/2023"], { dateOrder: "month-first" })).dates).toEqual([
      "2023-03-04",
    ]);
  });

  test("an impossible date is listed with its row and column", async () => {
    const { problems } = await readHours(
      createCsvFile("Title", "", HEADER, ROW, "Zoë,2023-02-30,1,Website"),
    );
    expect(problems).toMatchObject([{ code: "impossible-date", row: 5, column: "Date" }]);
  });
});

describe("a damaged row is listed and not imported", () => {
  test.each([
    ["a garbled name", "Zo\uFFFD,2023-04-14,1,Website", "garbled"],
    ["an unquoted delimiter", "Zoë,2023-04-14,7,5,Website", "more cells than the header"],
    ["no date", "Zoë,,1,Total", "The date is missing"],
    ["no date and names that end in digits", "Ann1,,1,P2", "The date is missing"],
  ])("with %s", async (_description, line, message) => {
    expect(await readHours(createCsvFile(HEADER, ROW, line))).toMatchObject({
      rows: EXPECTED.rows,
      problems: [{ row: 3, message: expect.stringContaining(message) }],
    });
  });
});

describe("a file is refused with its cause", () => {
  test.each([
    ["UTF-8", () => new File([Buffer.from(`${HEADER}\n${ROW}`, "latin1")], "file.csv")],
    ["no rows", () => createCsvFile(HEADER)],
    ["quotation mark in row 2", () => createCsvFile(HEADER, `"${ROW}`, ROW)],
    ["No column was found for “Date”", () => createCsvFile("Name,Hours", "Zoë,1")],
    ["can't be opened as a workbook", () => new File([HEADER], "file.xlsx")],
    ["20 MB", () => new File([new Uint8Array(20 * 1024 * 1024 + 1)], "file.csv")],
    ["100,000 rows", () => createCsvFile("Hours", "1\n".repeat(100_001))],
  ])(
    "%s",
    async (message, createFile) => {
      expect(await readHours(createFile())).toMatchObject({
        rows: [],
        problems: [{ message: expect.stringContaining(message) }],
      });
    },
    60_000,
  );
});
