import { getDateInZone, newCompanySchema, type NewCompany } from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useMembership } from "../../hooks/useMembership";
import { useOperation } from "../../hooks/useOperation";
import { FormDialog } from "../../ui/FormDialog";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { CompanyDetailsFields, PeriodSettingsFields } from "./CompanyFields";

interface CreateCompanyDialogProps {
  onCreated: (companyId: string) => Promise<void>;
  onClose: () => void;
}

export function CreateCompanyDialog({
  onCreated,
  onClose,
}: CreateCompanyDialogProps): ReactElement {
  const { companyId } = useMembership();
  const createCompany = useOperation("createCompany");
  const [newCompanyId] = useState(() => crypto.randomUUID());
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const form = useZodForm(newCompanySchema, {
    name: "",
    timeZone,
    periodType: "week",
    weekStart: 1,
    firstDate: getDateInZone(Date.now(), timeZone),
  });

  async function saveCompany(company: NewCompany): Promise<void> {
    await createCompany.mutateAsync({ companyId, newCompanyId, company });
    await onCreated(newCompanyId);
    toast.success("Company created");
  }

  return (
    <FormDialog
      title="New company"
      description="It has its own people, projects and hours. You become its first administrator."
      form={form}
      submitLabel="Create company"
      onSubmit={saveCompany}
      onClose={onClose}
    >
      <CompanyDetailsFields />
      <PeriodSettingsFields />
      <TextField
        control={form.control}
        name="firstDate"
        type="date"
        label="First day"
        hint="Hours can be logged from the period that contains this day."
      />
    </FormDialog>
  );
}
