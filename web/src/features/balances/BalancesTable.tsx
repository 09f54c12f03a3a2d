import {
  BALANCE_FIGURES,
  compareText,
  sumDecimals,
  type BalanceFigures,
  type BalanceRow,
  type ReportPerson,
} from "@hourtide/domain";
import { clsx } from "clsx";
import Decimal from "decimal.js";
import { Scale, Users } from "lucide-react";
import { useMemo, useState, type ReactElement } from "react";
import { ButtonLink } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { formatCount } from "../../ui/formatCount";
import { Select } from "../../ui/forms/Select";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { createPersonColumn, getPersonSearchText } from "../reports/reportColumns";

type PersonBalance = BalanceFigures & { person: ReportPerson };

const STATUS_OPTIONS = [
  { value: "active", label: "Current staff" },
  { value: "deactivated", label: "Deactivated" },
];

const COLUMNS: DataColumn<PersonBalance>[] = [
  createPersonColumn(({ person }) => ({ to: `/people/${person.userId}` })),
  ...BALANCE_FIGURES.map(({ key, label }): DataColumn<PersonBalance> => ({
    heading: label,
    isNumeric: true,
    className: "w-24",
    getValue: (row) => row[key],
    render: (row) => (
      <span
        className={clsx(
          key === "left" && "font-semibold",
          row[key] < 0 && "text-danger",
          row[key] === 0 && "text-text-muted",
        )}
      >
        {formatCount(row[key])}
      </span>
    ),
    renderTotal: (rows) =>
      formatCount(sumDecimals(rows.map((row) => new Decimal(row[key]))).toNumber()),
  })),
];

export function BalancesTable({
  balanceRows,
}: {
  balanceRows: readonly BalanceRow[];
}): ReactElement {
  const [chosenTypeId, setChosenTypeId] = useState("");
  const [status, setStatus] = useState("active");
  // An allowance applies to everyone or to nobody, so any row lists every type.
  const typeOptions = (balanceRows[0]?.balances ?? [])
    .map(({ leaveTypeId, leaveTypeName }) => ({ value: leaveTypeId, label: leaveTypeName }))
    .sort((first, second) => compareText(first.label, second.label));
  const typeId = (typeOptions.find(({ value }) => value === chosenTypeId) ?? typeOptions[0])?.value;
  const rows = useMemo(
    () =>
      balanceRows
        .filter(({ person }) => person.active === (status === "active"))
        .flatMap(({ person, balances }) => balances.map((balance) => ({ ...balance, person })))
        .filter(({ leaveTypeId }) => leaveTypeId === typeId),
    [balanceRows, status, typeId],
  );

  if (!typeId) {
    return (
      <div className="card">
        <EmptyState
          icon={Scale}
          title="No balances for this year"
          message="Give a leave type a yearly allowance, and everyone's balance appears here."
          action={<ButtonLink to="/leave-types">Open leave types</ButtonLink>}
        />
      </div>
    );
  }
  return (
    <DataTable
      label="Balances"
      rows={rows}
      columns={COLUMNS}
      getRowId={({ person }) => person.userId}
      getSearchText={getPersonSearchText}
      initialSort={{ heading: "Person" }}
      toolbar={
        <>
          <Select
            label="Leave type"
            hidesLabel
            options={typeOptions}
            value={typeId}
            onChange={setChosenTypeId}
            className="sm:max-w-64"
          />
          <Select
            label="Status"
            hidesLabel
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      empty={
        <EmptyState
          icon={Users}
          tone="neutral"
          title="Nobody is deactivated"
          message="People who leave keep their balance here."
        />
      }
    />
  );
}
