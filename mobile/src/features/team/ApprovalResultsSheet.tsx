import { formatDateRange, formatHours, REFUSAL_MESSAGES } from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../store";
import { Button, Icon, ListRow, Sheet, Text, VirtualList } from "../../ui";
import { ReadReceipt } from "../notifications/ReadReceipt";
import type { ApprovalResult } from "./useApproveTimesheets";

const MAX_UNVIRTUALIZED_ROW_COUNT = 8;

interface ApprovalResultsSheetProps {
  results: readonly ApprovalResult[];
  onClose: () => void;
}

export function ApprovalResultsSheet({ results, onClose }: ApprovalResultsSheetProps): ReactNode {
  const approvedResults = results.filter(({ refusal }) => !refusal);
  const orderedResults = [...results.filter(({ refusal }) => refusal), ...approvedResults];
  const isVirtualized = results.length > MAX_UNVIRTUALIZED_ROW_COUNT;
  return (
    <Sheet
      title={`${approvedResults.length} of ${results.length} approved`}
      fullHeight={isVirtualized}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ReadReceipt targetIds={approvedResults.map(({ timesheet }) => timesheet.id)} />
      {isVirtualized ? (
        <VirtualList
          tabIndex={0}
          data={orderedResults}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <ResultRow result={item} />}
        />
      ) : (
        <View style={styles.shortList}>
          {orderedResults.map((result) => (
            <ResultRow key={result.key} result={result} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function ResultRow({ result }: { result: ApprovalResult }): ReactNode {
  const { ownerName, timesheet, refusal } = result;
  const dates = formatDateRange(timesheet, useToday());
  const tone = refusal ? "danger" : "success";
  return (
    <ListRow
      accessible
      leading={<Icon icon={refusal ? CircleAlert : CircleCheck} size="lg" color={tone} />}
      title={ownerName}
      subtitle={`${dates} · ${formatHours(timesheet.totalHundredths)}`}
    >
      <Text variant="label" color={tone}>
        {refusal ? REFUSAL_MESSAGES[refusal] : "Approved"}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ shortList: { marginHorizontal: -spacing.md } });
