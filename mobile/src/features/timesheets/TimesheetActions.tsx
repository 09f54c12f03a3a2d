import type { PayrollFigures, Timesheet, TimesheetAction } from "@hourtide/domain";
import Check from "lucide-react-native/icons/check";
import LockOpen from "lucide-react-native/icons/lock-open";
import Send from "lucide-react-native/icons/send";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useIsOnline } from "../../store";
import { Button, OfflineNotice, Row } from "../../ui";
import type { CommentedAction } from "./DecisionSheet";
import {
  useApproveTimesheet,
  useSubmitTimesheet,
  useWithdrawTimesheet,
} from "./timesheetMutations";

interface TimesheetActionsProps {
  timesheet: Timesheet;
  figures: PayrollFigures;
  actions: readonly TimesheetAction[];
  onRequestComment: (action: CommentedAction) => void;
}

/** The buttons that change a timesheet's status. */
export function TimesheetActions({
  timesheet,
  figures,
  actions,
  onRequestComment,
}: TimesheetActionsProps): ReactNode {
  const isOnline = useIsOnline();
  const submission = useSubmitTimesheet(figures);
  const withdrawal = useWithdrawTimesheet();
  const approval = useApproveTimesheet();
  const buttonProps = { fill: true, disabled: !isOnline };

  return (
    <>
      <OfflineNotice action={actions.join(" or ")} />
      <Row wrap>
        {actions.includes("submit") && (
          <Button
            {...buttonProps}
            icon={Send}
            label="Submit"
            loading={submission.isPending}
            onPress={() => submission.mutate(timesheet)}
          />
        )}
        {actions.includes("withdraw") && (
          <Button
            {...buttonProps}
            variant="outline"
            icon={Undo}
            label="Withdraw"
            loading={withdrawal.isPending}
            onPress={() => withdrawal.mutate(timesheet)}
          />
        )}
        {actions.includes("reject") && (
          <Button
            {...buttonProps}
            variant="dangerSoft"
            label="Reject"
            onPress={() => onRequestComment("reject")}
          />
        )}
        {actions.includes("approve") && (
          <Button
            {...buttonProps}
            icon={Check}
            label="Approve"
            loading={approval.isPending}
            onPress={() => approval.mutate(timesheet)}
          />
        )}
        {actions.includes("reopen") && (
          <Button
            {...buttonProps}
            variant="outline"
            icon={LockOpen}
            label="Reopen"
            onPress={() => onRequestComment("reopen")}
          />
        )}
      </Row>
    </>
  );
}
