import { countLeaveDays, type LeaveRequest } from "@hourtide/domain";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Icon, Row, Stack, Text } from "../../ui";
import { LeaveCard } from "../leave/LeaveCard";
import type { Member } from "./useMember";

const MAX_NAMED_OVERLAP_COUNT = 2;

interface AbsenceCardProps {
  owner: Member;
  request: LeaveRequest;
  /** The names of the others who are away at the same time. */
  overlapNames?: readonly string[];
}

function describeOverlaps(names: readonly string[]): string {
  const unnamedCount = names.length - MAX_NAMED_OVERLAP_COUNT;
  const listedNames = names.slice(0, MAX_NAMED_OVERLAP_COUNT).join(", ");
  return `Also away: ${listedNames}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ""}`;
}

/** A team member's request. */
export function AbsenceCard({ owner, request, overlapNames = [] }: AbsenceCardProps): ReactNode {
  return (
    <LeaveCard
      request={request}
      days={countLeaveDays(request, owner.calendar.isWorkingDay)}
      ownerName={owner.displayName}
    >
      {overlapNames.length > 0 && (
        <Row>
          <Icon icon={Users} size="sm" color="warning" />
          <Stack fill>
            <Text variant="caption" color="warning">
              {describeOverlaps(overlapNames)}
            </Text>
          </Stack>
        </Row>
      )}
    </LeaveCard>
  );
}
