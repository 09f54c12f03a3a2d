import {
  formatDateRange,
  isAwaitingSubmission,
  type Period,
  type ReportPerson,
  type ReportTimesheet,
} from "@hourtide/domain";
import { BellRing } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { formatCount, formatQuantity } from "../../ui/formatCount";
import { BatchProgress } from "./BatchProgress";
import { useBatchRunner } from "./useBatchRunner";

interface RemindButtonProps {
  period: Period;
  rows: readonly { person: ReportPerson; timesheet: ReportTimesheet }[];
}

/** Reminds those in `rows` who have not submitted. */
export function RemindButton({ period, rows }: RemindButtonProps): ReactElement | null {
  const client = useClient();
  const { companyId, userId } = useMembership();
  const runner = useBatchRunner();
  const [isOpen, setIsOpen] = useState(false);
  const recipientIds = rows
    .filter(
      ({ person, timesheet }) =>
        person.userId !== userId && isAwaitingSubmission(timesheet, person),
    )
    .map(({ person }) => person.userId);
  if (recipientIds.length === 0) return null;

  async function sendReminders(): Promise<void> {
    const { changedCount } = await runner.runBatches(recipientIds, async (userIds) => {
      const request = { companyId, asAdministrator: true, periodId: period.id, userIds };
      return (await client.callOperation("remindMembers", request)).remindedCount;
    });
    toast.success(
      changedCount > 0
        ? `Reminded ${formatQuantity(changedCount, "person", "people")}`
        : "Already reminded today",
    );
  }

  return (
    <>
      <Button variant="soft" icon={BellRing} onClick={() => setIsOpen(true)}>
        {rows.length === 1 ? "Remind" : `Remind ${formatCount(recipientIds.length)}`}
      </Button>
      {isOpen && (
        <ConfirmDialog
          title={`Remind ${formatQuantity(recipientIds.length, "person", "people")}?`}
          description={`The phone app asks them to submit ${formatDateRange(period)}. Nobody is reminded twice in a day.`}
          submitLabel="Remind"
          onSubmit={sendReminders}
          onClose={() => setIsOpen(false)}
        >
          <BatchProgress label="Sending" runner={runner} />
        </ConfirmDialog>
      )}
    </>
  );
}
