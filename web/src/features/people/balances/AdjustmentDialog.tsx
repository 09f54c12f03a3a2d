import {
  balanceAdjustmentSchema,
  dayCountSchema,
  type BalanceAdjustment,
  type LeaveType,
  type Membership,
} from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useToday } from "../../../hooks/companyData";
import { useOperation } from "../../../hooks/useOperation";
import { FormDialog } from "../../../ui/FormDialog";
import { FieldRow } from "../../../ui/forms/Field";
import { TextAreaField, TextField } from "../../../ui/forms/TextField";
import { numberTextSchema } from "../../../ui/forms/textSchemas";
import { useZodForm } from "../../../ui/forms/useZodForm";

const adjustmentFormSchema = balanceAdjustmentSchema.extend({
  days: numberTextSchema.pipe(dayCountSchema),
});

interface AdjustmentDialogProps {
  person: Membership;
  leaveType: LeaveType;
  onClose: () => void;
}

export function AdjustmentDialog({
  person,
  leaveType,
  onClose,
}: AdjustmentDialogProps): ReactElement {
  const addAdjustment = useOperation("addBalanceAdjustment");
  const today = useToday();
  const [id] = useState(() => crypto.randomUUID());
  const form = useZodForm(adjustmentFormSchema, {
    id,
    leaveTypeId: leaveType.id,
    days: "",
    date: today,
    reason: "",
  });
  const { control } = form;

  async function saveAdjustment(adjustment: BalanceAdjustment): Promise<void> {
    await addAdjustment.mutateAsync({
      companyId: person.companyId,
      userId: person.userId,
      adjustment,
    });
    toast.success("Adjustment added");
  }

  return (
    <FormDialog
      size="small"
      title={`Adjust ${leaveType.name}`}
      description="An adjustment stays on the record. To undo one, add its opposite."
      form={form}
      submitLabel="Add adjustment"
      onSubmit={saveAdjustment}
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          control={control}
          name="days"
          label="Days"
          hint="2 adds days, -2 removes them."
        />
        <TextField control={control} name="date" type="date" label="Counts from" />
      </FieldRow>
      <TextAreaField
        control={control}
        name="reason"
        label="Reason"
        hint="They will see this in their balance."
      />
    </FormDialog>
  );
}
