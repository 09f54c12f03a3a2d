import { getLeaveYearNumber, type LeaveType, type Unstamped } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useCompany, useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { CheckboxField } from "../../ui/forms/Checkbox";
import { FieldRow } from "../../ui/forms/Field";
import { MonthDayField } from "../../ui/forms/MonthDayField";
import { SelectField } from "../../ui/forms/Select";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { CatalogDialog, type RecordDialogProps } from "./CatalogDialog";
import { leaveTypeFormSchema, toLeaveTypeFormValues } from "./leaveTypeForm";

const ACCRUAL_OPTIONS = [
  { value: "upfront", label: "Up front" },
  { value: "monthly", label: "Monthly" },
];

export function LeaveTypeDialog(props: RecordDialogProps<Unstamped<LeaveType>>): ReactElement {
  const { leaveYearStart } = useCompany();
  const currentYear = getLeaveYearNumber(leaveYearStart, useToday());
  const form = useZodForm(leaveTypeFormSchema, toLeaveTypeFormValues(props.record, currentYear));
  const { control } = form;
  const { isEnabled, hasExpiry } = useWatch({ control, name: "allowance" });
  const hasEarlierYears = (props.record.allowance?.firstYear ?? currentYear) < currentYear;

  return (
    <CatalogDialog
      {...props}
      noun="leave type"
      size="medium"
      form={form}
      fieldsByRefusal={{ "name-taken": "name", "leave-pay-locked": "paid" }}
    >
      <FieldRow>
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="payrollCode" label="Payroll code" isOptional />
      </FieldRow>
      <div>
        <CheckboxField control={control} name="paid" label="Paid leave" />
        <CheckboxField
          control={control}
          name="allowance.isEnabled"
          label="Has a yearly allowance"
          hint="People see a balance, and a warning when a request goes over it."
        />
      </div>
      {isEnabled && (
        <>
          <FieldRow>
            <TextField
              control={control}
              name="allowance.daysPerYear"
              label="Days a year"
              inputMode="decimal"
            />
            <SelectField
              control={control}
              name="allowance.accrual"
              label="Granted"
              options={ACCRUAL_OPTIONS}
            />
            <TextField
              control={control}
              name="allowance.firstYear"
              label="First leave year"
              hint="Balances are counted from this year."
              inputMode="numeric"
            />
            <TextField
              control={control}
              name="allowance.carryOverCapDays"
              label="Carry-over cap"
              hint="The most days kept for the next year."
              inputMode="decimal"
            />
          </FieldRow>
          <CheckboxField
            control={control}
            name="allowance.hasExpiry"
            label="Carried days lapse"
            className="-my-2"
          />
          {hasExpiry && (
            <MonthDayField
              control={control}
              name="allowance.carryOverExpiry"
              label="Last day to use them"
            />
          )}
          {hasEarlierYears && (
            <Banner tone="neutral">
              A change applies to this leave year and later ones. Earlier years keep their
              allowance.
            </Banner>
          )}
        </>
      )}
    </CatalogDialog>
  );
}
