import { spacing } from "@hourtide/tokens";
import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeaderTitle } from "./HeaderTitle";
import { IconButton } from "./IconButton";

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function DetailHeader({ title, subtitle, action }: DetailHeaderProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
      <HeaderTitle title={title} subtitle={subtitle} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.sm },
});
