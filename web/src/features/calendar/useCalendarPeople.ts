import {
  compareText,
  groupBy,
  isActiveLeave,
  isEmployedDuring,
  type DateRange,
  type Membership,
  type ReportLeave,
} from "@hourtide/domain";
import { useMemo } from "react";
import { useRecords } from "../../hooks/companyData";
import type { SelectOption } from "../../ui/forms/Select";

// These contain "_", so neither can equal a supervisor's user id.
export const EVERYONE_FILTER = "_everyone";
const AWAY_FILTER = "_away";

interface CalendarPeople {
  /** Sorted by name. */
  people: Membership[];
  requestsByUserId: Map<string, ReportLeave[]>;
  filterOptions: SelectOption[];
}

/** `filter` is the value of one of `filterOptions`. */
export function useCalendarPeople(
  month: DateRange,
  requests: readonly ReportLeave[] | undefined,
  filter: string,
): CalendarPeople {
  const members = useRecords("memberships");
  const sortedMembers = useMemo(
    () => [...members].sort((first, second) => compareText(first.displayName, second.displayName)),
    [members],
  );
  return useMemo(() => {
    const requestsByUserId = groupBy(requests?.filter(isActiveLeave) ?? [], ({ userId }) => userId);
    const supervisorIds = new Set(sortedMembers.map(({ supervisorId }) => supervisorId));

    function matchesFilter({ userId, supervisorId }: Membership): boolean {
      if (filter === AWAY_FILTER) return requestsByUserId.has(userId);
      return [EVERYONE_FILTER, userId, supervisorId].includes(filter);
    }

    return {
      people: sortedMembers
        .filter((member) => isEmployedDuring(member, month) || requestsByUserId.has(member.userId))
        .filter(matchesFilter),
      requestsByUserId,
      filterOptions: [
        { value: EVERYONE_FILTER, label: "Everyone" },
        { value: AWAY_FILTER, label: "Away this month" },
        ...sortedMembers
          .filter(({ userId }) => supervisorIds.has(userId))
          .map(({ userId, displayName }) => ({ value: userId, label: `Team of ${displayName}` })),
      ],
    };
  }, [sortedMembers, month, requests, filter]);
}
