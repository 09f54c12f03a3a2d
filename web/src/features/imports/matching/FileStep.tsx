import { isFileProblem, type ReadResult } from "@hourtide/files";
import { FileSpreadsheet } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { formatQuantity } from "../../../ui/formatCount";
import { IconTile } from "../../../ui/IconTile";
import { QueryView } from "../../../ui/QueryView";
import type { ImportJob, ImportTarget } from "../jobs/importJob";
import type { FileReading } from "../reading/useFileReading";
import { StepActions } from "../StepActions";
import { ColumnMatcher } from "./ColumnMatcher";
import { DateOrderQuestion } from "./DateOrderQuestion";

export interface MatchStepProps {
  target: ImportTarget;
  onBack: () => void;
  onContinue: (job: ImportJob) => void;
}

export interface FileStepProps extends MatchStepProps {
  file: File;
}

interface FileStepLayoutProps<Result> extends FileStepProps {
  reading: FileReading<Result>;
  /** What the file's rows are called, in the singular and the plural. */
  nouns: [string, string];
  createJob: (result: Result) => ImportJob;
  /** False while a question in `children` is unanswered. */
  isComplete?: boolean;
  /** The questions that are particular to one kind of import. */
  children?: ReactNode;
}

function describeResult({ rows, problems }: ReadResult<unknown>, nouns: [string, string]): string {
  if (problems.some(isFileProblem)) return "Needs your attention";
  const found = `${formatQuantity(rows.length, ...nouns)} found`;
  if (problems.length === 0) return found;
  return `${found}, and ${formatQuantity(problems.length, "problem")} that the preview explains`;
}

/** The part of the Match step that all kinds of file share. */
export function FileStep<Result extends ReadResult<unknown>>({
  file,
  reading: { query, tableOptions, changeOptions },
  nouns,
  createJob,
  isComplete = true,
  onBack,
  onContinue,
  children,
}: FileStepLayoutProps<Result>): ReactElement {
  const result = query.data;
  const fileProblem = result?.problems.find(isFileProblem);
  return (
    <>
      <div className="card flex items-center gap-3 p-4 sm:px-6">
        <IconTile icon={FileSpreadsheet} tone={fileProblem ? "warning" : "brand"} />
        <div className="min-w-0">
          <p className="text-body-strong wrap-anywhere">{file.name}</p>
          <p role="status" className="text-caption text-text-muted">
            {query.isFetching ? "Reading…" : result && describeResult(result, nouns)}
          </p>
        </div>
      </div>
      <QueryView query={query}>
        {({ layout }) => (
          <>
            {fileProblem && fileProblem.code !== "ambiguous-date-order" && (
              <Banner tone="danger">{fileProblem.message}</Banner>
            )}
            {layout?.ambiguousDate && (
              <DateOrderQuestion
                ambiguousDate={layout.ambiguousDate}
                value={tableOptions.dateOrder ?? layout.dateOrder}
                onChange={(dateOrder) => changeOptions({ dateOrder })}
              />
            )}
            {!fileProblem && children}
            {layout && (
              <ColumnMatcher
                layout={layout}
                chosenColumns={tableOptions.columns}
                isColumnMissing={fileProblem?.code === "missing-column"}
                onChange={(columns) => changeOptions({ columns })}
              />
            )}
          </>
        )}
      </QueryView>
      <StepActions>
        <Button variant="secondary" onClick={onBack}>
          Back
        </Button>
        <Button
          disabled={!result || Boolean(fileProblem) || !isComplete}
          isLoading={query.isFetching}
          onClick={() => result && onContinue(createJob(result))}
        >
          Preview
        </Button>
      </StepActions>
    </>
  );
}
