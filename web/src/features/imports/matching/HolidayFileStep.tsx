import { getYear } from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { useRecords, useToday } from "../../../hooks/companyData";
import { Combobox } from "../../../ui/forms/Combobox";
import { Section } from "../../../ui/Section";
import { createHolidayJob } from "../jobs/createHolidayJob";
import { useFileReading } from "../reading/useFileReading";
import { FileStep, type FileStepProps } from "./FileStep";
import { HolidayChecklist } from "./HolidayChecklist";
import { useHolidaySelection } from "./useHolidaySelection";
import { YearSelect } from "./YearSelect";

// Contains a separator of regions, so it cannot equal one.
const ALL_REGIONS = "|all";

export function HolidayFileStep(props: FileStepProps): ReactElement {
  const storedHolidays = useRecords("companyHolidays");
  const [year, setYear] = useState(getYear(useToday()));
  const [region, setRegion] = useState("");
  const reading = useFileReading(
    { year, region: region === ALL_REGIONS ? "" : region },
    (readers, options) => readers.readHolidays(props.file, options),
  );
  const selection = useHolidaySelection(reading.query.data?.rows);
  const regions = reading.query.data?.regions ?? [];
  const isRegionChosen = regions.length < 2 || region !== "";

  return (
    <FileStep
      {...props}
      reading={reading}
      nouns={[`holiday in ${year}`, `holidays in ${year}`]}
      isComplete={isRegionChosen}
      createJob={({ problems }) =>
        createHolidayJob(props.target, { rows: selection.selected, problems }, storedHolidays)
      }
    >
      <Section
        title="Which days?"
        description="Untick observances and any other days on which people work."
      >
        <div className="grid gap-4 sm:grid-cols-3">
          <YearSelect value={year} onChange={setYear} />
          {regions.length > 1 && (
            <Combobox
              label="Region"
              placeholder="Choose a region"
              hint="This file covers several regions."
              options={[
                { value: ALL_REGIONS, label: "All regions" },
                ...regions.map((name) => ({ value: name, label: name })),
              ]}
              value={region}
              onChange={setRegion}
            />
          )}
        </div>
      </Section>
      {isRegionChosen && <HolidayChecklist year={year} selection={selection} />}
    </FileStep>
  );
}
