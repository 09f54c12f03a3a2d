import type { Membership } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useMembership } from "../../store";
import { SelectField } from "../../ui";
import type { EditorForm } from "./editorForm";

interface OwnerFieldProps {
  form: EditorForm;
  members: readonly Pick<Membership, "userId" | "displayName">[];
  isTeamUnavailable: boolean;
  disabled: boolean;
}

/** A supervisor's choice of whose hours these are. */
export function OwnerField({
  form,
  members,
  isTeamUnavailable,
  disabled,
}: OwnerFieldProps): ReactNode {
  const { userId } = useMembership();
  const options = [
    { value: userId, label: "Me" },
    ...members.map((member) => ({ value: member.userId, label: member.displayName })),
  ];
  return (
    <SelectField
      control={form.control}
      name="userId"
      label="For"
      hint={isTeamUnavailable ? "Your team can't be listed without a connection." : undefined}
      options={options}
      disabled={disabled}
    />
  );
}
