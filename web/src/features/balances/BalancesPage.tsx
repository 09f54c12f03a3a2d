import {
  formatDate,
  formatLeaveYear,
  getEarlierDate,
  getLeaveYear,
  getLeaveYearNumber,
} from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import {
  useActivityQuery,
  useCompany,
  usePreload,
  useRecords,
  useToday,
} from "../../hooks/companyData";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import { Stepper } from "../../ui/Stepper";
import { ExportMenu } from "../reports/ExportMenu";
import { BalancesTable } from "./BalancesTable";
import { fetchBalances } from "./fetchBalances";

export function BalancesPage(): ReactElement {
  usePreload("leaveTypes");
  const { leaveYearStart } = useCompany();
  const today = useToday();
  const currentYear = getLeaveYearNumber(leaveYearStart, today);
  const [year, setYear] = useState(currentYear);
  const hasEarlierYear = useRecords("leaveTypes").some(
    ({ active, allowance }) => active && allowance && allowance.firstYear < year,
  );
  const leaveYear = getLeaveYear(leaveYearStart, year);
  const date = getEarlierDate(today, leaveYear.endDate);
  const query = useActivityQuery(["balances", date], (client, companyId, signal) =>
    fetchBalances(client, companyId, date, signal),
  );

  return (
    <Page
      title="Balances"
      description={`Everyone's leave in days, as of ${formatDate(date)}.`}
      actions={
        <>
          <Stepper
            unit="year"
            label={formatLeaveYear(leaveYear)}
            onPrevious={hasEarlierYear ? () => setYear(year - 1) : undefined}
            onNext={year < currentYear ? () => setYear(year + 1) : undefined}
          />
          <ExportMenu
            kinds={["leave-balances"]}
            range={{ startDate: leaveYear.startDate, endDate: date }}
          />
        </>
      }
    >
      <QueryView query={query}>{(rows) => <BalancesTable balanceRows={rows} />}</QueryView>
    </Page>
  );
}
