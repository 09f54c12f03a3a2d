import type { Project } from "@hourtide/domain";
import { radii, spacing } from "@hourtide/tokens";
import Play from "lucide-react-native/icons/play";
import { memo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useDevice } from "../../device/deviceContext";
import { useTimer } from "../../store";
import { Card, Icon, Section, Stack, Text, useIsLargeText } from "../../ui";
import { useProjectNames, useRecentProjects } from "../entries/projectHooks";
import { useProjectColor } from "../entries/useProjectColor";

interface RecentProjectsProps {
  /** Lists the tiles at full width, instead of on one line that scrolls. */
  stacked?: boolean;
  onStart: (projectId: string) => void;
}

/** Tiles, each of which starts the timer on its project. */
export function RecentProjects({ stacked, onStart }: RecentProjectsProps): ReactNode {
  const inlineWidth = useIsLargeText() ? styles.largeTextWidth : styles.inlineWidth;
  const timer = useTimer();
  const projects = useRecentProjects().filter(({ id }) => id !== timer?.projectId);
  if (projects.length === 0) return null;
  const tiles = projects.map((project) => (
    <ProjectTile
      key={project.id}
      project={project}
      style={!stacked && inlineWidth}
      onStart={onStart}
    />
  ));
  return (
    <Section title={timer ? "Switch to" : "Recent projects"}>
      {stacked ? (
        <Stack>{tiles}</Stack>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.tiles}
        >
          {tiles}
        </ScrollView>
      )}
    </Section>
  );
}

interface ProjectTileProps extends Pick<RecentProjectsProps, "onStart"> {
  project: Project;
  style: StyleProp<ViewStyle>;
}

function ProjectTile({ project, style, onStart }: ProjectTileProps): ReactNode {
  const { playHaptic } = useDevice();
  const { accountName = "" } = useProjectNames(project.id);
  return (
    <Card
      aria-label={`Start ${project.name}, ${accountName}`}
      style={[styles.tile, style]}
      onPress={() => {
        playHaptic("press");
        onStart(project.id);
      }}
    >
      <TileContent project={project} accountName={accountName} />
    </Card>
  );
}

interface TileContentProps {
  project: Project;
  accountName: string;
}

const TileContent = memo(function TileContent({
  project,
  accountName,
}: TileContentProps): ReactNode {
  const backgroundColor = useProjectColor(project.id);
  return (
    <>
      <View style={[styles.playCircle, { backgroundColor }]}>
        <Icon icon={Play} size="sm" color="onPrimary" />
      </View>
      <View style={styles.names}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {project.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {accountName}
        </Text>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.md },
  inlineWidth: { maxWidth: 220 },
  largeTextWidth: { maxWidth: 280 },
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.ms,
    paddingRight: spacing.md,
    boxShadow: [],
  },
  playCircle: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  names: { flexShrink: 1 },
});
