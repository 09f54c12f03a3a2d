import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

/** Text that does not scroll scales less than body text, to leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.4;

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };

export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="heading" {...HEADER_TEXT_PROPS}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted" {...HEADER_TEXT_PROPS}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
