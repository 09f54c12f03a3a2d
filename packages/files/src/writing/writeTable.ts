import type { ExportFormat } from "@hourtide/domain";
import type { Table } from "./table";
import { CSV_MEDIA_TYPE, writeCsv } from "./writeCsv";
import { writeXlsx } from "./writeXlsx";

export async function writeTable(table: Table, format: ExportFormat): Promise<Blob> {
  if (format === "xlsx") return writeXlsx(table);
  return new Blob([writeCsv(table)], { type: CSV_MEDIA_TYPE });
}
