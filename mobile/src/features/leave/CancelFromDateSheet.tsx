import { zodResolver } from "@hookform/resolvers/zod";
import {
  addDays,
  canCancelFrom,
  countLeaveDays,
  createPartialCancelFormSchema,
  formatDateRange,
  formatDays,
  getRemainingRange,
  type IsoDate,
  type LeaveRequest,
  type WorkCalendar,
} from "@hourtide/domain";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useToday } from "../../store";
import { Banner, Button, DateTimeField, Row, Sheet, StatTile, useFormSubmit } from "../../ui";

interface CancelFromDateSheetProps {
  request: LeaveRequest;
  calendar: WorkCalendar;
  /** If it rejects, the sheet shows the error and keeps the date; otherwise `onClose` follows. */
  onSubmit: (fromDate: IsoDate) => Promise<void>;
  onClose: () => void;
}

export function CancelFromDateSheet({
  request,
  calendar,
  onSubmit,
  onClose,
}: CancelFromDateSheetProps): ReactNode {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createPartialCancelFormSchema(request)),
    // With a default date, a double tap on the button that opens the sheet could cancel days.
    defaultValues: { fromDate: "" },
    mode: "onChange",
  });
  const fromDate = useWatch({ control: form.control, name: "fromDate" });
  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    await onSubmit(values.fromDate);
    onClose();
  });

  return (
    <Sheet
      title="Cancel from date"
      subtitle={formatDateRange(request, today)}
      error={error}
      onClose={onClose}
      footer={
        <Button
          label="Cancel these days"
          variant="danger"
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <DateTimeField
        control={form.control}
        name="fromDate"
        label="First day to cancel"
        mode="date"
        minimumDate={addDays(request.startDate, 1)}
        maximumDate={request.endDate}
      />
      {canCancelFrom(request, fromDate) && (
        <CancellationPreview request={request} calendar={calendar} fromDate={fromDate} />
      )}
    </Sheet>
  );
}

interface CancellationPreviewProps extends Pick<CancelFromDateSheetProps, "request" | "calendar"> {
  fromDate: IsoDate;
}

function CancellationPreview({ request, calendar, fromDate }: CancellationPreviewProps): ReactNode {
  const today = useToday();
  const remainingRange = getRemainingRange(request, fromDate);
  const remainingDays = countLeaveDays(remainingRange, calendar.isWorkingDay);
  if (remainingDays.isZero()) {
    return (
      <Banner tone="warning" message="No working day would remain, so this cancels all of it." />
    );
  }
  return (
    <Row wrap>
      <StatTile
        label="Kept"
        value={formatDays(remainingDays)}
        hint={formatDateRange(remainingRange, today)}
      />
      <StatTile
        label="Cancelled"
        value={formatDays(countLeaveDays(request, calendar.isWorkingDay).minus(remainingDays))}
        hint={formatDateRange({ startDate: fromDate, endDate: request.endDate }, today)}
        color="danger"
      />
    </Row>
  );
}
