import type { ReactElement } from "react";
import { Banner } from "../../ui/Banner";
import { Button, ButtonLink } from "../../ui/Button";
import { formatQuantity } from "../../ui/formatCount";
import type { ImportKindDetails } from "./importKinds";
import { countRecords, type ImportReport } from "./jobs/importReport";
import { ReportView } from "./ReportView";
import { StepActions } from "./StepActions";

interface SummaryStepProps extends Pick<ImportKindDetails, "destination"> {
  report: ImportReport;
  onRestart: () => void;
}

export function SummaryStep({ report, destination, onRestart }: SummaryStepProps): ReactElement {
  const skippedCount = countRecords(report.lines, "refuse");
  return (
    <>
      <Banner tone={skippedCount > 0 ? "warning" : "success"} title="Import finished">
        {skippedCount > 0 &&
          `${formatQuantity(skippedCount, "row was", "rows were")} skipped. Correct what is listed below, then import the file again to add only that.`}
      </Banner>
      <ReportView report={report} stage="summary" />
      <StepActions>
        <Button variant="secondary" onClick={onRestart}>
          Import more
        </Button>
        <ButtonLink to={destination.to}>{destination.label}</ButtonLink>
      </StepActions>
    </>
  );
}
