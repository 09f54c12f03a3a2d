import { formatDateAs, type DateRange } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useToday } from "../../store";
import { AbsencePills } from "../entries/AbsencePills";
import { HoursSummaryCard } from "../entries/HoursSummaryCard";
import { useOwnDays } from "../entries/useOwnDays";
import { WeekBars } from "./WeekBars";

interface TodaySummaryProps {
  weekRange: DateRange;
  children: ReactNode;
}

/** Today's total beside the week's bars. */
export function TodaySummary({ weekRange, children }: TodaySummaryProps): ReactNode {
  const today = useToday();
  const days = useOwnDays(weekRange)?.days ?? [];
  const day = days.find(({ date }) => date === today);
  if (!day) return null;
  return (
    <HoursSummaryCard
      title={formatDateAs(today, "dddd D MMM")}
      figures={day}
      accessory={<WeekBars days={days} />}
    >
      <AbsencePills day={day} />
      {children}
    </HoursSummaryCard>
  );
}
