import {
  countDayParts,
  formatDate,
  formatDateRange,
  formatDays,
  listAbsences,
} from "@hourtide/domain";
import type Decimal from "decimal.js";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactNode } from "react";
import type { ScreenProps } from "../../navigation/routes";
import { useRecords, useToday } from "../../store";
import {
  Banner,
  Card,
  Divider,
  EmptyState,
  Row,
  Screen,
  Section,
  SectionListScreen,
  Stack,
  Text,
} from "../../ui";
import { LeaveCard } from "../leave/LeaveCard";
import { useOwnMember } from "../team/useMember";
import { BalanceCard } from "./BalanceCard";
import { describeDaysLeft } from "./describeDaysLeft";
import { useBalances, type LeaveTypeBalance } from "./useBalances";

export function BalanceDetailScreen({ route }: ScreenProps<"BalanceDetail">): ReactNode {
  const balance = useBalances().find(({ leaveType }) => leaveType.id === route.params.leaveTypeId);
  if (balance) return <BalanceDetail balance={balance} />;
  return (
    <Screen title="Balance">
      <EmptyState
        icon={TreePalm}
        tone="neutral"
        title="No balance to show"
        message="This type of time off no longer has an allowance."
      />
    </Screen>
  );
}

function formatSignedDays(days: Decimal): string {
  return `${days.lessThan(0) ? "−" : "+"}${days.abs().toString()}`;
}

function BalanceDetail({ balance }: { balance: LeaveTypeBalance }): ReactNode {
  const { leaveType, leaveYear, lines, left, leftAtYearEnd, upcomingLapse } = balance;
  const today = useToday();
  const absences = listAbsences([useOwnMember()], useRecords("leaveRequests"), leaveYear).filter(
    ({ request }) => request.leaveTypeId === leaveType.id,
  );

  return (
    <SectionListScreen
      title="Balance"
      subtitle={formatDateRange(leaveYear)}
      sections={[
        {
          title: "Requests that count",
          items: absences,
          emptyMessage: "None in this leave year yet.",
        },
      ]}
      keyExtractor={({ request }) => request.id}
      renderItem={({ request, portions }) => (
        <LeaveCard request={request} days={countDayParts(portions.map(({ part }) => part))} />
      )}
    >
      <BalanceCard balance={balance} />
      {upcomingLapse && (
        <Banner
          tone="warning"
          message={`${formatDays(upcomingLapse.days)} carried over will lapse unless used by ${formatDate(upcomingLapse.date, today)}.`}
        />
      )}
      <Section title="How it adds up">
        <Card>
          {lines.map(({ label, days }, index) => (
            <LineRow key={index} label={label} value={formatSignedDays(days)} variant="body" />
          ))}
          <Divider />
          <LineRow label="Left" value={formatDays(left).replace("-", "−")} variant="subheading" />
          {leftAtYearEnd && (
            <Text variant="caption" color="muted">
              You earn days each month. With no further requests, you end the leave year with{" "}
              {describeDaysLeft(leftAtYearEnd)}.
            </Text>
          )}
        </Card>
      </Section>
    </SectionListScreen>
  );
}

interface LineRowProps {
  label: string;
  value: string;
  variant: "body" | "subheading";
}

function LineRow({ label, value, variant }: LineRowProps): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} gap="md">
      <Stack fill>
        <Text variant={variant}>{label}</Text>
      </Stack>
      <Text variant={variant} tabular>
        {value}
      </Text>
    </Row>
  );
}
