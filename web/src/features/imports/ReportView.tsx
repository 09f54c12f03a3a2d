import { compareByRow } from "@hourtide/files";
import { CheckCheck, CircleAlert, PencilLine, Plus } from "lucide-react";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { formatCount } from "../../ui/formatCount";
import { StatCard, StatGrid } from "../../ui/StatCard";
import { Tabs } from "../../ui/Tabs";
import { countRecords, type ImportReport, type ReportLine } from "./jobs/importReport";
import { ReportTable } from "./ReportTable";

type LineAction = ReportLine["action"];

const LABELS: Record<LineAction, Record<ReportViewProps["stage"], string>> = {
  add: { preview: "To add", summary: "Added" },
  change: { preview: "To change", summary: "Changed" },
  keep: { preview: "Already there", summary: "Already there" },
  refuse: { preview: "To skip", summary: "Skipped" },
  notice: { preview: "To check", summary: "To check" },
};

const STATS = [
  { action: "add", icon: Plus, tone: "success" },
  { action: "change", icon: PencilLine, tone: "info" },
  { action: "keep", icon: CheckCheck, tone: "neutral" },
  { action: "refuse", icon: CircleAlert, tone: "danger" },
] as const;

/** What needs attention comes first, because the first tab is the one that opens. */
const TAB_ORDER: LineAction[] = ["refuse", "notice", "add", "change", "keep"];

interface ReportViewProps {
  report: ImportReport;
  stage: "preview" | "summary";
  /** Shown below the report's facts. */
  children?: ReactNode;
}

export function ReportView({
  report: { lines, facts },
  stage,
  children,
}: ReportViewProps): ReactElement {
  const tabs = TAB_ORDER.map((action) => ({
    value: action,
    label: LABELS[action][stage],
    count: countRecords(lines, action),
  })).filter(({ count }) => count > 0);
  const [selectedAction, setSelectedAction] = useState(tabs[0]?.value);
  const selectedLines = useMemo(
    () => lines.filter(({ action }) => action === selectedAction).sort(compareByRow),
    [lines, selectedAction],
  );

  return (
    <>
      <StatGrid>
        {STATS.map(({ action, icon, tone }) => {
          const count = countRecords(lines, action);
          return (
            <StatCard
              key={action}
              label={LABELS[action][stage]}
              value={formatCount(count)}
              icon={icon}
              tone={count > 0 ? tone : "neutral"}
            />
          );
        })}
      </StatGrid>
      {(facts.length > 0 || children) && (
        <div className="card divide-y *:p-4 sm:*:p-5">
          {facts.length > 0 && (
            <dl className="flex flex-wrap gap-x-10 gap-y-3">
              {facts.map(({ label, value }) => (
                <div key={label}>
                  <dt className="text-label text-text-muted">{label}</dt>
                  <dd className="mt-0.5 text-subheading tabular-nums">{value}</dd>
                </div>
              ))}
            </dl>
          )}
          {children && <div>{children}</div>}
        </div>
      )}
      {selectedAction && (
        <Tabs
          label="Rows by result"
          tabs={tabs}
          value={selectedAction}
          onChange={setSelectedAction}
        >
          <ReportTable
            label={LABELS[selectedAction][stage]}
            lines={selectedLines}
            hasProblems={selectedAction === "refuse" || selectedAction === "notice"}
          />
        </Tabs>
      )}
    </>
  );
}
