import { emailSchema, getErrorMessage } from "@hourtide/domain";
import type { ReactElement } from "react";
import { toast } from "sonner";
import { z } from "zod";
import { useRefresh } from "../../hooks/companyData";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";
import { FormDialog } from "../../ui/FormDialog";
import { CheckboxField } from "../../ui/forms/Checkbox";
import { FieldRow } from "../../ui/forms/Field";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { PersonFields } from "./PersonFields";
import { DETAILS_FIELDS_BY_REFUSAL, detailsFormSchema, toDetailsFormValues } from "./personForm";
import { useInvitations } from "./useInvitations";

const newPersonFormSchema = z.object({
  email: emailSchema,
  details: detailsFormSchema,
  sendsInvitation: z.boolean(),
});

export function AddPersonDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { companyId } = useMembership();
  const client = useClient();
  const refresh = useRefresh();
  const { sendInvitations } = useInvitations();
  const form = useZodForm(newPersonFormSchema, {
    email: "",
    details: toDetailsFormValues(),
    sendsInvitation: true,
  });
  const { control } = form;

  async function savePerson({
    email,
    details,
    sendsInvitation,
  }: z.output<typeof newPersonFormSchema>): Promise<void> {
    const { userId } = await client.callOperation("addPerson", { companyId, email, details });
    if (!sendsInvitation) {
      await refresh();
      toast.success(`${details.displayName} added`);
      return;
    }
    // The person now exists, so a failed invitation must not keep the form open for a second try.
    try {
      await sendInvitations([userId]);
      toast.success(`${details.displayName} added and invited`);
    } catch (error) {
      toast.error(`${details.displayName} was added, but not invited. ${getErrorMessage(error)}`);
    }
  }

  return (
    <FormDialog
      title="Add person"
      form={form}
      submitLabel="Add person"
      onSubmit={savePerson}
      fieldsByRefusal={{ ...DETAILS_FIELDS_BY_REFUSAL, "already-member": "email" }}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="details.displayName" label="Name" />
        <TextField
          control={control}
          name="email"
          type="email"
          label="Email"
          hint="They sign in with it. It can't be changed."
        />
      </FieldRow>
      <PersonFields />
      <CheckboxField
        control={control}
        name="sendsInvitation"
        label="Send an invitation now"
        hint="It has a link to set a password, which works for 7 days."
        className="-mt-2"
      />
    </FormDialog>
  );
}
