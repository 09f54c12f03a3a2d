import {
  formatDateAs,
  formatWeekdayDate,
  groupBy,
  type Absence,
  type IsoDate,
} from "@hourtide/domain";
import { useMemo, type ReactNode } from "react";
import { useToday, useWorkCalendar } from "../../store";
import {
  Banner,
  MonthCalendar,
  SectionListScreen,
  useMonthSelection,
  type DayAppearance,
  type LegendItem,
} from "../../ui";
import { HolidayMarker } from "../holidays/HolidayMarker";
import { getLeaveHighlight, LEAVE_HIGHLIGHTS } from "../leave/leaveHighlights";
import { AbsenceCard } from "./AbsenceCard";
import { LoadingState } from "./LoadingState";
import { RefreshErrorBanner } from "./RefreshErrorBanner";
import { useRefreshTeam } from "./teamCache";
import type { Member } from "./useMember";
import { useTeamAbsences } from "./useTeamAbsences";

const LEGEND: LegendItem[] = [
  { label: "People away", highlight: LEAVE_HIGHLIGHTS.approved },
  { label: "Some pending", highlight: LEAVE_HIGHLIGHTS.pending },
  { label: "Holiday", marker: <HolidayMarker kind="company" /> },
];

function groupByDate(absences: readonly Absence<Member>[]): Map<IsoDate, Absence<Member>[]> {
  const datedAbsences = absences.flatMap((absence) =>
    absence.portions.map(({ date }) => ({ ...absence, date })),
  );
  return groupBy(datedAbsences, ({ date }) => date);
}

export function TeamCalendarScreen(): ReactNode {
  const today = useToday();
  const calendar = useWorkCalendar();
  const refreshTeam = useRefreshTeam();
  const selection = useMonthSelection();
  const { month, selectedDate } = selection;
  const absences = useTeamAbsences(month);
  const absencesByDate = useMemo(() => groupByDate(absences.data ?? []), [absences.data]);
  const selectedHolidayName = selectedDate && calendar.getHolidayName(selectedDate);

  function getDayAppearance(date: IsoDate): DayAppearance {
    const requests = (absencesByDate.get(date) ?? []).map(({ request }) => request);
    const awayCount = new Set(requests.map(({ userId }) => userId)).size;
    const pendingCount = requests.filter(({ decision }) => decision === "pending").length;
    const holidayName = calendar.getHolidayName(date);
    const highlight = getLeaveHighlight(requests);
    return {
      descriptions: [
        holidayName,
        awayCount > 0 && `${awayCount} away`,
        pendingCount > 0 && `${pendingCount} pending`,
      ],
      highlight,
      muted: !calendar.isWorkingDay(date),
      markers: holidayName !== null && <HolidayMarker kind="company" />,
      caption: awayCount > 0 ? `${awayCount} off` : undefined,
    };
  }

  const section = {
    title: selectedDate
      ? `Away on ${formatWeekdayDate(selectedDate, today)}`
      : `Away in ${formatDateAs(month.startDate, "MMMM")}`,
    items: (selectedDate ? absencesByDate.get(selectedDate) : absences.data) ?? [],
    emptyMessage: "Nobody on your team has time off.",
  };

  return (
    <SectionListScreen
      title="Team calendar"
      onRefresh={refreshTeam}
      sections={absences.data ? [section] : []}
      initialNumToRender={4}
      keyExtractor={({ request }) => request.id}
      renderItem={({ person, request }) => <AbsenceCard owner={person} request={request} />}
      empty={<LoadingState error={absences.error} />}
    >
      <RefreshErrorBanner {...absences} />
      <MonthCalendar selection={selection} getDayAppearance={getDayAppearance} legend={LEGEND} />
      {selectedHolidayName && (
        <Banner tone="info" message={`Company holiday: ${selectedHolidayName}`} />
      )}
    </SectionListScreen>
  );
}
