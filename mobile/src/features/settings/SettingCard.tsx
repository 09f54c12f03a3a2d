import { spacing, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, ListRow, type IconComponent } from "../../ui";

interface SettingCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  /** A button that changes the state which the card describes. */
  children?: ReactNode;
}

export function SettingCard({ icon, tone, title, message, children }: SettingCardProps): ReactNode {
  return (
    <Card flush>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={message} />
      {children ? <View style={styles.action}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.md, paddingTop: 0 } });
