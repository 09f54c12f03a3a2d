import { fetchAllPages } from "@hourtide/client";
import { fetchCollection, type OfficeClient } from "@hourtide/client/office";
import type { DateRange, ExportKind } from "@hourtide/domain";
import {
  buildBalancesTable,
  buildDetailedHoursTable,
  buildPayrollTable,
  type Table,
} from "@hourtide/files";
import { fetchBalances } from "../balances/fetchBalances";
import { fetchPayroll } from "./reportQueries";

type TableLoader = (client: OfficeClient, companyId: string, range: DateRange) => Promise<Table>;

// Names are read after the rows, so that every id in a row has one.
const TABLE_LOADERS: Record<ExportKind, TableLoader> = {
  "payroll-summary": async (client, companyId, range) => {
    const rows = await fetchPayroll(client, companyId, range);
    const leaveTypes = await fetchCollection(client, companyId, "leaveTypes");
    return buildPayrollTable({ rows, range, leaveTypes });
  },
  "detailed-list": async (client, companyId, range) => {
    const rows = await fetchAllPages((cursor) =>
      client.callOperation("listEntries", { companyId, range, cursor }),
    );
    const [accounts, projects] = await Promise.all([
      fetchCollection(client, companyId, "accounts"),
      fetchCollection(client, companyId, "projects"),
    ]);
    return buildDetailedHoursTable({
      entries: rows.flatMap(({ entries }) => entries),
      timesheets: rows.flatMap(({ timesheets }) => timesheets),
      members: rows.map(({ person }) => person),
      accounts,
      projects,
    });
  },
  "leave-balances": async (client, companyId, { endDate }) =>
    buildBalancesTable(await fetchBalances(client, companyId, endDate), endDate),
};

/** Reads from the server and never from the page's cache, because people are paid from the file. */
export function loadExportTable(
  kind: ExportKind,
  client: OfficeClient,
  companyId: string,
  range: DateRange,
): Promise<Table> {
  return TABLE_LOADERS[kind](client, companyId, range);
}
