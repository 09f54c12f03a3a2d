import {
  compareKeys,
  countLeaveDays,
  LEAVE_STATUS_LABELS,
  listLeaveStatuses,
  type LeaveRequest,
} from "@hourtide/domain";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { memo, useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useIsDownloaded, useRecords, useToday, useWorkCalendar } from "../../store";
import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  Row,
  Screen,
  SectionListScreen,
  type Option,
} from "../../ui";
import { BalanceCarousel } from "../balances/BalanceCarousel";
import { DownloadPlaceholder } from "../entries/DownloadPlaceholder";
import { LeaveCard } from "./LeaveCard";
import { LeaveFormSheet } from "./LeaveFormSheet";

const FILTER_STATUSES = ["pending", "approved", "rejected", "cancelled"] as const;
type StatusFilter = "all" | (typeof FILTER_STATUSES)[number];

const FILTER_OPTIONS: Option<StatusFilter>[] = [
  { value: "all", label: "All" },
  ...FILTER_STATUSES.map((value) => ({ value, label: LEAVE_STATUS_LABELS[value] })),
];

/** A shortened request matches both its decision and "cancelled". */
function matchesFilter(request: LeaveRequest, filter: StatusFilter): boolean {
  const statuses = listLeaveStatuses(request);
  if (filter === "cancelled" && statuses.includes("partially_cancelled")) return true;
  return filter === "all" || statuses.includes(filter);
}

export function TimeOffScreen({ route }: ScreenProps<"TimeOff" | "MyTimeOff">): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = useCallback(() => setIsFormOpen(true), []);
  return (
    <>
      <RequestList
        title={route.name === "MyTimeOff" ? "Time off" : undefined}
        onOpenForm={openForm}
      />
      {isFormOpen && <LeaveFormSheet onClose={() => setIsFormOpen(false)} />}
    </>
  );
}

interface RequestListProps {
  title: string | undefined;
  onOpenForm: () => void;
}

const RequestList = memo(function RequestList({ title, onOpenForm }: RequestListProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const isDownloaded = useIsDownloaded();
  const { isWorkingDay } = useWorkCalendar();
  const allRequests = useRecords("leaveRequests");
  const hasLeaveTypes = useRecords("leaveTypes").some(({ active }) => active);
  const [filter, setFilter] = useState<StatusFilter>("all");

  if (!isDownloaded) {
    return (
      <Screen title={title}>
        <DownloadPlaceholder />
      </Screen>
    );
  }

  const requests = allRequests
    .filter((request) => matchesFilter(request, filter))
    .sort((first, second) => compareKeys(first.startDate, second.startDate));

  return (
    <SectionListScreen
      title={title}
      sections={[
        { title: "Coming up", items: requests.filter(({ endDate }) => endDate >= today) },
        { title: "Past", items: requests.filter(({ endDate }) => endDate < today).reverse() },
      ]}
      initialNumToRender={6}
      keyExtractor={({ id }) => id}
      renderItem={(request) => (
        <LeaveCard request={request} days={countLeaveDays(request, isWorkingDay)} />
      )}
      empty={<NoRequests filter={filter} />}
    >
      <BalanceCarousel />
      {!hasLeaveTypes && (
        <Banner message="Your company has no types of time off yet. Contact your administrator." />
      )}
      <Row wrap>
        <Button
          label="New request"
          icon={Plus}
          fill
          disabled={!hasLeaveTypes}
          onPress={onOpenForm}
        />
        <Button
          label="Holidays"
          icon={CalendarDays}
          variant="outline"
          fill
          onPress={() => navigation.navigate("Holidays")}
        />
      </Row>
      {allRequests.length > 0 && (
        <ChipGroup label="Status" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      )}
    </SectionListScreen>
  );
});

function NoRequests({ filter }: { filter: StatusFilter }): ReactElement {
  if (filter !== "all") {
    return (
      <EmptyState
        icon={TreePalm}
        tone="neutral"
        title={`No ${filter} requests`}
        message="Choose All to see the others."
      />
    );
  }
  return (
    <EmptyState
      icon={TreePalm}
      title="No requests yet"
      message="Planning a break? Start with New request."
    />
  );
}
