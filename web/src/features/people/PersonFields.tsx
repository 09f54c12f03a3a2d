import { personDetailsSchema, ROLE_LABELS, type Membership } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useRecordsById } from "../../hooks/companyData";
import { CheckboxField } from "../../ui/forms/Checkbox";
import { ComboboxField } from "../../ui/forms/Combobox";
import { FieldRow } from "../../ui/forms/Field";
import { SelectField } from "../../ui/forms/Select";
import { TextField } from "../../ui/forms/TextField";
import { describeSupervisor } from "./describePerson";
import type { DetailsFormValues } from "./personForm";
import { useSupervisorOptions } from "./useSupervisorOptions";

const ROLE_OPTIONS = personDetailsSchema.shape.role.options.map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

/** The fields after the name and address. `person` is absent for a new person. */
export function PersonFields({ person }: { person?: Membership }): ReactElement {
  const { control } = useFormContext<{ details: DetailsFormValues }>();
  const membersById = useRecordsById("memberships");
  const supervisorOptions = useSupervisorOptions(person?.userId);
  return (
    <>
      <FieldRow>
        <SelectField control={control} name="details.role" label="Role" options={ROLE_OPTIONS} />
        <ComboboxField
          control={control}
          name="details.supervisorId"
          label="Supervisor"
          options={[{ value: "", label: "None" }, ...supervisorOptions]}
          // Names a current supervisor who is deactivated, and so is not among the options.
          placeholder={person && describeSupervisor(person, membersById)}
        />
        <TextField
          control={control}
          name="details.employeeNumber"
          label="Employee number"
          isOptional
        />
        <TextField
          control={control}
          name="details.dailyHundredths"
          label="Hours a day"
          placeholder="Company default"
          inputMode="decimal"
          isOptional
        />
        <TextField
          control={control}
          name="details.employmentStart"
          type="date"
          label="First day"
          hint="Set it for a new hire. Expected hours and allowances count from it."
          isOptional
        />
        <TextField
          control={control}
          name="details.employmentEnd"
          type="date"
          label="Last day"
          isOptional
        />
      </FieldRow>
      <CheckboxField
        control={control}
        name="details.isAdministrator"
        label="Administrator"
        hint="Can open this back office, and see and change everything in it."
      />
    </>
  );
}
