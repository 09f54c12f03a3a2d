import { opacities, spacing } from "@hourtide/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { Icon } from "./Icon";
import { useIsLargeText } from "./largeText";
import { Text } from "./Text";
import { createStyles, type ContentColor } from "./theme";

export interface ListRowProps extends ViewProps {
  title: string;
  titleColor?: ContentColor;
  subtitle?: string;
  /** A figure at the end of the row, or on its last line when text is large. */
  value?: string;
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

/** `children` go under the subtitle. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  chevron,
  onPress,
  disabled,
  children,
  style,
  ...viewProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text variant="bodyStrong" tabular>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {chevron && <Icon icon={ChevronRight} size="sm" />}
    </>
  );

  if (!onPress) {
    return (
      <View {...viewProps} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  texts: { flex: 1, gap: spacing.xxs },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: opacities.disabled },
}));
