import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { useAppNavigation } from "../../navigation/routes";
import { BalanceCard } from "./BalanceCard";
import { useBalances } from "./useBalances";

/** How much narrower than the screen's content a card is, so that the next one shows. */
const NEXT_CARD_INSET = spacing.ms;

export function BalanceCarousel(): ReactNode {
  const navigation = useAppNavigation();
  const balances = useBalances();
  const contentWidth = useSafeAreaFrame().width - 2 * spacing.md;
  if (balances.length === 0) return null;

  const width = balances.length > 1 ? contentWidth - NEXT_CARD_INSET : contentWidth;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {balances.map((balance) => (
        <BalanceCard
          key={balance.leaveType.id}
          balance={balance}
          style={{ width }}
          onPress={() =>
            navigation.navigate("BalanceDetail", { leaveTypeId: balance.leaveType.id })
          }
        />
      ))}
    </ScrollView>
  );
}

// The vertical padding keeps the cards' shadows from being clipped.
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md, marginBottom: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
