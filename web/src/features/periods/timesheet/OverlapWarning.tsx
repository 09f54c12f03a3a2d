import { findOverlappingEntries, type TimeEntry, type WorkedTime } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useRecordsById } from "../../../hooks/companyData";
import { Banner } from "../../../ui/Banner";
import { formatEntryTimes } from "./formatEntryTimes";

interface OverlapWarningProps {
  workedTimes: readonly WorkedTime[];
  otherEntries: readonly TimeEntry[];
}

export function OverlapWarning({
  workedTimes,
  otherEntries,
}: OverlapWarningProps): ReactElement | null {
  const projectsById = useRecordsById("projects");
  const descriptions = workedTimes
    .flatMap((part) => findOverlappingEntries(part, otherEntries))
    .map((entry) => {
      const projectName = projectsById.get(entry.projectId)?.name ?? "another project";
      return `${formatEntryTimes(entry)} on ${projectName}`;
    });
  if (descriptions.length === 0) return null;
  return (
    <Banner tone="warning" title="These times overlap">
      Already logged: {descriptions.join(", ")}. You can still save.
    </Banner>
  );
}
