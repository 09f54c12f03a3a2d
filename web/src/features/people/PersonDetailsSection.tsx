import {
  findSchedule,
  formatDate,
  formatHundredths,
  listEmploymentRanges,
  type IsoDate,
  type Membership,
} from "@hourtide/domain";
import { Pencil } from "lucide-react";
import { useState, type ReactElement } from "react";
import { Link } from "react-router";
import { useCompany, useRecordsById, useToday } from "../../hooks/companyData";
import { Button } from "../../ui/Button";
import { DetailList } from "../../ui/DetailList";
import { formatInstant } from "../../ui/formatInstant";
import { Section } from "../../ui/Section";
import { describeRole, describeSupervisor } from "./describePerson";
import { EditPersonDialog } from "./EditPersonDialog";

function formatOptionalDate(date: IsoDate | null): string {
  return date ? formatDate(date) : "Not set";
}

function describeDailyHours({ schedules, dailyHundredths }: Membership, today: IsoDate): string {
  if (findSchedule(schedules, today)) return "Own schedule";
  return dailyHundredths === null ? "Company default" : formatHundredths(dailyHundredths);
}

export function PersonDetailsSection({ person }: { person: Membership }): ReactElement {
  const { timeZone } = useCompany();
  const today = useToday();
  const supervisorName = describeSupervisor(person, useRecordsById("memberships"));
  const [isEditing, setIsEditing] = useState(false);
  const { supervisorId, invitedAt } = person;
  const earlierLastDays = listEmploymentRanges(person)
    .slice(0, -1)
    .map(({ endDate }) => formatDate(endDate))
    .join(", ");
  const details = [
    { label: "Role", value: describeRole(person) },
    {
      label: "Supervisor",
      value: supervisorId ? (
        <Link to={`/people/${supervisorId}`} className="link">
          {supervisorName}
        </Link>
      ) : (
        supervisorName
      ),
    },
    { label: "Employee number", value: person.employeeNumber || "Not set" },
    { label: "Hours a day", value: describeDailyHours(person, today) },
    { label: "First day", value: formatOptionalDate(person.employmentStart) },
    { label: "Last day", value: formatOptionalDate(person.employmentEnd) },
    ...(earlierLastDays ? [{ label: "Previously left on", value: earlierLastDays }] : []),
    {
      label: "Last invited",
      value: invitedAt === null ? "Never" : formatInstant(invitedAt, timeZone),
    },
  ];
  return (
    <Section
      title="Details"
      actions={
        <Button variant="secondary" icon={Pencil} onClick={() => setIsEditing(true)}>
          Edit
        </Button>
      }
    >
      <DetailList details={details} />
      {isEditing && <EditPersonDialog person={person} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
