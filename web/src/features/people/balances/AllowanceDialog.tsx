import { personalAllowanceSchema, type LeaveType, type Membership } from "@hourtide/domain";
import type { ReactElement } from "react";
import { toast } from "sonner";
import { z } from "zod";
import { useOperation } from "../../../hooks/useOperation";
import { formatQuantity } from "../../../ui/formatCount";
import { FormDialog } from "../../../ui/FormDialog";
import { TextField } from "../../../ui/forms/TextField";
import { numberTextSchema } from "../../../ui/forms/textSchemas";
import { useZodForm } from "../../../ui/forms/useZodForm";

const allowanceFormSchema = z.object({
  daysPerYear: numberTextSchema.pipe(personalAllowanceSchema.shape.daysPerYear.nullable()),
});

interface AllowanceDialogProps {
  person: Membership;
  leaveType: LeaveType;
  companyDays: number;
  personalDays: number | undefined;
  onClose: () => void;
}

export function AllowanceDialog({
  person: { companyId, userId },
  leaveType,
  companyDays,
  personalDays,
  onClose,
}: AllowanceDialogProps): ReactElement {
  const setAllowance = useOperation("setPersonAllowance");
  const form = useZodForm(allowanceFormSchema, { daysPerYear: String(personalDays ?? "") });

  async function saveAllowance({ daysPerYear }: { daysPerYear: number | null }): Promise<void> {
    await setAllowance.mutateAsync({ companyId, userId, leaveTypeId: leaveType.id, daysPerYear });
    toast.success("Allowance saved");
  }

  return (
    <FormDialog
      size="small"
      title={`Allowance for ${leaveType.name}`}
      description="A personal figure applies to this leave year and later ones. For a one-off change, adjust the balance instead."
      form={form}
      submitLabel="Save"
      onSubmit={saveAllowance}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="daysPerYear"
        label="Days a year"
        hint={`Leave blank for the company's ${formatQuantity(companyDays, "day")}.`}
        inputMode="decimal"
      />
    </FormDialog>
  );
}
