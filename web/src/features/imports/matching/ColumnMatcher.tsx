import type { ColumnMapping, TableLayout } from "@hourtide/files";
import { useState, type ReactElement } from "react";
import { Button } from "../../../ui/Button";
import { Select } from "../../../ui/forms/Select";
import { Section } from "../../../ui/Section";

const NO_COLUMN = -1;
const MAX_EXAMPLE_LENGTH = 32;

interface ColumnMatcherProps {
  layout: TableLayout;
  /** Choices that `layout` may not reflect yet. */
  chosenColumns: ColumnMapping | undefined;
  isColumnMissing: boolean;
  onChange: (columns: ColumnMapping) => void;
}

function shortenExample(example = ""): string {
  return example.length > MAX_EXAMPLE_LENGTH ? `${example.slice(0, MAX_EXAMPLE_LENGTH)}…` : example;
}

export function ColumnMatcher({
  layout,
  chosenColumns,
  isColumnMissing,
  onChange,
}: ColumnMatcherProps): ReactElement {
  const { fields, headings, examples } = layout;
  const [showsAllFields, setShowsAllFields] = useState(isColumnMissing);
  const columns = { ...layout.columns, ...chosenColumns };
  const getColumnIndex = (fieldKey: string): number => columns[fieldKey] ?? NO_COLUMN;
  const shownFields = fields.filter(
    ({ key }) =>
      showsAllFields || getColumnIndex(key) !== NO_COLUMN || chosenColumns?.[key] === null,
  );
  const hiddenCount = fields.length - shownFields.length;
  const unusedHeadings = headings.filter(
    (_, index) => examples[index] && !Object.values(columns).includes(index),
  );
  const options = [
    { value: NO_COLUMN, label: "Not in the file" },
    ...headings.map((label, value) => ({ value, label })),
  ];

  return (
    <Section
      title="Columns"
      description="Matched by their headings, each with its first value. Correct any that are wrong."
      actions={
        hiddenCount > 0 && (
          <Button variant="secondary" onClick={() => setShowsAllFields(true)}>
            Show all fields
          </Button>
        )
      }
    >
      <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4">
        {shownFields.map(({ key, label }) => (
          <Select
            key={key}
            label={label}
            hint={shortenExample(examples[getColumnIndex(key)])}
            options={options}
            value={getColumnIndex(key)}
            onChange={(index) => onChange({ [key]: index === NO_COLUMN ? null : index })}
          />
        ))}
      </div>
      {unusedHeadings.length > 0 && (
        <p className="border-t pt-4 text-caption text-text-muted">
          <span className="text-label text-text">Not imported:</span> {unusedHeadings.join(", ")}
        </p>
      )}
    </Section>
  );
}
