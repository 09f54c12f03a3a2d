import { getTimesheetId } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { Screen } from "../../ui";
import { MissingTimesheet } from "./MissingTimesheet";
import { TimesheetView } from "./TimesheetView";
import { useTimesheetTarget } from "./useTimesheetTarget";

export function TimesheetDetailScreen({ route }: ScreenProps<"TimesheetDetail">): ReactNode {
  const navigation = useAppNavigation();
  const target = useTimesheetTarget(route.params.timesheetId);
  if (!target) {
    return (
      <Screen title="Timesheet">
        <MissingTimesheet />
      </Screen>
    );
  }
  return (
    <TimesheetView
      {...target}
      isDetail
      onChangePeriod={({ id }) =>
        navigation.setParams({ timesheetId: getTimesheetId(target.userId, id) })
      }
    />
  );
}
