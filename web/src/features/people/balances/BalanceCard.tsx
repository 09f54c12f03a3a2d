import {
  formatDate,
  formatDays,
  type Balance,
  type LeaveType,
  type Membership,
} from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { formatQuantity, formatSignedCount } from "../../../ui/formatCount";
import { AdjustmentDialog } from "./AdjustmentDialog";
import { AllowanceDialog } from "./AllowanceDialog";

function BalanceLines({ balance }: { balance: Balance }): ReactElement {
  const { lines, left, upcomingLapse } = balance;
  return (
    <>
      <dl className="flex flex-col gap-2 *:flex *:justify-between *:gap-4">
        {lines.map(({ label, days }, index) => (
          <div key={index}>
            <dt className="min-w-0 text-text-muted">{label}</dt>
            <dd className="font-medium tabular-nums">{formatSignedCount(days.toNumber())}</dd>
          </div>
        ))}
        <div className="items-baseline border-t pt-2">
          <dt className="text-body-strong">Left</dt>
          <dd className="text-heading tabular-nums">{formatDays(left)}</dd>
        </div>
      </dl>
      {upcomingLapse && (
        <Banner tone="warning">
          {formatDays(upcomingLapse.days)} will lapse after {formatDate(upcomingLapse.date)}.
        </Banner>
      )}
    </>
  );
}

interface BalanceCardProps {
  person: Membership;
  leaveType: LeaveType;
  /** Null before the allowance's first leave year. */
  balance: Balance | null;
}

export function BalanceCard({ person, leaveType, balance }: BalanceCardProps): ReactElement {
  const [dialog, setDialog] = useState<"allowance" | "adjustment" | null>(null);
  const companyDays = leaveType.allowance?.daysPerYear ?? 0;
  const personalDays = person.allowances.find(
    ({ leaveTypeId }) => leaveTypeId === leaveType.id,
  )?.daysPerYear;
  const dialogProps = { person, leaveType, onClose: () => setDialog(null) };
  return (
    <div
      role="group"
      aria-label={leaveType.name}
      className="flex flex-col gap-4 rounded-control border p-4"
    >
      <div>
        <h3 className="text-body-strong">{leaveType.name}</h3>
        <p className="text-caption text-text-muted">
          {personalDays === undefined ? "Company allowance" : "Personal allowance"} of{" "}
          {formatQuantity(personalDays ?? companyDays, "day")} a year
        </p>
      </div>
      {balance ? (
        <BalanceLines balance={balance} />
      ) : (
        <p className="text-text-muted">
          This allowance starts in {leaveType.allowance?.firstYear}.
        </p>
      )}
      <div className="mt-auto flex flex-wrap gap-2 *:grow">
        <Button variant="soft" onClick={() => setDialog("allowance")}>
          Set allowance
        </Button>
        <Button variant="soft" onClick={() => setDialog("adjustment")}>
          Adjust
        </Button>
      </div>
      {dialog === "allowance" && (
        <AllowanceDialog {...dialogProps} companyDays={companyDays} personalDays={personalDays} />
      )}
      {dialog === "adjustment" && <AdjustmentDialog {...dialogProps} />}
    </div>
  );
}
