import { formatHours, formatWeekdayDate, joinDetails } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import type { ReactNode } from "react";
import { useIs24HourClock, useTimeZone, useToday } from "../../store";
import { ListRow, Text } from "../../ui";
import { formatRecordedZone, formatTimeRange } from "./formatWorkedTime";
import { useProjectNames } from "./projectHooks";
import { ProjectMarker } from "./ProjectMarker";

interface EntrySummaryRowProps {
  entry: LocalEntry;
  /** For a list that mixes dates and people: adds the date and any team member's name. */
  showContext?: boolean;
  onPress?: () => void;
}

export function EntrySummaryRow({ entry, showContext, onPress }: EntrySummaryRowProps): ReactNode {
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const { projectName, accountName } = useProjectNames(entry.projectId);
  return (
    <ListRow
      title={projectName ?? entry.projectName ?? "Unknown project"}
      subtitle={joinDetails(
        entry.deleted && "To be deleted",
        showContext && entry.ownerName,
        showContext && formatWeekdayDate(entry.date, today),
      )}
      value={formatHours(entry.hundredths)}
      leading={<ProjectMarker projectId={entry.projectId} />}
      onPress={onPress}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {joinDetails(
          formatTimeRange(entry, is24HourClock),
          formatRecordedZone(entry, timeZone),
          accountName,
        )}
      </Text>
      {entry.note ? (
        <Text variant="caption" numberOfLines={2}>
          {entry.note}
        </Text>
      ) : null}
      {entry.enteredByName ? (
        <Text variant="caption" color="info">
          Entered by {entry.enteredByName}
        </Text>
      ) : null}
    </ListRow>
  );
}
