import { compareText } from "@hourtide/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useRecords } from "../../../hooks/companyData";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { formatCount, formatQuantity } from "../../../ui/formatCount";
import { Combobox, type ComboboxOption } from "../../../ui/forms/Combobox";
import { Section } from "../../../ui/Section";
import { RowTitle } from "../../../ui/table/RowTitle";
import type { MatchedPerson } from "../jobs/assignEntries";

/** By person key: a user id, `NEW_PERSON_CHOICE`, or "" to skip the person's entries. */
export type PersonChoices = ReadonlyMap<string, string>;

// Contains "_", so it cannot equal a user id.
export const NEW_PERSON_CHOICE = "_new";

const INITIAL_SHOWN_COUNT = 8;
const SHOWN_COUNT_INCREMENT = 50;
const SKIP_OPTION: ComboboxOption = { value: "", label: "Skip these hours" };
const NEW_PERSON_OPTION: ComboboxOption = {
  value: NEW_PERSON_CHOICE,
  label: "Add as a new person",
  detail: "No invitation is sent",
};

interface PeopleMatcherProps {
  people: readonly MatchedPerson[];
  onChange: (changes: PersonChoices) => void;
}

export function PeopleMatcher({ people, onChange }: PeopleMatcherProps): ReactElement {
  const members = useRecords("memberships");
  const memberOptions = useMemo(
    () =>
      members
        .map(({ userId, displayName, email }) => ({
          value: userId,
          label: displayName,
          detail: email,
        }))
        .sort((first, second) => compareText(first.label, second.label)),
    [members],
  );
  const [shownCount, setShownCount] = useState(INITIAL_SHOWN_COUNT);
  const unmatchedPeople = people.filter(({ match }) => !match);
  const memberEmails = new Set(members.map(({ email }) => email));
  const isNewAddress = (email: string): boolean => email !== "" && !memberEmails.has(email);
  const addablePeople = unmatchedPeople.filter(({ email }) => isNewAddress(email));

  return (
    <Section
      title="Whose hours are they?"
      description="People are matched by email address, or by name where the file has no address. You can choose someone else."
    >
      {unmatchedPeople.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatQuantity(unmatchedPeople.length, "person has", "people have")} no match`}
          action={
            addablePeople.length > 0 && (
              <Button
                variant="secondary"
                onClick={() =>
                  onChange(new Map(addablePeople.map(({ key }) => [key, NEW_PERSON_CHOICE])))
                }
              >
                Add {formatQuantity(addablePeople.length, "new person", "new people")}
              </Button>
            )
          }
        >
          Their hours are skipped unless you choose who they are.
        </Banner>
      )}
      <ul className="-my-3 divide-y">
        {people.slice(0, shownCount).map(({ key, displayName, email, rows, match }) => {
          const title = displayName || email || "Rows without a name";
          const entryCount = formatQuantity(rows.length, "entry", "entries");
          return (
            <li key={key} className="grid items-center gap-x-4 gap-y-2 py-3 sm:grid-cols-2">
              <RowTitle
                hasAvatar
                title={title}
                detail={displayName && email ? `${email} · ${entryCount}` : entryCount}
              />
              <Combobox
                label={`Match for ${title}`}
                hidesLabel
                options={[
                  SKIP_OPTION,
                  ...(isNewAddress(email) ? [NEW_PERSON_OPTION] : []),
                  ...memberOptions,
                ]}
                value={match === "new" ? NEW_PERSON_CHOICE : (match?.userId ?? "")}
                onChange={(choice) => onChange(new Map([[key, choice]]))}
              />
            </li>
          );
        })}
      </ul>
      {people.length > shownCount && (
        <Button variant="ghost" onClick={() => setShownCount(shownCount + SHOWN_COUNT_INCREMENT)}>
          Show more ({formatCount(people.length - shownCount)} left)
        </Button>
      )}
    </Section>
  );
}
