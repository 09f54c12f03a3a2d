import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useProjectColor } from "./useProjectColor";

/** A bar in the project's colour, which leads a row. */
export function ProjectMarker({ projectId }: { projectId: string }): ReactNode {
  const backgroundColor = useProjectColor(projectId);
  return <View style={[styles.marker, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  marker: { width: 4, alignSelf: "stretch", marginVertical: spacing.xxs, borderRadius: radii.full },
});
