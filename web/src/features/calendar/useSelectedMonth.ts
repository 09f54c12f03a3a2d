import { dateSchema, getMonthRange, type DateRange, type IsoDate } from "@hourtide/domain";
import { useMemo } from "react";
import { useToday } from "../../hooks/companyData";
import { useSearchParameter } from "../../hooks/useSearchParameter";

/** Returns the month that the address names, by default the current one, and its setter. */
export function useSelectedMonth(): [DateRange, (date: IsoDate) => void] {
  const [dateParameter, setDate] = useSearchParameter("month");
  const date = dateSchema.catch(useToday()).parse(dateParameter);
  return [useMemo(() => getMonthRange(date), [date]), setDate];
}
