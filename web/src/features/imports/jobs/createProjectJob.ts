import {
  IMPORT_ROW_LIMITS,
  planProjectImport,
  splitIntoChunks,
  type Catalog,
  type OperationReply,
  type ProjectImport,
} from "@hourtide/domain";
import type { ProjectRow, ReadResult } from "@hourtide/files";
import type { ImportJob, ImportTarget, ProgressListener } from "./importJob";
import { createOutcomeLine, createProblemLines, type ImportReport } from "./importReport";
import { pairOutcomes, sendBatches, type ItemResult } from "./sendBatches";

export type ProjectResult<Item> = ItemResult<
  Item,
  OperationReply<"importProjects">["outcomes"][number]
>;

/** New projects get ids that serve only for the preview. */
export function previewProjects<Item extends { project: ProjectImport }>(
  items: readonly Item[],
  catalog: Catalog,
): ProjectResult<Item>[] {
  const rows = items.map(({ project }) => project);
  return pairOutcomes(items, planProjectImport(rows, catalog, () => crypto.randomUUID()).outcomes);
}

export function sendProjects<Item extends { project: ProjectImport }>(
  { client, ...request }: ImportTarget,
  items: readonly Item[],
  onProgress: ProgressListener,
): Promise<ProjectResult<Item>[]> {
  const batches = splitIntoChunks(items, IMPORT_ROW_LIMITS.projects);
  return sendBatches("Importing projects", batches, onProgress, (batch) =>
    client.callOperation("importProjects", {
      ...request,
      projects: batch.map(({ project }) => project),
    }),
  );
}

export function createProjectJob(
  target: ImportTarget,
  { rows, problems, layout }: ReadResult<ProjectRow>,
  catalog: Catalog,
): ImportJob {
  function buildReport(results: ProjectResult<ProjectRow>[]): ImportReport {
    const lines = results.map(({ item: { row, project }, outcome }) =>
      createOutcomeLine(outcome, layout, {
        row,
        title: project.projectName ?? project.accountName,
        subtitle: project.projectName ? project.accountName : "Account",
      }),
    );
    return { lines: [...createProblemLines(problems), ...lines], facts: [] };
  }

  return {
    preview: async () => buildReport(previewProjects(rows, catalog)),
    run: async (onProgress) => buildReport(await sendProjects(target, rows, onProgress)),
  };
}
