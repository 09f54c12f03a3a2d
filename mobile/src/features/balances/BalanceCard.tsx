import { formatLeaveYear } from "@hourtide/domain";
import { radii, spacing, type Tone } from "@hourtide/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Card, FigureRow, Icon, Row, Stack, Text, createStyles, useTheme } from "../../ui";
import { describeDaysLeft } from "./describeDaysLeft";
import type { LeaveTypeBalance } from "./useBalances";

const USAGE_PARTS = [
  { field: "taken", label: "Taken", tone: "brand" },
  { field: "booked", label: "Booked", tone: "info" },
  { field: "pending", label: "Pending", tone: "warning" },
] as const satisfies { field: keyof LeaveTypeBalance; label: string; tone: Tone }[];

interface BalanceCardProps {
  balance: LeaveTypeBalance;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function BalanceCard({ balance, onPress, style }: BalanceCardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { leaveType, leaveYear, entitled, left } = balance;
  const headline = describeDaysLeft(left);
  const usage = USAGE_PARTS.map(({ field, label, tone }) => ({
    label,
    days: balance[field],
    backgroundColor: tones[tone].solid,
  }));
  const figures = [
    { label: "Entitled", value: entitled.toString() },
    ...usage.map(({ label, days, backgroundColor }) => ({
      label,
      value: days.toString(),
      marker: <View style={[styles.dot, { backgroundColor }]} />,
    })),
  ];
  const description = [headline, ...figures.map(({ label, value }) => `${label} ${value}`)];

  return (
    <Card
      accessible
      role={onPress ? "button" : "group"}
      aria-label={`${leaveType.name}: ${description.join(", ")}`}
      onPress={onPress}
      style={style}
    >
      <Row>
        <Stack fill gap="xxs">
          <Text variant="label" color="muted" numberOfLines={1}>
            {leaveType.name} · {formatLeaveYear(leaveYear)}
          </Text>
          <Text variant="title" color={left.lessThan(0) ? "warning" : "default"}>
            {headline}
          </Text>
        </Stack>
        {onPress && <Icon icon={ChevronRight} size="sm" />}
      </Row>
      <View style={styles.track}>
        {usage
          .filter(({ days }) => !days.isZero())
          .map(({ label, days, backgroundColor }) => (
            <View key={label} style={{ flexGrow: days.toNumber(), backgroundColor }} />
          ))}
        {left.greaterThan(0) && <View style={{ flexGrow: left.toNumber() }} />}
      </View>
      <FigureRow figures={figures} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    flexDirection: "row",
    gap: spacing.xxs,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
}));
