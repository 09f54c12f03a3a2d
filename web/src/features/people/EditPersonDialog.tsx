import { personDetailsSchema, type Membership, type PersonDetails } from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { z } from "zod";
import { useOperation } from "../../hooks/useOperation";
import { FormDialog } from "../../ui/FormDialog";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { PersonFields } from "./PersonFields";
import { DETAILS_FIELDS_BY_REFUSAL, detailsFormSchema, toDetailsFormValues } from "./personForm";

const personFormSchema = z.object({ details: detailsFormSchema });

interface EditPersonDialogProps {
  person: Membership;
  onClose: () => void;
}

export function EditPersonDialog({ person, onClose }: EditPersonDialogProps): ReactElement {
  const updatePerson = useOperation("updatePerson");
  const [seen] = useState(() => personDetailsSchema.parse(person));
  const form = useZodForm(personFormSchema, { details: toDetailsFormValues(seen) });

  async function saveDetails({ details }: { details: PersonDetails }): Promise<void> {
    await updatePerson.mutateAsync({
      companyId: person.companyId,
      userId: person.userId,
      details,
      seen,
    });
    toast.success("Details saved");
  }

  return (
    <FormDialog
      title="Edit details"
      form={form}
      submitLabel="Save"
      onSubmit={saveDetails}
      fieldsByRefusal={DETAILS_FIELDS_BY_REFUSAL}
      onClose={onClose}
    >
      <TextField control={form.control} name="details.displayName" label="Name" />
      <PersonFields person={person} />
    </FormDialog>
  );
}
