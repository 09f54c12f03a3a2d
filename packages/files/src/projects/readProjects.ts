import { getMatchKey, type ProjectImport } from "@hourtide/domain";
import { z } from "zod";
import { readTable, type ReadResult } from "../reading/readTable";
import type { RowReader } from "../reading/RowReader";
import { ACCOUNT_FIELD, DEFAULT_ACCOUNT_NAME, PROJECT_FIELD } from "../reading/sharedFields";
import type { TableFormat, TableOptions } from "../reading/tableLayout";

export interface ProjectRow {
  /** The row of the file. */
  row: number;
  project: ProjectImport;
}

const PROJECT_FORMAT: TableFormat = {
  fields: [
    ACCOUNT_FIELD,
    { ...PROJECT_FIELD, aliases: `${PROJECT_FIELD.aliases}, name` },
    { key: "status", label: "Status", aliases: "active, active?, aktiv" },
  ],
  requiredFields: [[["project"], ["account"]]],
};

const statusSchema = z.stringbool({
  truthy: ["active", "open", "yes", "y", "true", "1", "ja"],
  falsy: ["archived", "inactive", "closed", "no", "n", "false", "0", "nein"],
  error: "Write Active or Archived.",
});

function parseRow(reader: RowReader): ProjectRow[] {
  const accountName = reader.getName("account");
  const projectName = reader.getName("project");
  if (!accountName && !projectName) {
    throw reader.createError("project", "missing-value", "This row names no account or project.");
  }
  const status = getMatchKey(reader.getText("status"));
  const active = status ? reader.validateValue("status", statusSchema, status) : null;
  const project = { accountName: accountName ?? DEFAULT_ACCOUNT_NAME, projectName, active };
  return [{ row: reader.rowNumber, project }];
}

/** Reads accounts with their projects from CSV or XLSX. */
export function readProjects(
  file: File,
  options: TableOptions = {},
): Promise<ReadResult<ProjectRow>> {
  return readTable(file, PROJECT_FORMAT, options, () => parseRow);
}
