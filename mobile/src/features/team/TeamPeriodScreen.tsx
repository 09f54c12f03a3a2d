import {
  findPeriod,
  formatDateRange,
  isAwaitingSubmission,
  isEditableStatus,
  type IsoDate,
  type Period,
} from "@hourtide/domain";
import BellRing from "lucide-react-native/icons/bell-ring";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useIsOnline, usePeriods, useToday } from "../../store";
import {
  Button,
  EmptyState,
  ListScreen,
  OfflineNotice,
  PeriodStepper,
  Screen,
  Skeleton,
} from "../../ui";
import { LoadingState } from "./LoadingState";
import { MemberPeriodCard } from "./MemberPeriodCard";
import { RefreshErrorBanner } from "./RefreshErrorBanner";
import { useRefreshTeam } from "./teamCache";
import { useRemindMembers } from "./useRemindMembers";
import { useTeamPeriod, type MemberPeriod } from "./useTeamPeriod";

const TITLE = "Whole team";

export function TeamPeriodScreen(): ReactNode {
  const periods = usePeriods();
  const [date, setDate] = useState(useToday());
  const period = findPeriod(periods, date) ?? periods[0];
  if (!period) {
    return (
      <Screen title={TITLE}>
        <Skeleton />
      </Screen>
    );
  }
  return <TeamPeriodList period={period} onDateChange={setDate} />;
}

function isSubmitted({ timesheet }: MemberPeriod): boolean {
  return !isEditableStatus(timesheet.status);
}

interface TeamPeriodListProps {
  period: Period;
  onDateChange: (date: IsoDate) => void;
}

function TeamPeriodList({ period, onDateChange }: TeamPeriodListProps): ReactNode {
  const periods = usePeriods();
  const today = useToday();
  const isOnline = useIsOnline();
  const refreshTeam = useRefreshTeam();
  const teamPeriod = useTeamPeriod(period);
  const reminder = useRemindMembers(period.id);
  const memberPeriods = teamPeriod.data ?? [];
  const submittedPeriods = memberPeriods.filter(isSubmitted);
  const unsubmittedPeriods = memberPeriods.filter((item) => !isSubmitted(item));
  const periodIndex = periods.indexOf(period);

  function canRemind({ member, timesheet }: MemberPeriod): boolean {
    return period.startDate <= today && isAwaitingSubmission(timesheet, member);
  }
  const remindableMembers = memberPeriods.filter(canRemind).map(({ member }) => member);

  return (
    <ListScreen
      title={TITLE}
      onRefresh={refreshTeam}
      data={[...unsubmittedPeriods, ...submittedPeriods]}
      keyExtractor={({ member }) => member.userId}
      renderItem={({ item }) => (
        <MemberPeriodCard
          memberPeriod={item}
          onRemind={canRemind(item) ? () => reminder.mutate([item.member]) : undefined}
          isRemindDisabled={!isOnline || reminder.isPending}
        />
      )}
      empty={
        teamPeriod.data ? (
          <EmptyState
            icon={Users}
            title="Nobody in this period"
            message="Try another period, or ask your administrator to add people to your team."
          />
        ) : (
          <LoadingState error={teamPeriod.error} />
        )
      }
      footer={
        remindableMembers.length > 0 && (
          <>
            <OfflineNotice action="send reminders" />
            <Button
              label={`Remind ${remindableMembers.length} to submit`}
              icon={BellRing}
              disabled={!isOnline}
              loading={reminder.isPending}
              onPress={() => reminder.mutate(remindableMembers)}
            />
          </>
        )
      }
    >
      <PeriodStepper
        title={formatDateRange(period, today)}
        subtitle={
          teamPeriod.data && `${submittedPeriods.length} of ${memberPeriods.length} submitted`
        }
        hasPrevious={periodIndex > 0}
        hasNext={periodIndex < periods.length - 1}
        onStep={(direction) => onDateChange((periods[periodIndex + direction] ?? period).startDate)}
      />
      <RefreshErrorBanner {...teamPeriod} />
    </ListScreen>
  );
}
