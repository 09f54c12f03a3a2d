import { companyDetailsSchema, formatMonthDay } from "@hourtide/domain";
import { Pencil } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import type { z } from "zod";
import { useCompany } from "../../hooks/companyData";
import { useOperation } from "../../hooks/useOperation";
import { Button } from "../../ui/Button";
import { DetailList } from "../../ui/DetailList";
import { FormDialog } from "../../ui/FormDialog";
import { MonthDayField } from "../../ui/forms/MonthDayField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { Section } from "../../ui/Section";
import { CompanyDetailsFields } from "./CompanyFields";
import { formatTimeZone } from "./companyOptions";

const detailsFormSchema = companyDetailsSchema.omit({ schedules: true });

function CompanyDetailsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [seen] = useState(useCompany());
  const { id: companyId, name, timeZone, leaveYearStart } = seen;
  const updateCompany = useOperation("updateCompany");
  const form = useZodForm(detailsFormSchema, { name, timeZone, leaveYearStart });

  async function saveDetails(details: z.infer<typeof detailsFormSchema>): Promise<void> {
    await updateCompany.mutateAsync({ companyId, details, seen });
    toast.success("Details saved");
  }

  return (
    <FormDialog
      title="Edit company details"
      form={form}
      submitLabel="Save"
      fieldsByRefusal={{ "leave-year-in-use": "leaveYearStart" }}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <CompanyDetailsFields />
      <MonthDayField
        control={form.control}
        name="leaveYearStart"
        label="Leave year starts on"
        hint="Allowances renew on this day. It is fixed once a balance has leave or an adjustment."
      />
    </FormDialog>
  );
}

export function CompanyDetailsSection(): ReactElement {
  const company = useCompany();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title="Details"
      actions={
        <Button variant="secondary" icon={Pencil} onClick={() => setIsEditing(true)}>
          Edit
        </Button>
      }
    >
      <DetailList
        details={[
          { label: "Name", value: company.name },
          { label: "Time zone", value: formatTimeZone(company.timeZone) },
          { label: "Leave year starts on", value: formatMonthDay(company.leaveYearStart) },
        ]}
      />
      {isEditing && <CompanyDetailsDialog onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
