import { formatHours, formatWeekdayDate, joinDetails } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useFailedEntries, useToday } from "../../store";
import { Banner, ListGroup, ListRow } from "../../ui";

/** The hours that were still queued when the user's last membership ended. */
export function RefusedEntryList(): ReactNode {
  const today = useToday();
  const entries = useFailedEntries().filter((entry) => !entry.deleted);
  if (entries.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        title="These hours were not sent"
        message="They stay on this phone. Pass them on to your employer so that they count."
      />
      <ListGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.rowKey}
            title={formatWeekdayDate(entry.date, today)}
            subtitle={joinDetails(entry.projectName, entry.note)}
            value={formatHours(entry.hundredths)}
          />
        ))}
      </ListGroup>
    </>
  );
}
