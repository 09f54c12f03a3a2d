import type { ImportKind } from "@hourtide/files";
import { useState, type ComponentType, type ReactElement } from "react";
import { useSearchParams } from "react-router";
import { usePreload } from "../../hooks/companyData";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";
import { Page } from "../../ui/Page";
import { ChooseStep, type ImportSource } from "./ChooseStep";
import { IMPORT_KINDS } from "./importKinds";
import type { ImportJob } from "./jobs/importJob";
import type { ImportReport } from "./jobs/importReport";
import type { FileStepProps } from "./matching/FileStep";
import { HolidayFileStep } from "./matching/HolidayFileStep";
import { HoursFileStep } from "./matching/HoursFileStep";
import { PeopleFileStep } from "./matching/PeopleFileStep";
import { ProjectFileStep } from "./matching/ProjectFileStep";
import { PublicHolidayStep } from "./matching/PublicHolidayStep";
import { PreviewStep } from "./PreviewStep";
import { StepList } from "./StepList";
import { SummaryStep } from "./SummaryStep";

const FILE_STEPS: Record<ImportKind, ComponentType<FileStepProps>> = {
  people: PeopleFileStep,
  projects: ProjectFileStep,
  holidays: HolidayFileStep,
  hours: HoursFileStep,
};

type FlowState =
  | { step: "Choose" }
  | { step: "Match"; source: ImportSource }
  | { step: "Preview"; source: ImportSource; job: ImportJob }
  | { step: "Done"; report: ImportReport };

export function ImportPage(): ReactElement {
  usePreload("memberships", "accounts", "projects", "periods", "leaveTypes", "companyHolidays");
  const client = useClient();
  const { companyId } = useMembership();
  const [searchParams] = useSearchParams();
  const [kind, setKind] = useState(searchParams.get("kind"));
  const [flow, setFlow] = useState<FlowState>({ step: "Choose" });
  const details = IMPORT_KINDS.find((item) => item.kind === kind) ?? IMPORT_KINDS[0];
  const restartFlow = (): void => setFlow({ step: "Choose" });

  function renderMatchStep(source: ImportSource): ReactElement {
    const FileStepOfKind = FILE_STEPS[details.kind];
    const sourceName = source instanceof File ? source.name : "the list of public holidays";
    const stepProps = {
      target: { client, companyId, sourceName },
      onBack: restartFlow,
      onContinue: (job: ImportJob) => setFlow({ step: "Preview", source, job }),
    };
    return source instanceof File ? (
      <FileStepOfKind file={source} {...stepProps} />
    ) : (
      <PublicHolidayStep {...stepProps} />
    );
  }

  return (
    <Page
      title="Import"
      description="Bring in the files you already have. Nothing is saved until you confirm."
    >
      <StepList step={flow.step} />
      {flow.step === "Choose" && (
        <ChooseStep
          details={details}
          onKindChange={setKind}
          onChoose={(source) => setFlow({ step: "Match", source })}
        />
      )}
      {"source" in flow && (
        // Stays mounted during the preview, so that going back keeps every choice.
        <div hidden={flow.step !== "Match"} className="contents">
          {renderMatchStep(flow.source)}
        </div>
      )}
      {flow.step === "Preview" && (
        <PreviewStep
          job={flow.job}
          onBack={() => setFlow({ step: "Match", source: flow.source })}
          onDone={(report) => setFlow({ step: "Done", report })}
        />
      )}
      {flow.step === "Done" && (
        <SummaryStep
          report={flow.report}
          destination={details.destination}
          onRestart={restartFlow}
        />
      )}
    </Page>
  );
}
