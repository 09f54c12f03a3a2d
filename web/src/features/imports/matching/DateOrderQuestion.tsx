import { formatDateAs } from "@hourtide/domain";
import { parseDateCell, type DateOrder } from "@hourtide/files";
import type { ReactElement } from "react";
import { Section } from "../../../ui/Section";

const DATE_ORDERS: { order: DateOrder; label: string }[] = [
  { order: "day-first", label: "Day first" },
  { order: "month-first", label: "Month first" },
];

interface DateOrderQuestionProps {
  ambiguousDate: string;
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({
  ambiguousDate,
  value,
  onChange,
}: DateOrderQuestionProps): ReactElement {
  return (
    <Section
      title={`Which date is ${ambiguousDate}?`}
      description="The file doesn't show whether the day or the month comes first. Your answer applies to every row."
    >
      <div
        role="radiogroup"
        aria-label="Order of day and month"
        className="grid gap-3 sm:grid-cols-2 sm:gap-4"
      >
        {DATE_ORDERS.map(({ order, label }) => {
          const date = parseDateCell(ambiguousDate, order);
          return (
            <label
              key={order}
              className="flex cursor-pointer items-center gap-3 rounded-control border border-control-border px-4 py-3 hover:border-primary has-checked:border-primary has-checked:ring has-checked:ring-primary"
            >
              <input
                type="radio"
                name="dateOrder"
                checked={order === value}
                onChange={() => onChange(order)}
                className="size-4.5 shrink-0 accent-primary"
              />
              <span className="flex flex-col">
                <span className="text-body-strong">
                  {date ? formatDateAs(date, "D MMMM YYYY") : "Not a possible date"}
                </span>
                <span className="text-caption text-text-muted">{label}</span>
              </span>
            </label>
          );
        })}
      </div>
    </Section>
  );
}
