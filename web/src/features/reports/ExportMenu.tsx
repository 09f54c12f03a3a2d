import {
  EXPORT_KIND_LABELS,
  exportFormatSchema,
  type DateRange,
  type ExportFormat,
  type ExportKind,
} from "@hourtide/domain";
import { writeTable } from "@hourtide/files";
import { useMutation } from "@tanstack/react-query";
import { Download, FileSpreadsheet, FileText } from "lucide-react";
import { Fragment, type ReactElement } from "react";
import { toast } from "sonner";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";
import { Button } from "../../ui/Button";
import { downloadFile } from "../../ui/downloadFile";
import { formatQuantity } from "../../ui/formatCount";
import { Menu, MenuItem, MenuSeparator } from "../../ui/Menu";
import { showErrorToast } from "../../ui/showErrorToast";
import { loadExportTable } from "./loadExportTable";

const FORMAT_ICONS = { csv: FileText, xlsx: FileSpreadsheet };

interface ExportMenuProps {
  kinds: readonly ExportKind[];
  range: DateRange;
}

export function ExportMenu({ kinds, range }: ExportMenuProps): ReactElement {
  const client = useClient();
  const { companyId } = useMembership();

  async function exportFile({
    kind,
    format,
  }: {
    kind: ExportKind;
    format: ExportFormat;
  }): Promise<void> {
    const table = await loadExportTable(kind, client, companyId, range);
    const content = await writeTable(table, format);
    const rowCount = table.rows.length;
    await client.callOperation("recordExport", { companyId, kind, format, range, rowCount });
    downloadFile(`hourtide-${kind}-${range.startDate}-to-${range.endDate}.${format}`, content);
    toast.success(`Exported ${formatQuantity(rowCount, "row")}`);
  }

  const { mutate, isPending } = useMutation({ mutationFn: exportFile, onError: showErrorToast });
  return (
    <Menu
      trigger={
        <Button variant="secondary" icon={Download} isLoading={isPending}>
          Export
        </Button>
      }
    >
      {kinds.map((kind, index) => (
        <Fragment key={kind}>
          {index > 0 && <MenuSeparator />}
          {exportFormatSchema.options.map((format) => (
            <MenuItem
              key={format}
              icon={FORMAT_ICONS[format]}
              label={`${EXPORT_KIND_LABELS[kind]} (${format.toUpperCase()})`}
              onSelect={() => mutate({ kind, format })}
            />
          ))}
        </Fragment>
      ))}
    </Menu>
  );
}
