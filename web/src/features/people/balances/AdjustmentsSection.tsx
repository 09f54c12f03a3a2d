import { compareKeys, formatDate, type Membership } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useRecordsById } from "../../../hooks/companyData";
import { formatSignedCount } from "../../../ui/formatCount";
import { Section } from "../../../ui/Section";

export function AdjustmentsSection({ person }: { person: Membership }): ReactElement | null {
  const leaveTypesById = useRecordsById("leaveTypes");
  const adjustments = [...person.adjustments].sort((first, second) =>
    compareKeys(second.date, first.date),
  );
  if (adjustments.length === 0) return null;
  return (
    <Section title="Adjustments" description="In days, for all leave years, newest first.">
      <ul className="-mb-3">
        {adjustments.map(({ id, leaveTypeId, date, days, reason }) => (
          <li key={id} className="flex items-center justify-between gap-4 border-t py-3">
            <div className="min-w-0">
              <p className="font-medium">{reason}</p>
              <p className="text-caption text-text-muted">
                {leaveTypesById.get(leaveTypeId)?.name} · {formatDate(date)}
              </p>
            </div>
            <p className="text-body-strong tabular-nums">{formatSignedCount(days)}</p>
          </li>
        ))}
      </ul>
    </Section>
  );
}
