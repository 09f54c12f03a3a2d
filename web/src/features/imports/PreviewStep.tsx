import { getErrorMessage } from "@hourtide/domain";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useId, useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useRefresh } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ErrorState } from "../../ui/ErrorState";
import { Checkbox } from "../../ui/forms/Checkbox";
import { ProgressBar } from "../../ui/ProgressBar";
import { Section } from "../../ui/Section";
import type { ImportJob, Progress } from "./jobs/importJob";
import { countRecords, type ImportReport } from "./jobs/importReport";
import { ReportView } from "./ReportView";
import { StepActions } from "./StepActions";

interface PreviewStepProps {
  job: ImportJob;
  onBack: () => void;
  onDone: (report: ImportReport) => void;
}

export function PreviewStep({ job, onBack, onDone }: PreviewStepProps): ReactElement {
  const refresh = useRefresh();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isOptionChosen, setIsOptionChosen] = useState(false);
  const preview = useQuery({
    queryKey: ["importPreview", useId()],
    queryFn: ({ signal }) =>
      job.preview((nextProgress) => {
        signal.throwIfAborted();
        setProgress(nextProgress);
      }),
    staleTime: "static",
    gcTime: 0,
    structuralSharing: false,
  });
  const importRun = useMutation({
    mutationFn: () => job.run(setProgress, isOptionChosen),
    onSuccess: async (report) => {
      await refresh();
      onDone(report);
    },
    // The import goes on while another page is open, and a toast shows there too.
    onError: () => {
      toast.error("The import stopped before it finished.");
      void refresh();
    },
  });

  if (importRun.isPending) {
    return (
      <Section
        title="Importing"
        description="Keep this tab open. If it closes, import the same file again: nothing is added twice."
      >
        {progress && <ProgressBar {...progress} />}
      </Section>
    );
  }

  const lines = preview.data?.lines ?? [];
  const hasChanges = countRecords(lines, "add") + countRecords(lines, "change") > 0;
  const option = hasChanges || countRecords(lines, "keep") > 0 ? job.option : undefined;
  return (
    <>
      {preview.isPending && (
        <Section
          title="Preparing the preview"
          description="Comparing the file with what the company already has."
        >
          {progress && <ProgressBar {...progress} />}
        </Section>
      )}
      {preview.isError && <ErrorState error={preview.error} onRetry={preview.refetch} />}
      {importRun.isError && (
        <Banner tone="danger" title={getErrorMessage(importRun.error)}>
          Part of the file may be in already. Resume to import the rest: nothing is added twice.
        </Banner>
      )}
      {preview.isSuccess && !hasChanges && (
        <Banner tone="info" title="There is nothing new to import" />
      )}
      {preview.isSuccess && (
        <ReportView report={preview.data} stage="preview">
          {option && (
            <Checkbox
              {...option}
              checked={isOptionChosen}
              onChange={setIsOptionChosen}
              className="-mt-3"
            />
          )}
        </ReportView>
      )}
      <StepActions>
        <Button variant="secondary" onClick={onBack}>
          Back
        </Button>
        <Button disabled={!hasChanges && !isOptionChosen} onClick={() => importRun.mutate()}>
          {importRun.isError ? "Resume import" : "Confirm import"}
        </Button>
      </StepActions>
    </>
  );
}
