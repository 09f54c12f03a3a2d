import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

/** Headers do not scroll, so their text stays on one line and scales less than body text. */
const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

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
