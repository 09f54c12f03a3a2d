import type { Period } from "@hourtide/domain";
import { CalendarClock, LockOpen } from "lucide-react";
import type { ReactElement } from "react";
import { ButtonLink } from "../../ui/Button";
import { formatQuantity } from "../../ui/formatCount";
import { getPeriodPath } from "./periodPaths";
import { filterPeriodRows, type PeriodRow } from "./periodRows";

/** Links to the requests that can still change the period's figures. */
export function OpenRequestLinks({
  period,
  rows,
}: {
  period: Period;
  rows: readonly PeriodRow[];
}): ReactElement {
  const reopenRequestCount = filterPeriodRows(rows, "reopen-requested").length;
  const pendingLeaveCount = rows.filter((row) => row.pendingLeaveHundredths > 0).length;
  return (
    <div className="flex flex-wrap gap-2 empty:hidden max-sm:*:grow">
      {reopenRequestCount > 0 && (
        <ButtonLink
          variant="soft"
          icon={LockOpen}
          to={getPeriodPath(period.id, "reopen-requested")}
        >
          {formatQuantity(reopenRequestCount, "request")} to reopen
        </ButtonLink>
      )}
      {pendingLeaveCount > 0 && (
        <ButtonLink variant="soft" icon={CalendarClock} to="/leave">
          Pending leave for {formatQuantity(pendingLeaveCount, "person", "people")}
        </ButtonLink>
      )}
    </div>
  );
}
