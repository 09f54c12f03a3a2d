import writeExcelFile from "write-excel-file/universal";

export function createCsvFile(...lines: string[]) {
  return new File([lines.join("\n")], "file.csv");
}

export async function createXlsxFile(...sheets) {
  const workbook = sheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }));
  return new File([await writeExcelFile(workbook).toBlob()], "file.xlsx");
}

/** Each event is a list of property lines. */
export function createIcsFile(...events: string[][]) {
  const lines = events.flatMap((properties) => ["BEGIN:VEVENT", ...properties, "END:VEVENT"]);
  return new File([["BEGIN:VCALENDAR", ...lines, "END:VCALENDAR"].join("\r\n")], "file.ics");
}
