import {
  formatMonthDay,
  leaveTypeInputSchema,
  type LeaveType,
  type Unstamped,
} from "@hourtide/domain";
import { Plus, Tags } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useCompany, usePreload, useRecords } from "../../hooks/companyData";
import { useOperation } from "../../hooks/useOperation";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { formatQuantity } from "../../ui/formatCount";
import { Page } from "../../ui/Page";
import type { DataColumn } from "../../ui/table/DataColumn";
import { CatalogTable } from "./CatalogTable";
import { createDraft } from "./createDraft";
import { LeaveTypeDialog } from "./LeaveTypeDialog";

function describeAllowance({ allowance }: LeaveType): string {
  if (!allowance) return "No allowance";
  const accrual = allowance.accrual === "monthly" ? "earned monthly" : "up front";
  return `${formatQuantity(allowance.daysPerYear, "day")} a year, ${accrual}`;
}

function describeCarryOver({ allowance }: LeaveType): string | null {
  if (!allowance) return null;
  const { carryOverCapDays, carryOverExpiry } = allowance;
  if (carryOverCapDays === 0) return "None";
  const cap = `Up to ${formatQuantity(carryOverCapDays, "day")}`;
  return carryOverExpiry ? `${cap}, until ${formatMonthDay(carryOverExpiry)}` : cap;
}

const COLUMNS: DataColumn<LeaveType>[] = [
  { heading: "Pay", getValue: ({ paid }) => (paid ? "Paid" : "Unpaid") },
  { heading: "Payroll code", getValue: ({ payrollCode }) => payrollCode },
  { heading: "Allowance", render: describeAllowance },
  { heading: "Carry-over", render: describeCarryOver },
];

export function LeaveTypesPage(): ReactElement {
  usePreload("leaveTypes");
  const company = useCompany();
  const leaveTypes = useRecords("leaveTypes");
  const leaveTypeOperation = useOperation("saveLeaveType");
  const [editedType, setEditedType] = useState<Unstamped<LeaveType> | null>(null);

  function saveLeaveType(
    leaveType: Unstamped<LeaveType>,
    seen?: Unstamped<LeaveType>,
  ): Promise<unknown> {
    return leaveTypeOperation.mutateAsync({
      companyId: company.id,
      leaveType: leaveTypeInputSchema.parse(leaveType),
      seen,
    });
  }

  return (
    <Page
      title="Leave types"
      description="The kinds of time off that people can request, and their yearly allowances."
      actions={
        <Button
          icon={Plus}
          onClick={() =>
            setEditedType({ ...createDraft(), paid: true, payrollCode: "", allowance: null })
          }
        >
          Add leave type
        </Button>
      }
    >
      <CatalogTable
        label="Leave types"
        items={leaveTypes}
        columns={COLUMNS}
        getSearchText={({ name, payrollCode }) => `${name} ${payrollCode}`}
        archiveDescription="It will no longer be offered for new requests. Existing requests stay as they are."
        onEdit={setEditedType}
        onSave={saveLeaveType}
        empty={
          <EmptyState
            icon={Tags}
            title="No leave types yet"
            message="Add one, such as annual leave or sick leave, so that people can request time off."
          />
        }
      />
      {editedType && (
        <LeaveTypeDialog
          record={editedType}
          onSave={saveLeaveType}
          onClose={() => setEditedType(null)}
        />
      )}
    </Page>
  );
}
