import { ProblemError } from "./problems";

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const MAX_ROW_COUNT = 100_000;

export function assertFileSize(file: File): void {
  if (file.size > MAX_FILE_BYTES) {
    throw new ProblemError(
      "limit-exceeded",
      "This file is over the limit of 20 MB. Split it and import the parts one by one.",
    );
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ProblemError(
      "limit-exceeded",
      "This file is over the limit of 100,000 rows. Split it and import the parts one by one.",
    );
  }
}
