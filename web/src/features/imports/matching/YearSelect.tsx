import { EARLIEST_IMPORT_DATE, getYear } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useToday } from "../../../hooks/companyData";
import { Select } from "../../../ui/forms/Select";

const FUTURE_YEAR_COUNT = 5;

interface YearSelectProps {
  value: number;
  onChange: (year: number) => void;
}

export function YearSelect({ value, onChange }: YearSelectProps): ReactElement {
  const lastYear = getYear(useToday()) + FUTURE_YEAR_COUNT;
  const years = Array.from(
    { length: lastYear - getYear(EARLIEST_IMPORT_DATE) + 1 },
    (_, index) => lastYear - index,
  );
  const options = years.map((year) => ({ value: year, label: String(year) }));
  return <Select label="Year" options={options} value={value} onChange={onChange} />;
}
