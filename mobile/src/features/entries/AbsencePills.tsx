import { isApprovedPortion, joinDetails, type DaySummary } from "@hourtide/domain";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Pill, Row } from "../../ui";
import { useLeaveTypeName } from "../leave/useLeaveTypeName";

interface AbsencePillsProps {
  day: DaySummary;
  style?: StyleProp<ViewStyle>;
}

/** The day's company holiday and time off. Renders nothing if it has neither. */
export function AbsencePills({ day, style }: AbsencePillsProps): ReactNode {
  if (day.holidayName === null && day.leave.length === 0) return null;
  return (
    <Row wrap gap="xs" style={style}>
      {day.holidayName !== null && (
        <Pill tone="info" label={joinDetails("Holiday", day.holidayName)} />
      )}
      {day.leave.map((portion) => (
        <LeavePill key={portion.part} portion={portion} />
      ))}
    </Row>
  );
}

function LeavePill({ portion }: { portion: DaySummary["leave"][number] }): ReactNode {
  const typeName = useLeaveTypeName(portion.request.leaveTypeId);
  const isApproved = isApprovedPortion(portion);
  return (
    <Pill
      tone={isApproved ? "success" : "warning"}
      label={joinDetails(
        !isApproved && "Pending",
        typeName,
        portion.part !== "full" && portion.part,
      )}
    />
  );
}
