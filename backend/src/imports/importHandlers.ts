import type { Handlers } from "../platform/handlers";
import { importHolidays, importProjects } from "./importCatalog";
import { importHours, previewHoursImport } from "./importHours";
import { importPeople } from "./importPeople";
import { lockImportedTimesheets } from "./lockImportedTimesheets";

export const importHandlers: Handlers<"imports"> = {
  importPeople,
  importProjects,
  importHolidays,
  previewHoursImport,
  importHours,
  lockImportedTimesheets,
};
