import { getYear } from "@hourtide/domain";
import {
  listHolidayCountries,
  listHolidayRegions,
  listPublicHolidays,
  type HolidayArea,
} from "@hourtide/files";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useRecords, useToday } from "../../../hooks/companyData";
import { Button } from "../../../ui/Button";
import { Combobox, type ComboboxOption } from "../../../ui/forms/Combobox";
import { QueryView } from "../../../ui/QueryView";
import { Section } from "../../../ui/Section";
import { createHolidayJob } from "../jobs/createHolidayJob";
import { StepActions } from "../StepActions";
import type { MatchStepProps } from "./FileStep";
import { HolidayChecklist } from "./HolidayChecklist";
import { useHolidaySelection } from "./useHolidaySelection";
import { YearSelect } from "./YearSelect";

function toOption({ code, name }: HolidayArea): ComboboxOption {
  return { value: code, label: name };
}

function DataCredit(): ReactElement {
  const linkProps = { className: "link underline", target: "_blank", rel: "noreferrer" };
  return (
    <p className="text-caption text-text-muted">
      Holiday data by{" "}
      <a href="https://github.com/commenthol/date-holidays" {...linkProps}>
        date-holidays
      </a>{" "}
      and Wikipedia's contributors, under{" "}
      <a href="https://creativecommons.org/licenses/by-sa/4.0/" {...linkProps}>
        CC BY-SA
      </a>
      . Check it against an official calendar.
    </p>
  );
}

export function PublicHolidayStep({ target, onBack, onContinue }: MatchStepProps): ReactElement {
  const storedHolidays = useRecords("companyHolidays");
  const [year, setYear] = useState(getYear(useToday()));
  const [{ country, region }, setArea] = useState({ country: "", region: "" });
  const query = useQuery({
    queryKey: ["publicHolidays", country, region, year],
    queryFn: async () => ({
      countries: await listHolidayCountries(),
      regions: country ? await listHolidayRegions(country) : [],
      holidays: country ? await listPublicHolidays(region || country, year) : [],
    }),
    placeholderData: keepPreviousData,
    staleTime: "static",
  });
  const selection = useHolidaySelection(query.data?.holidays);

  return (
    <>
      <QueryView query={query}>
        {({ countries, regions, holidays }) => (
          <>
            <Section
              title="Public holidays"
              description="Days off by law are ticked. Tick or untick days to match your company."
            >
              <div className="grid gap-4 sm:grid-cols-3">
                <YearSelect value={year} onChange={setYear} />
                <Combobox
                  label="Country"
                  options={countries.map(toOption)}
                  value={country}
                  onChange={(code) => setArea({ country: code, region: "" })}
                />
                {regions.length > 0 && (
                  <Combobox
                    label="Region"
                    options={[{ value: "", label: "Whole country" }, ...regions.map(toOption)]}
                    value={region}
                    onChange={(code) => setArea({ country, region: code })}
                  />
                )}
              </div>
              <DataCredit />
            </Section>
            {holidays.length > 0 && <HolidayChecklist year={year} selection={selection} />}
          </>
        )}
      </QueryView>
      <StepActions>
        <Button variant="secondary" onClick={onBack}>
          Back
        </Button>
        <Button
          disabled={selection.selected.length === 0}
          isLoading={query.isFetching}
          onClick={() =>
            onContinue(
              createHolidayJob(target, { rows: selection.selected, problems: [] }, storedHolidays),
            )
          }
        >
          Preview
        </Button>
      </StepActions>
    </>
  );
}
