import type { Project } from "@hourtide/domain";
import { radii, spacing } from "@hourtide/tokens";
import Play from "lucide-react-native/icons/play";
import { memo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useDevice } from "../../device/deviceContext";
import { useTimer } from "../../store";
import { Card, Icon, Section, Text } from "../../ui";
import { useProjectNames, useRecentProjects } from "../entries/projectHooks";
import { useProjectColor } from "../entries/useProjectColor";

interface RecentProjectsProps {
  onStart: (projectId: string) => void;
}

/** A line of tiles, each of which starts the timer on its project. */
export function RecentProjects({ onStart }: RecentProjectsProps): ReactNode {
  const timer = useTimer();
  const projects = useRecentProjects().filter(({ id }) => id !== timer?.projectId);
  if (projects.length === 0) return null;
  return (
    <Section title={timer ? "Switch to" : "Recent projects"}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {projects.map((project) => (
          <ProjectTile key={project.id} project={project} onStart={onStart} />
        ))}
      </ScrollView>
    </Section>
  );
}

function ProjectTile({ project, onStart }: RecentProjectsProps & { project: Project }): ReactNode {
  const { playHaptic } = useDevice();
  const { accountName = "" } = useProjectNames(project.id);
  return (
    <Card
      aria-label={`Start ${project.name}, ${accountName}`}
      style={styles.tile}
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
  tile: {
    maxWidth: 220,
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
