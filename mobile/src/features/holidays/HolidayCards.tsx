import { formatWeekdayDate, type HolidayFields } from "@hourtide/domain";
import type { LocalHoliday } from "@hourtide/sync";
import { spacing } from "@hourtide/tokens";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useActions, useToday } from "../../store";
import { Card, DateTile, Icon, ListRow, showErrorToast, SyncStatus } from "../../ui";
import { HOLIDAY_TONES } from "./HolidayMarker";

export function CompanyHolidayCard({ holiday }: { holiday: HolidayFields }): ReactNode {
  return (
    <Card flush>
      <ListRow
        accessible
        leading={<DateTile date={holiday.date} tone={HOLIDAY_TONES.company} />}
        title={holiday.name}
        subtitle={`${formatWeekdayDate(holiday.date, useToday())} · Company holiday`}
        style={styles.row}
      />
    </Card>
  );
}

interface PersonalHolidayCardProps {
  holiday: LocalHoliday;
  onEdit: () => void;
}

export function PersonalHolidayCard({ holiday, onEdit }: PersonalHolidayCardProps): ReactNode {
  const { discardHolidayChange } = useActions();
  const discardAction = {
    label: "Discard change",
    onPress: () => discardHolidayChange(holiday.companyId, holiday.id).catch(showErrorToast),
  };
  return (
    <Card flush>
      <SyncStatus
        state={holiday.syncState}
        reason={holiday.failure?.message}
        actions={[discardAction]}
      >
        <ListRow
          leading={<DateTile date={holiday.date} tone={HOLIDAY_TONES.personal} />}
          title={holiday.name}
          subtitle={`${formatWeekdayDate(holiday.date, useToday())} · My holiday`}
          trailing={!holiday.failure && <Icon icon={Pencil} size="sm" />}
          style={styles.row}
          onPress={holiday.failure ? undefined : onEdit}
        />
      </SyncStatus>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.ms } });
