import { formatHours, getWeekdayHundredths, type Membership } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useParams } from "react-router";
import { useCompany, usePreload, useRecordsById, useToday } from "../../hooks/companyData";
import { useOperation } from "../../hooks/useOperation";
import { NotFoundPage } from "../../layouts/NotFoundPage";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { Page } from "../../ui/Page";
import { StatusPill } from "../../ui/StatusPill";
import { useMemberLeaveQuery } from "../leave/leaveQueries";
import { SchedulesSection } from "../schedules/SchedulesSection";
import { AdjustmentsSection } from "./balances/AdjustmentsSection";
import { BalancesSection } from "./balances/BalancesSection";
import { describeStatus } from "./describePerson";
import { NoApproverBanner } from "./NoApproverBanner";
import { PersonActions } from "./PersonActions";
import { PersonDetailsSection } from "./PersonDetailsSection";
import { TeamSection } from "./TeamSection";

function PersonSchedules({ person }: { person: Membership }): ReactElement {
  const company = useCompany();
  const today = useToday();
  const setSchedules = useOperation("setPersonSchedules");
  const { companyId, userId, dailyHundredths } = person;
  return (
    <SchedulesSection
      title="Schedule"
      description="Decides expected hours and which days count as leave. Add one for part-time work."
      schedules={person.schedules}
      fallback={{
        label:
          dailyHundredths === null ? "Company default" : `${formatHours(dailyHundredths)} a day`,
        weekdayHundredths: getWeekdayHundredths(company, { dailyHundredths, schedules: [] }, today),
      }}
      onSave={(schedules) =>
        setSchedules.mutateAsync({ companyId, userId, schedules, seen: person.schedules })
      }
    />
  );
}

function PersonBalances({ person }: { person: Membership }): ReactElement {
  const leaveQuery = useMemberLeaveQuery(person.userId);
  return (
    <PreloadBoundary collectionNames={["leaveTypes", "companyHolidays"]}>
      <BalancesSection person={person} leaveQuery={leaveQuery} />
      <AdjustmentsSection person={person} />
    </PreloadBoundary>
  );
}

export function PersonPage(): ReactElement {
  usePreload("memberships");
  const { userId = "" } = useParams();
  const person = useRecordsById("memberships").get(userId);
  if (!person) return <NotFoundPage />;
  return (
    <Page
      title={person.displayName}
      backLink={{ to: "/people", label: "People" }}
      description={
        <p className="flex flex-wrap items-center gap-x-3 gap-y-1 wrap-anywhere">
          {person.email}
          <StatusPill {...describeStatus(person)} />
        </p>
      }
      actions={<PersonActions person={person} />}
    >
      <NoApproverBanner person={person} />
      <PersonDetailsSection person={person} />
      <TeamSection supervisor={person} />
      <PersonSchedules person={person} />
      <PersonBalances person={person} />
    </Page>
  );
}
