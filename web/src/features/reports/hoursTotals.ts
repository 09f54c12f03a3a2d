import { compareText, groupBy, sumBy, sumHundredths, type HoursRow } from "@hourtide/domain";
import { useMemo } from "react";
import { useRecordsById } from "../../hooks/companyData";
import { describeReportPerson } from "./reportColumns";

export type Dimension = "person" | "project" | "account";

interface Subject {
  id: string;
  name: string;
  detail?: string;
}

interface Hours {
  hundredths: number;
  unapprovedHundredths: number;
}

/** One person's hours on one project. */
type HoursCell = Hours & Record<Dimension, Subject>;

export interface NamedTotal extends Subject, Hours {
  cells: HoursCell[];
}

export function useHoursCells(rows: readonly HoursRow[]): HoursCell[] {
  const projectsById = useRecordsById("projects");
  const accountsById = useRecordsById("accounts");
  return useMemo(
    () =>
      rows.flatMap(({ person, projects }) =>
        projects.map(({ projectId, ...hours }) => {
          // The cached catalog can lack a project that was created in the last few seconds.
          const { name = "New project", accountId = "" } = projectsById.get(projectId) ?? {};
          const accountName = accountsById.get(accountId)?.name ?? "New account";
          return {
            ...hours,
            person: {
              id: person.userId,
              name: person.displayName,
              detail: describeReportPerson(person),
            },
            project: { id: projectId, name, detail: accountName },
            account: { id: accountId, name: accountName },
          };
        }),
      ),
    [rows, projectsById, accountsById],
  );
}

/** Largest first. */
export function sumByDimension(cells: readonly HoursCell[], dimension: Dimension): NamedTotal[] {
  return [...groupBy(cells, (cell) => cell[dimension].id).values()]
    .flatMap((group) => {
      const subject = group[0]?.[dimension];
      const unapprovedHundredths = sumBy(group, (cell) => cell.unapprovedHundredths);
      return subject
        ? { ...subject, hundredths: sumHundredths(group), unapprovedHundredths, cells: group }
        : [];
    })
    .sort(
      (first, second) =>
        second.hundredths - first.hundredths || compareText(first.name, second.name),
    );
}
