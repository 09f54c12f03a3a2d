import {
  describeHalfDays,
  formatDateRange,
  joinDetails,
  LEAVE_EVENT_LABELS,
  type IsoDate,
  type LeaveEvent,
} from "@hourtide/domain";
import { statusTones, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { useToday } from "../../store";
import { HistoryList, Section } from "../../ui";

const EVENT_TONES: Record<LeaveEvent["action"], Tone> = {
  request: statusTones.pending,
  approve: statusTones.approved,
  reject: statusTones.rejected,
  reopen: statusTones.pending,
  cancel: statusTones.cancelled,
  shorten: statusTones.partially_cancelled,
};

/** Returns the dates for the events that set them. */
function describeEventRange({ action, range }: LeaveEvent, today: IsoDate): string | undefined {
  const dates = joinDetails(formatDateRange(range, today), describeHalfDays(range));
  if (action === "request") return dates;
  return action === "shorten" ? `Now ${dates}` : undefined;
}

/** Newest first. */
export function LeaveHistory({ events }: { events: readonly LeaveEvent[] }): ReactNode {
  const today = useToday();
  const items = events.map((event) => ({
    ...event,
    title: LEAVE_EVENT_LABELS[event.action],
    tone: EVENT_TONES[event.action],
    detail: describeEventRange(event, today),
  }));
  return (
    <Section title="History">
      <HistoryList items={items.reverse()} />
    </Section>
  );
}
