import {
  containsDate,
  countDayParts,
  countLeaveDays,
  groupBy,
  type DayPart,
  type IsoDate,
} from "@hourtide/domain";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { useIsDownloaded, useToday, useWorkCalendar } from "../../store";
import {
  Button,
  MonthCalendar,
  SectionListScreen,
  useMonthSelection,
  type DayAppearance,
  type LegendItem,
} from "../../ui";
import { DownloadPlaceholder } from "../entries/DownloadPlaceholder";
import { LeaveCard } from "../leave/LeaveCard";
import { getLeaveHighlight, LEAVE_HIGHLIGHTS } from "../leave/leaveHighlights";
import { CompanyHolidayCard, PersonalHolidayCard } from "./HolidayCards";
import { HolidayMarker } from "./HolidayMarker";
import { HolidaySheet, type HolidayDraft } from "./HolidaySheet";
import { isFailed, listHolidaySections } from "./listHolidaySections";
import { useCalendarItems, type CalendarItem } from "./useCalendarItems";

const LEGEND: LegendItem[] = [
  { label: "Company", marker: <HolidayMarker kind="company" /> },
  { label: "Mine", marker: <HolidayMarker kind="personal" /> },
  { label: "Time off", highlight: LEAVE_HIGHLIGHTS.approved },
  { label: "Pending", highlight: LEAVE_HIGHLIGHTS.pending },
];

function describeItem(item: CalendarItem): string {
  if (item.kind !== "leave") return item.record.name;
  return `${item.record.decision} ${item.part === "full" ? "time" : item.part} off`;
}

function getLeaveCaption(parts: DayPart[]): string | undefined {
  if (parts.length === 0) return undefined;
  return countDayParts(parts).lessThan(1) ? "½ off" : "off";
}

export function HolidaysScreen(): ReactNode {
  const today = useToday();
  const isDownloaded = useIsDownloaded();
  const { isWorkingDay } = useWorkCalendar();
  const selection = useMonthSelection();
  const { month, selectedDate } = selection;
  const items = useCalendarItems(month);
  const itemsByDate = groupBy(
    items.filter((item) => !isFailed(item)),
    ({ date }) => date,
  );
  const [draft, setDraft] = useState<HolidayDraft | null>(null);
  const defaultDate = selectedDate ?? (containsDate(month, today) ? today : month.startDate);

  function getDayAppearance(date: IsoDate): DayAppearance {
    const dayItems = itemsByDate.get(date) ?? [];
    const leaveItems = dayItems.filter((item) => item.kind === "leave");
    const kinds = dayItems.map(({ kind }) => kind);
    return {
      descriptions: dayItems.map(describeItem),
      highlight: getLeaveHighlight(leaveItems.map(({ record }) => record)),
      caption: getLeaveCaption(leaveItems.map(({ part }) => part)),
      muted: !isWorkingDay(date),
      markers: kinds.some((kind) => kind !== "leave") && (
        <>
          {kinds.includes("company") && <HolidayMarker kind="company" />}
          {kinds.includes("personal") && <HolidayMarker kind="personal" />}
        </>
      ),
    };
  }

  function renderItem(item: CalendarItem): ReactElement {
    switch (item.kind) {
      case "company":
        return <CompanyHolidayCard holiday={item.record} />;
      case "personal":
        return <PersonalHolidayCard holiday={item.record} onEdit={() => setDraft(item.record)} />;
      case "leave":
        return <LeaveCard request={item.record} days={countLeaveDays(item.record, isWorkingDay)} />;
    }
  }

  return (
    <>
      <SectionListScreen
        title="Holidays"
        headerAction={
          <Button
            label="Add"
            accessibilityLabel="Add holiday"
            icon={Plus}
            variant="text"
            onPress={() => setDraft({ date: defaultDate, name: "" })}
          />
        }
        sections={isDownloaded ? listHolidaySections(items, month, selectedDate) : []}
        initialNumToRender={4}
        keyExtractor={({ record }) => record.id}
        renderItem={renderItem}
        empty={<DownloadPlaceholder />}
      >
        {isDownloaded && (
          <MonthCalendar
            selection={selection}
            getDayAppearance={getDayAppearance}
            legend={LEGEND}
          />
        )}
      </SectionListScreen>
      {draft && (
        <HolidaySheet
          holiday={draft}
          onSaved={({ date }) => selection.showMonth(date)}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
