import { compareText, getPersonKey, groupBy, matchPeople } from "@hourtide/domain";
import { proxy } from "comlink";
import { useMemo, useState, type ReactElement } from "react";
import { useCompany, useRecords, useRecordsById } from "../../../hooks/companyData";
import type { FilePerson, MatchedPerson } from "../jobs/assignEntries";
import { createHoursJob } from "../jobs/createHoursJob";
import type { PlainHoursRow } from "../reading/fileReader.worker";
import { useFileReading } from "../reading/useFileReading";
import { FileStep, type FileStepProps } from "./FileStep";
import { NEW_PERSON_CHOICE, PeopleMatcher, type PersonChoices } from "./PeopleMatcher";

function listFilePeople(rows: readonly PlainHoursRow[]): FilePerson[] {
  return [...groupBy(rows, getPersonKey)]
    .map(([key, ownRows]) => ({
      key,
      rows: ownRows,
      displayName: ownRows[0]?.displayName ?? "",
      email: ownRows[0]?.email ?? "",
    }))
    .sort((first, second) => compareText(first.displayName, second.displayName));
}

/** Returns the file's people with their matches. Those without an automatic one come first. */
function useMatchedPeople(
  rows: readonly PlainHoursRow[] | undefined,
  choices: PersonChoices,
): MatchedPerson[] {
  const members = useRecords("memberships");
  const membersById = useRecordsById("memberships");
  const people = useMemo(() => listFilePeople(rows ?? []), [rows]);
  const matchedUserIds = useMemo(() => matchPeople(people, members), [people, members]);
  return people
    .map((person): MatchedPerson => {
      const choice = choices.get(person.key) ?? matchedUserIds.get(person.key) ?? "";
      return {
        ...person,
        match: choice === NEW_PERSON_CHOICE ? "new" : (membersById.get(choice) ?? null),
      };
    })
    .sort(
      (first, second) =>
        Number(matchedUserIds.has(first.key)) - Number(matchedUserIds.has(second.key)),
    );
}

export function HoursFileStep(props: FileStepProps): ReactElement {
  const state = {
    company: useCompany(),
    accounts: useRecords("accounts"),
    projects: useRecords("projects"),
    periods: useRecords("periods"),
  };
  const reading = useFileReading({ timeZone: state.company.timeZone }, async (readers, options) => {
    const rows: PlainHoursRow[] = [];
    const appendRows = proxy((chunk: PlainHoursRow[]) => rows.push(...chunk));
    const result = await readers.streamHours(props.file, options, appendRows);
    return { ...result, rows };
  });
  const [choices, setChoices] = useState<PersonChoices>(new Map());
  const people = useMatchedPeople(reading.query.data?.rows, choices);

  return (
    <FileStep
      {...props}
      reading={reading}
      nouns={["entry", "entries"]}
      createJob={(result) => createHoursJob(props.target, result, people, state)}
    >
      {people.length > 0 && (
        <PeopleMatcher
          people={people}
          onChange={(changes) => setChoices(new Map([...choices, ...changes]))}
        />
      )}
    </FileStep>
  );
}
