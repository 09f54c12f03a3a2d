import {
  BALANCE_FIGURES,
  formatBoolean,
  type BalanceFigures,
  type BalanceRow,
  type IsoDate,
} from "@hourtide/domain";
import Decimal from "decimal.js";
import { buildPeopleTable } from "./peopleTable";
import type { Table } from "./table";

/** One row for each person and leave type. `date` is the day on which the balances stand. */
export function buildBalancesTable(balanceRows: readonly BalanceRow[], date: IsoDate): Table {
  const rows = balanceRows.flatMap(({ person, balances }) =>
    balances.map((balance) => ({ ...balance, person })),
  );
  return buildPeopleTable("Balances", rows, [
    { heading: "Active", getText: ({ person }) => formatBoolean(person.active) },
    { heading: "Leave type", width: 24, getText: ({ leaveTypeName }) => leaveTypeName },
    { heading: "As of", isDate: true, getText: () => date },
    ...BALANCE_FIGURES.map(({ key, label }) => ({
      heading: `${label} days`,
      getNumber: (row: BalanceFigures) => new Decimal(row[key]),
    })),
  ]);
}
