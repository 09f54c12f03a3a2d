import { useMutation } from "@tanstack/react-query";
import { Archive, ArchiveRestore, Pencil } from "lucide-react";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { toast } from "sonner";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { EmptyState } from "../../ui/EmptyState";
import { Select } from "../../ui/forms/Select";
import { IconButton } from "../../ui/IconButton";
import { showErrorToast } from "../../ui/showErrorToast";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";

const STATUS_OPTIONS = [
  { value: "active", label: "Active" },
  { value: "archived", label: "Archived" },
];

interface CatalogRecord {
  id: string;
  name: string;
  active: boolean;
  changedAt: number;
}

interface CatalogTableProps<Item extends CatalogRecord> {
  label: string;
  items: readonly Item[];
  /** The columns after the name. */
  columns: readonly DataColumn<Item>[];
  sortHeading?: string;
  getSearchText?: (item: Item) => string;
  filters?: ReactNode;
  empty: ReactNode;
  /** Says what archiving does. */
  archiveDescription: string;
  onEdit: (item: Item) => void;
  onSave: (input: Omit<Item, "changedAt">, seen: Omit<Item, "changedAt">) => Promise<unknown>;
}

function getName({ name }: CatalogRecord): string {
  return name;
}

/** A table of named records that are archived instead of deleted. */
export function CatalogTable<Item extends CatalogRecord>({
  label,
  items,
  columns,
  sortHeading = "Name",
  getSearchText = getName,
  filters,
  empty,
  archiveDescription,
  onEdit,
  onSave,
}: CatalogTableProps<Item>): ReactElement {
  const [status, setStatus] = useState("active");
  const [itemToArchive, setItemToArchive] = useState<Item | null>(null);
  const showsActive = status === "active";
  const rows = useMemo(
    () => items.filter(({ active }) => active === showsActive),
    [items, showsActive],
  );

  async function setItemActive({ changedAt, ...input }: Item, active: boolean): Promise<void> {
    await onSave({ ...input, active }, input);
    toast.success(`${input.name} ${active ? "restored" : "archived"}`);
  }

  const restore = useMutation({
    mutationFn: (item: Item) => setItemActive(item, true),
    onError: showErrorToast,
  });

  function renderActions(item: Item): ReactElement {
    if (item.active) {
      return (
        <>
          <IconButton icon={Pencil} label={`Edit ${item.name}`} onClick={() => onEdit(item)} />
          <IconButton
            icon={Archive}
            label={`Archive ${item.name}`}
            onClick={() => setItemToArchive(item)}
          />
        </>
      );
    }
    return (
      <Button
        variant="ghost"
        icon={ArchiveRestore}
        aria-label={`Restore ${item.name}`}
        isLoading={restore.isPending && restore.variables.id === item.id}
        onClick={() => restore.mutate(item)}
      >
        Restore
      </Button>
    );
  }

  const nameColumn: DataColumn<Item> = {
    heading: "Name",
    getValue: getName,
    render: (item) => <RowTitle title={item.name} onClick={() => onEdit(item)} />,
  };

  return (
    <>
      <DataTable
        label={label}
        rows={rows}
        columns={[nameColumn, ...columns]}
        getRowId={({ id }) => id}
        getSearchText={getSearchText}
        initialSort={{ heading: sortHeading }}
        renderActions={renderActions}
        hasCompactActions
        toolbar={
          <>
            {filters}
            <Select
              label="Status"
              hidesLabel
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={
          showsActive ? (
            empty
          ) : (
            <EmptyState icon={Archive} tone="neutral" title="Nothing is archived" />
          )
        }
      />
      {itemToArchive && (
        <ConfirmDialog
          title={`Archive ${itemToArchive.name}?`}
          description={`${archiveDescription} You can restore it later.`}
          submitLabel="Archive"
          onSubmit={() => setItemActive(itemToArchive, false)}
          onClose={() => setItemToArchive(null)}
        />
      )}
    </>
  );
}
