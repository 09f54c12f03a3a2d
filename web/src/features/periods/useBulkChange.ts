import { TIMESHEET_EVENT_LABELS } from "@hourtide/domain";
import { useState } from "react";
import { toast } from "sonner";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";
import { formatCount, formatQuantity } from "../../ui/formatCount";
import type { PeriodRow } from "./periodRows";
import { useBatchRunner, type BatchResult, type BatchRunner } from "./useBatchRunner";

type BulkAction = "approve" | "lock";

interface BulkChange {
  runner: BatchRunner;
  targetCount: number;
  changeAll: (comment?: string) => Promise<void>;
}

function showResult(
  action: BulkAction,
  targetCount: number,
  { changedCount, remainingCount }: BatchResult,
): void {
  const verb = TIMESHEET_EVENT_LABELS[action];
  const targets = formatQuantity(targetCount, "timesheet");
  if (changedCount === targetCount) {
    toast.success(`${verb} ${targets}`);
    return;
  }
  toast.warning(`${verb} ${formatCount(changedCount)} of ${targets}`, {
    description:
      remainingCount > 0
        ? "You can do the rest at any time."
        : "The rest changed in the meantime. Check them again.",
  });
}

/** Applies `action` to the revisions that `rows` held on mount, so a retry changes nothing twice. */
export function useBulkChange(action: BulkAction, rows: readonly PeriodRow[]): BulkChange {
  const client = useClient();
  const { companyId } = useMembership();
  const runner = useBatchRunner();
  const [allTargets] = useState(() =>
    rows.map(({ timesheet: { userId, periodId, revision } }) => ({
      userId,
      periodId,
      seenRevision: revision,
    })),
  );

  async function changeAll(comment?: string): Promise<void> {
    const result = await runner.runBatches(allTargets, async (targets) => {
      const { results } = await client.callOperation("changeTimesheets", {
        companyId,
        asAdministrator: true,
        action,
        comment,
        targets,
      });
      return results.filter(({ refusal }) => refusal === null).length;
    });
    showResult(action, allTargets.length, result);
  }

  return { runner, targetCount: allTargets.length, changeAll };
}
