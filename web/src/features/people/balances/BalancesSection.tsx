import {
  calculateBalance,
  compareText,
  createWorkCalendar,
  findLeaveYear,
  formatDateRange,
  type LeaveRequest,
  type Membership,
} from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Link } from "react-router";
import { useCompany, useRecords, useToday } from "../../../hooks/companyData";
import { QueryView } from "../../../ui/QueryView";
import { Section } from "../../../ui/Section";
import { BalanceCard } from "./BalanceCard";

interface BalancesSectionProps {
  person: Membership;
  /** All of the person's requests. */
  leaveQuery: UseQueryResult<LeaveRequest[]>;
}

export function BalancesSection({ person, leaveQuery }: BalancesSectionProps): ReactElement {
  const company = useCompany();
  const today = useToday();
  const calendar = createWorkCalendar(company, person, useRecords("companyHolidays"));
  const leaveTypes = useRecords("leaveTypes")
    .filter(({ active, allowance }) => active && allowance)
    .sort((first, second) => compareText(first.name, second.name));

  return (
    <Section
      title="Leave balances"
      description={`In days, for ${formatDateRange(findLeaveYear(company.leaveYearStart, today))}.`}
    >
      {leaveTypes.length === 0 ? (
        <p className="text-text-muted">
          No balances yet. Give a{" "}
          <Link to="/leave-types" className="link">
            leave type
          </Link>{" "}
          a yearly allowance first.
        </p>
      ) : (
        <QueryView query={leaveQuery}>
          {(leaveRequests) => (
            <div className="grid grid-cols-1 gap-4 md:grid-cols-2">
              {leaveTypes.map((leaveType) => (
                <BalanceCard
                  key={leaveType.id}
                  person={person}
                  leaveType={leaveType}
                  balance={calculateBalance(
                    { company, member: person, leaveType, leaveRequests, calendar },
                    today,
                  )}
                />
              ))}
            </div>
          )}
        </QueryView>
      )}
    </Section>
  );
}
