import { findOverlappingEntries, type WorkedTime } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import type { ReactNode } from "react";
import { useIs24HourClock, useRecordsById } from "../../store";
import { Banner } from "../../ui";
import { formatTimeRange } from "./formatWorkedTime";

interface OverlapWarningProps {
  workedTimes: readonly WorkedTime[];
  otherEntries: readonly LocalEntry[];
}

export function OverlapWarning({ workedTimes, otherEntries }: OverlapWarningProps): ReactNode {
  const projectsById = useRecordsById("projects");
  const is24HourClock = useIs24HourClock();
  const descriptions = workedTimes
    .flatMap((part) => findOverlappingEntries(part, otherEntries))
    .map((entry) => {
      const projectName = projectsById.get(entry.projectId)?.name ?? "another project";
      return `${formatTimeRange(entry, is24HourClock)} on ${projectName}`;
    });
  if (descriptions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title="These times overlap"
      message={`Already logged: ${descriptions.join(", ")}. You can still save.`}
    />
  );
}
