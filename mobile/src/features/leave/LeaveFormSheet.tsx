import { formatDays, formatLeaveYear, getErrorMessage } from "@hourtide/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsOnline, useMembership } from "../../store";
import {
  Banner,
  Button,
  CheckboxField,
  OfflineNotice,
  Row,
  SelectField,
  Sheet,
  Stack,
  Text,
  TextField,
  useConfirm,
  useFormSubmit,
} from "../../ui";
import { useRefreshTeam } from "../team/teamCache";
import { LeaveDateFields } from "./LeaveDateFields";
import { useLeaveForm } from "./useLeaveForm";
import { useLeaveOperations } from "./useLeaveOperations";
import type { LeavePreview } from "./useLeavePreview";

interface LeaveFormSheetProps {
  /** Leaves the user out of the "For" picker. */
  forTeamMember?: boolean;
  onClose: () => void;
}

export function LeaveFormSheet({ forTeamMember = false, onClose }: LeaveFormSheetProps): ReactNode {
  const viewerId = useMembership().userId;
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const refreshTeam = useRefreshTeam();
  const { requestLeave } = useLeaveOperations(onClose);
  const { form, requestId, people, leaveTypes, owner, preview } = useLeaveForm(forTeamMember);
  const { data: warnings, error: warningsError } = preview.warnings;
  const isOwnRequest = owner?.userId === viewerId;
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    if (warnings?.length) {
      const isConfirmed = await confirm({
        title: "Check these dates",
        details: <WarningList warnings={warnings} />,
        confirmLabel: isOwnRequest ? "Send anyway" : "Add anyway",
        cancelLabel: "Go back",
      });
      if (!isConfirmed) return;
    }
    await requestLeave(requestId, values);
  });

  return (
    <Sheet
      title={forTeamMember ? "Add time off" : "New request"}
      isDirty={isDirty}
      error={error}
      onClose={onClose}
      footer={
        <>
          <DayCount {...preview} />
          <OfflineNotice action="send this" />
          <Button
            label={isOwnRequest ? "Send request" : "Add time off"}
            disabled={!isOnline || !warnings}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {people.some(({ userId }) => userId !== viewerId) && (
        <SelectField
          control={form.control}
          name="userId"
          label="For"
          options={people.map(({ userId, displayName }) => ({
            value: userId,
            label: userId === viewerId ? "Me" : displayName,
          }))}
          onChange={() => form.trigger("endDate")}
        />
      )}
      <SelectField
        control={form.control}
        name="leaveTypeId"
        label="Type"
        options={leaveTypes.map(({ id, name, paid }) => ({
          value: id,
          label: name,
          description: paid ? "Paid" : "Unpaid",
        }))}
      />
      <LeaveDateFields form={form} />
      {warnings && warnings.length > 0 && <WarningList warnings={warnings} />}
      {!warnings && Boolean(warningsError) && (
        <Banner
          tone="warning"
          title="Couldn't check these dates"
          message={getErrorMessage(warningsError)}
          action={{ label: "Try again", onPress: () => refreshTeam() }}
        />
      )}
      {!isOwnRequest && (
        <CheckboxField
          control={form.control}
          name="approve"
          label="Approve it now"
          hint="Otherwise it waits for your decision."
        />
      )}
      <TextField control={form.control} name="note" label="Note" optional multiline />
    </Sheet>
  );
}

function WarningList({ warnings }: { warnings: readonly string[] }): ReactNode {
  return (
    <Stack aria-live="polite">
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
    </Stack>
  );
}

function DayCount({ days, balances }: LeavePreview): ReactNode {
  if (!days) return null;
  return (
    <Row wrap spaceBetween gap="xs" aria-live="polite">
      <Text variant="subheading">{formatDays(days)}</Text>
      <Stack gap="xxs" style={styles.balances}>
        {balances.map(({ left, leaveYear }) => (
          <Text
            key={leaveYear.startDate}
            variant="caption"
            color={left.lessThan(0) ? "warning" : "muted"}
          >
            {formatDays(left.abs())} {left.lessThan(0) ? "over" : "would be left"} in{" "}
            {formatLeaveYear(leaveYear)}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ balances: { maxWidth: "100%" } });
