import { ProblemError } from "./problems";

/** Decodes `file` as UTF-8, with "\n" for every line end. */
export async function readText(file: File): Promise<string> {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
  } catch {
    throw new ProblemError(
      "unreadable-file",
      "This file is not UTF-8 text, so its names would be garbled. Save it again with the UTF-8 encoding (in Excel, as “CSV UTF-8”) or as an .xlsx workbook.",
    );
  }
}
