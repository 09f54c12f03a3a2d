import CalendarDays from "lucide-react-native/icons/calendar-days";
import CheckCheck from "lucide-react-native/icons/check-check";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { Button, EmptyState, Row, SectionListScreen } from "../../ui";
import { LeaveFormSheet } from "../leave/LeaveFormSheet";
import { AbsenceCard } from "./AbsenceCard";
import { LoadingState } from "./LoadingState";
import { RefreshErrorBanner } from "./RefreshErrorBanner";
import { useRefreshTeam } from "./teamCache";
import { useLeaveQueue } from "./useLeaveQueue";

export function LeaveTab(): ReactNode {
  const navigation = useAppNavigation();
  const refreshTeam = useRefreshTeam();
  const queue = useLeaveQueue();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { pending = [], upcoming = [], hasActiveMembers = false } = queue.data ?? {};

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
        renderItem={(item) => (
          <AbsenceCard {...item} overlapNames={queue.data?.listOverlapNames(item)} />
        )}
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
            disabled={!hasActiveMembers}
            onPress={() => setIsFormOpen(true)}
          />
        </Row>
      </SectionListScreen>
      {isFormOpen && <LeaveFormSheet forTeamMember onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
