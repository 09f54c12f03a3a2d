import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { ProgressBar } from "../../ui/ProgressBar";
import type { BatchRunner } from "./useBatchRunner";

export function BatchProgress({
  label,
  runner,
}: {
  label: string;
  runner: BatchRunner;
}): ReactElement | null {
  if (!runner.progress) return null;
  return (
    <div className="grid grid-cols-[1fr_auto] items-center gap-4">
      <ProgressBar
        label={label}
        value={runner.progress.sentCount}
        max={runner.progress.totalCount}
      />
      <Button variant="secondary" onClick={runner.stopRun}>
        Stop
      </Button>
    </div>
  );
}
