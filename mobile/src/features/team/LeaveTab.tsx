import { compareKeys, indexById, isActiveLeave, type LeaveRequest } from "@hourtide/domain";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CheckCheck from "lucide-react-native/icons/check-check";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useToday } from "../../store";
import { Button, EmptyState, Row, SectionListScreen } from "../../ui";
import { LeaveFormSheet } from "../leave/LeaveFormSheet";
import { AbsenceCard } from "./AbsenceCard";
import { LoadingState } from "./LoadingState";
import { RefreshErrorBanner } from "./RefreshErrorBanner";
import { useRefreshTeam, type Loadable } from "./teamCache";
import { usePendingLeave, useTeamLeave } from "./teamQueries";
import { useActiveMembers, useTeamMembers, type Member } from "./useMember";
import { useTeamOverlaps } from "./useTeamAbsences";

interface OwnedRequest {
  owner: Member;
  request: LeaveRequest;
}

function useLeaveQueue(): Loadable<{ pending: OwnedRequest[]; upcoming: OwnedRequest[] }> {
  const today = useToday();
  const members = useTeamMembers().data;
  const pendingLeave = usePendingLeave();
  const teamLeave = useTeamLeave(today);
  const error = pendingLeave.error ?? teamLeave.error;
  if (!members || !pendingLeave.data) return { data: undefined, error };

  const membersById = indexById(members);
  function attachOwners(requests: readonly LeaveRequest[]): OwnedRequest[] {
    return requests
      .flatMap((request) => {
        const owner = membersById.get(request.userId);
        return owner ? [{ owner, request }] : [];
      })
      .sort((first, second) => compareKeys(first.request.startDate, second.request.startDate));
  }

  const upcomingRequests = (teamLeave.data ?? []).filter(
    (request) =>
      isActiveLeave(request) && request.decision === "approved" && request.endDate >= today,
  );
  const data = {
    pending: attachOwners(pendingLeave.data),
    upcoming: attachOwners(upcomingRequests),
  };
  return { data, error };
}

export function LeaveTab(): ReactNode {
  const navigation = useAppNavigation();
  const refreshTeam = useRefreshTeam();
  const queue = useLeaveQueue();
  const hasMembers = Boolean(useActiveMembers()?.length);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { pending = [], upcoming = [] } = queue.data ?? {};

  return (
    <>
      <SectionListScreen
        onRefresh={refreshTeam}
        sections={[
          {
            title: "To review",
            items: pending,
            emptyMessage: upcoming.length > 0 ? "Nothing to review" : undefined,
          },
          { title: "Approved and coming up", items: upcoming },
        ]}
        keyExtractor={({ request }) => request.id}
        renderItem={(item) => <QueueCard {...item} />}
        empty={
          queue.data ? (
            <EmptyState
              icon={CheckCheck}
              title="Nothing to review"
              message="Time off that your team asks for shows up here."
            />
          ) : (
            <LoadingState error={queue.error} />
          )
        }
      >
        <RefreshErrorBanner {...queue} />
        <Row wrap>
          <Button
            label="Team calendar"
            icon={CalendarDays}
            variant="secondary"
            compact
            fill
            onPress={() => navigation.navigate("TeamCalendar")}
          />
          <Button
            label="Add time off"
            icon={Plus}
            variant="secondary"
            compact
            fill
            disabled={!hasMembers}
            onPress={() => setIsFormOpen(true)}
          />
        </Row>
      </SectionListScreen>
      {isFormOpen && <LeaveFormSheet forTeamMember onClose={() => setIsFormOpen(false)} />}
    </>
  );
}

function QueueCard({ owner, request }: OwnedRequest): ReactNode {
  const { data: overlaps = [] } = useTeamOverlaps(owner, request);
  const colleagues = [...new Set(overlaps.map(({ person }) => person))];
  const overlapNames = colleagues.map(({ displayName }) => displayName);
  return <AbsenceCard owner={owner} request={request} overlapNames={overlapNames} />;
}
