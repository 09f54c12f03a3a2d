import { listLeaveStatuses, type LeaveRequest } from "@hourtide/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row, StatusPill } from "../../ui";

export function LeaveStatusPills({ request }: { request: LeaveRequest }): ReactNode {
  return (
    <Row wrap gap="xs" style={styles.row}>
      {listLeaveStatuses(request).map((status) => (
        <StatusPill key={status} status={status} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: "100%" } });
