import { iconSizes } from "@hourtide/tokens";
import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { getContentColor, useTheme, type ContentColor } from "./theme";

/** Import each icon by itself: `import Clock from "lucide-react-native/icons/clock"`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  color?: ContentColor;
}

const FIXED_SIZE = { flexShrink: 0 };

/** Hidden from screen readers: the text or label beside an icon carries its meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = "md",
  color = "muted",
}: IconProps): ReactNode {
  const strokeColor = getContentColor(useTheme(), color);
  return <Glyph aria-hidden size={iconSizes[size]} color={strokeColor} style={FIXED_SIZE} />;
});
