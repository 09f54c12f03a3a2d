import type { ExportFormat } from "@hourtide/domain";
import { buildTemplate, writeTable, type ImportKind } from "@hourtide/files";
import { Download, Globe } from "lucide-react";
import type { ReactElement } from "react";
import { useToday } from "../../hooks/companyData";
import { Button } from "../../ui/Button";
import { downloadFile } from "../../ui/downloadFile";
import { IconTile } from "../../ui/IconTile";
import { Menu, MenuItem } from "../../ui/Menu";
import { Section } from "../../ui/Section";
import { showErrorToast } from "../../ui/showErrorToast";
import { FileDropZone } from "./FileDropZone";
import { IMPORT_KINDS, type ImportKindDetails } from "./importKinds";
import { useBalanceLeaveTypes } from "./useBalanceLeaveTypes";

export type ImportSource = File | "public-holidays";

interface ChooseStepProps {
  details: ImportKindDetails;
  onKindChange: (kind: ImportKind) => void;
  onChoose: (source: ImportSource) => void;
}

function TemplateMenu({ kind }: { kind: ImportKind }): ReactElement {
  const table = buildTemplate(kind, { today: useToday(), leaveTypes: useBalanceLeaveTypes() });

  function downloadTemplate(format: ExportFormat): void {
    const fileName = `hourtide-${kind}-template.${format}`;
    writeTable(table, format).then((content) => downloadFile(fileName, content), showErrorToast);
  }

  return (
    <Menu
      trigger={
        <Button variant="secondary" icon={Download}>
          Template
        </Button>
      }
    >
      <MenuItem label="Excel (XLSX)" onSelect={() => downloadTemplate("xlsx")} />
      <MenuItem label="CSV" onSelect={() => downloadTemplate("csv")} />
    </Menu>
  );
}

export function ChooseStep({ details, onKindChange, onChoose }: ChooseStepProps): ReactElement {
  return (
    <>
      <div
        role="radiogroup"
        aria-label="What to import"
        className="grid grid-cols-2 gap-3 sm:gap-4 xl:grid-cols-4"
      >
        {IMPORT_KINDS.map(({ kind, label, summary, icon }) => (
          <label
            key={kind}
            className="card flex cursor-pointer flex-col p-4 hover:border-primary has-checked:border-primary has-checked:ring has-checked:ring-primary sm:p-5"
          >
            <span className="flex items-start justify-between">
              <IconTile icon={icon} tone={kind === details.kind ? "brand" : "neutral"} />
              <input
                type="radio"
                name="kind"
                checked={kind === details.kind}
                onChange={() => onKindChange(kind)}
                className="size-4.5 accent-primary"
              />
            </span>
            <span className="mt-3 text-body-strong">{label}</span>
            <span className="mt-0.5 text-caption text-text-muted">{summary}</span>
          </label>
        ))}
      </div>
      {details.kind === "holidays" && (
        <Section
          title="Public holidays"
          description="No file needed. Pick a country and region, then the days that you take off."
          actions={
            <Button icon={Globe} onClick={() => onChoose("public-holidays")}>
              Choose a country
            </Button>
          }
        />
      )}
      <Section
        title="Your file"
        description={details.fileHint}
        actions={<TemplateMenu kind={details.kind} />}
      >
        <FileDropZone extensions={details.extensions} onChoose={onChoose} />
      </Section>
    </>
  );
}
