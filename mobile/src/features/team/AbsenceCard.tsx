import { countLeaveDays, type LeaveRequest } from "@hourtide/domain";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Icon, Row, Stack, Text } from "../../ui";
import { LeaveCard } from "../leave/LeaveCard";
import type { Member } from "./useMember";

interface AbsenceCardProps {
  owner: Member;
  request: LeaveRequest;
  /** The names of the others who are away at the same time. */
  overlapNames?: readonly string[];
}

function describeOverlaps(names: readonly string[]): string {
  const label = names.length === 1 ? "Also away" : `${names.length} others away`;
  return `${label}: ${names.join(", ")}`;
}

/** A team member's request. */
export function AbsenceCard({ owner, request, overlapNames = [] }: AbsenceCardProps): ReactNode {
  const overlapColor = request.decision === "pending" ? "warning" : "muted";
  return (
    <LeaveCard
      request={request}
      days={countLeaveDays(request, owner.calendar.isWorkingDay)}
      ownerName={owner.displayName}
    >
      {overlapNames.length > 0 && (
        <Row>
          <Icon icon={Users} size="sm" color={overlapColor} />
          <Stack fill>
            <Text variant="caption" color={overlapColor} numberOfLines={2}>
              {describeOverlaps(overlapNames)}
            </Text>
          </Stack>
        </Row>
      )}
    </LeaveCard>
  );
}
