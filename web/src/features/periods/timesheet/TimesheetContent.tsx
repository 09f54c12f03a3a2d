import type { TimesheetRecords } from "@hourtide/client";
import {
  buildPayrollRow,
  calculateTimesheetFigures,
  createWorkCalendar,
  formatHours,
  isEditableStatus,
  sumHundredths,
  summarizeDays,
  TIMESHEET_EVENT_LABELS,
  type Membership,
  type Period,
} from "@hourtide/domain";
import type { ReactElement } from "react";
import { useCompany, useRecords } from "../../../hooks/companyData";
import { useMembership } from "../../../hooks/useMembership";
import { Banner } from "../../../ui/Banner";
import { formatInstant } from "../../../ui/formatInstant";
import { HistoryList } from "../../../ui/HistoryList";
import { Section } from "../../../ui/Section";
import { StatCard, StatGrid } from "../../../ui/StatCard";
import { NoApproverBanner } from "../../people/NoApproverBanner";
import { LockDifferences } from "../../reports/LockDifferences";
import { DaysSection } from "./DaysSection";

interface TimesheetContentProps extends TimesheetRecords {
  person: Membership;
  period: Period;
}

export function TimesheetContent({
  person,
  period,
  timesheet,
  events,
  entries,
  leaveRequests,
}: TimesheetContentProps): ReactElement {
  const company = useCompany();
  const isOwn = useMembership().userId === person.userId;
  const isEditable = isEditableStatus(timesheet.status);
  const calendar = createWorkCalendar(company, person, useRecords("companyHolidays"));
  const records = { calendar, entries, leaveRequests, timesheets: [timesheet] };
  const payrollRow = buildPayrollRow(person, period, records);
  const { figures } = calculateTimesheetFigures(timesheet, period, records);
  const hundredthsByLabel = {
    Worked: figures.workedHundredths,
    Leave: sumHundredths(figures.leave),
    Holiday: figures.holidayHundredths,
    Expected: figures.expectedHundredths,
  };

  return (
    <>
      <NoApproverBanner person={person} />
      {isOwn && !isEditable && (
        <Banner tone="neutral">
          This is your own timesheet, so someone else has to approve, reject or reopen it.
        </Banner>
      )}
      {timesheet.reopenRequestedAt !== null && (
        <Banner tone="info" title={`${person.displayName} asked to reopen this timesheet`}>
          Asked on {formatInstant(timesheet.reopenRequestedAt, company.timeZone)}. Their late hours
          arrive once it is{" "}
          {timesheet.status === "submitted" ? "rejected or withdrawn" : "reopened"}.
        </Banner>
      )}
      <StatGrid>
        {Object.entries(hundredthsByLabel).map(([label, hundredths]) => (
          <StatCard key={label} label={label} value={formatHours(hundredths)} />
        ))}
      </StatGrid>
      <LockDifferences payrollRows={[payrollRow]} isSingleTimesheet />
      <div className="grid grid-cols-1 items-start gap-4 sm:gap-6 xl:grid-cols-[minmax(0,1fr)_20rem]">
        <DaysSection
          person={person}
          period={period}
          days={summarizeDays(period, records)}
          entries={entries}
          isEditable={isEditable}
        />
        <Section title="History">
          {events.length === 0 ? (
            <p className="text-text-muted">Not submitted yet.</p>
          ) : (
            <HistoryList
              events={events.map((event) => ({
                ...event,
                label: TIMESHEET_EVENT_LABELS[event.action],
              }))}
              timeZone={company.timeZone}
            />
          )}
        </Section>
      </div>
    </>
  );
}
