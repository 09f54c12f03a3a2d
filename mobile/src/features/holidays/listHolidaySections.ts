import { containsDate, formatDateAs, type DateRange, type IsoDate } from "@hourtide/domain";
import type { ListSection } from "../../ui";
import type { CalendarItem } from "./useCalendarItems";

export function isFailed(item: CalendarItem): boolean {
  return item.kind === "personal" && item.record.syncState === "failed";
}

function removeDuplicateRecords(items: readonly CalendarItem[]): CalendarItem[] {
  return [...new Map(items.map((item) => [item.record, item])).values()];
}

/** Failed changes come first whatever their date, so that none stays hidden in another month. */
export function listHolidaySections(
  allItems: readonly CalendarItem[],
  month: DateRange,
  selectedDate: IsoDate | null,
): ListSection<CalendarItem>[] {
  const failedSection = { title: "Not saved", items: allItems.filter(isFailed) };
  const items = allItems.filter((item) => !isFailed(item));
  if (selectedDate) {
    return [
      failedSection,
      {
        title: formatDateAs(selectedDate, "dddd D MMMM"),
        items: items.filter(({ date }) => date === selectedDate),
        emptyMessage: "Nothing on this day. Use Add to mark it as your own holiday.",
      },
    ];
  }
  return [
    failedSection,
    {
      title: `In ${formatDateAs(month.startDate, "MMMM")}`,
      items: removeDuplicateRecords(items.filter(({ date }) => containsDate(month, date))),
      emptyMessage: "No holidays or time off this month. Use Add to mark a day of your own.",
    },
    { title: "Later holidays", items: items.filter(({ date }) => date > month.endDate) },
  ];
}
