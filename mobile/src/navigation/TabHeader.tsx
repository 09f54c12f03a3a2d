import { spacing } from "@hourtide/tokens";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Bell from "lucide-react-native/icons/bell";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMembership, useMemberships, useUnreadCount } from "../store";
import { HeaderTitle, IconButton, Row } from "../ui";
import { useAppNavigation } from "./routes";

export const TabHeader = memo(function TabHeader({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { companyName } = useMembership();
  const companyCount = useMemberships()?.length ?? 0;
  const unreadCount = useUnreadCount();

  return (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      <HeaderTitle title={title} subtitle={companyName} />
      {companyCount > 1 && (
        <IconButton
          icon={ArrowLeftRight}
          label="Switch company"
          variant="outline"
          onPress={() => navigation.navigate("CompanyPicker")}
        />
      )}
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
        variant="outline"
        badgeCount={unreadCount}
        onPress={() => navigation.navigate("Notifications")}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.ms,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.md + spacing.xs,
    paddingRight: spacing.md,
  },
});
