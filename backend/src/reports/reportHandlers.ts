import type { Handlers } from "../platform/handlers";
import { getOverview } from "./getOverview";
import { listBalances } from "./listBalances";
import { listEntries } from "./listEntries";
import { listHours } from "./listHours";
import { listLeave, listPendingLeave } from "./listLeave";
import { listLockChanges, listPayroll } from "./listPayroll";
import { recordExport } from "./recordExport";

export const reportHandlers: Handlers<"reports"> = {
  getOverview,
  listPayroll,
  listLockChanges,
  listHours,
  listEntries,
  listBalances,
  listLeave,
  listPendingLeave,
  recordExport,
};
