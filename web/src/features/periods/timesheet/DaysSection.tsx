import {
  applyDailyLimit,
  formatHundredths,
  formatWeekdayDate,
  groupBy,
  isApprovedPortion,
  type DaySummary,
  type IsoDate,
  type Membership,
  type Period,
  type TimeEntry,
} from "@hourtide/domain";
import { Plus } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useRecordsById } from "../../../hooks/companyData";
import { Button } from "../../../ui/Button";
import { IconButton } from "../../../ui/IconButton";
import { Section } from "../../../ui/Section";
import { EntryDialog } from "./EntryDialog";
import { EntryRow } from "./EntryRow";

function DayHeader({ day, onAdd }: { day: DaySummary; onAdd?: () => void }): ReactElement {
  const leaveTypesById = useRecordsById("leaveTypes");
  const title = formatWeekdayDate(day.date, day.date);
  const leaveLabels = day.leave.map((portion) =>
    [
      leaveTypesById.get(portion.request.leaveTypeId)?.name,
      portion.part !== "full" && portion.part,
      !isApprovedPortion(portion) && "pending",
    ]
      .filter(Boolean)
      .join(", "),
  );
  const remarks = day.holidayName ? [day.holidayName] : leaveLabels;
  return (
    <div className="flex min-h-9 items-center gap-2">
      <div className="min-w-0 flex-1">
        <h3 className="text-body-strong">{title}</h3>
        {remarks.length > 0 && <p className="text-caption text-info-text">{remarks.join(" · ")}</p>}
      </div>
      <p className="whitespace-nowrap text-text-muted tabular-nums last:pr-3.5">
        <span className={day.workedHundredths > 0 ? "text-body-strong text-text" : undefined}>
          {formatHundredths(day.workedHundredths)}
        </span>
        {day.expectedHundredths > 0 && ` of ${formatHundredths(day.expectedHundredths)}`} h
      </p>
      {onAdd && (
        <IconButton
          icon={Plus}
          label={`Add hours on ${title}`}
          onClick={onAdd}
          className="-my-1 mr-1.5"
        />
      )}
    </div>
  );
}

interface DaysSectionProps {
  person: Membership;
  period: Period;
  days: readonly DaySummary[];
  entries: readonly TimeEntry[];
  isEditable: boolean;
}

export function DaysSection({
  person,
  period,
  days,
  entries,
  isEditable,
}: DaysSectionProps): ReactElement {
  const [editorTarget, setEditorTarget] = useState<{ date: IsoDate; entry?: TimeEntry } | null>(
    null,
  );
  const { counted, excess } = applyDailyLimit(entries);
  const entriesByDate = groupBy([...counted, ...excess], ({ date }) => date);

  function createEditorOpener(date: IsoDate, entry?: TimeEntry): (() => void) | undefined {
    return isEditable ? () => setEditorTarget({ date, entry }) : undefined;
  }

  return (
    <Section
      title="Hours by day"
      actions={
        isEditable && (
          <Button variant="soft" icon={Plus} onClick={createEditorOpener(period.startDate)}>
            Add hours
          </Button>
        )
      }
    >
      <div className="-my-2.5 divide-y">
        {days.map((day) => (
          <div key={day.date} className="flex flex-col gap-1.5 py-2.5">
            <DayHeader day={day} onAdd={createEditorOpener(day.date)} />
            <ul className="mb-1.5 flex flex-col gap-1.5 empty:hidden">
              {entriesByDate.get(day.date)?.map((entry) => (
                <EntryRow
                  key={entry.id}
                  person={person}
                  entry={entry}
                  isExcess={excess.includes(entry)}
                  onEdit={createEditorOpener(day.date, entry)}
                />
              ))}
            </ul>
          </div>
        ))}
      </div>
      {editorTarget && (
        <EntryDialog
          {...editorTarget}
          person={person}
          period={period}
          periodEntries={counted}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </Section>
  );
}
