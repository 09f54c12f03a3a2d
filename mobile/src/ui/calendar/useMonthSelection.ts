import { addMonths, getMonthRange, type DateRange, type IsoDate } from "@hourtide/domain";
import { useState } from "react";
import { useToday } from "../../store";

export interface MonthSelection {
  month: DateRange;
  /** A day of `month`, or null for all of it. */
  selectedDate: IsoDate | null;
  selectDate: (date: IsoDate | null) => void;
  /** Shows the month that contains `date`, with no day selected. */
  showMonth: (date: IsoDate) => void;
  stepMonth: (direction: -1 | 1) => void;
}

/** The state of a `MonthCalendar`. It starts on the current month. */
export function useMonthSelection(): MonthSelection {
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthRange(today));
  const [selectedDate, selectDate] = useState<IsoDate | null>(null);

  function showMonth(date: IsoDate): void {
    setMonth(getMonthRange(date));
    selectDate(null);
  }

  return {
    month,
    selectedDate,
    selectDate,
    showMonth,
    stepMonth: (direction) => showMonth(addMonths(month.startDate, direction)),
  };
}
