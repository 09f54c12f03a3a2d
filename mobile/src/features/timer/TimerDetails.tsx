import type { RunningTimer } from "@hourtide/domain";
import Briefcase from "lucide-react-native/icons/briefcase";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactNode } from "react";
import { useActions, useMembership } from "../../store";
import { IconTile, ListGroup, ListRow, showErrorToast } from "../../ui";
import { ProjectPickerSheet } from "../entries/ProjectPickerSheet";
import { EditTimerSheet } from "./EditTimerSheet";
import { useTimerLabels } from "./useTimerLabels";

/** A running timer's project, start and note, each of which can be changed. */
export function TimerDetails({ timer }: { timer: RunningTimer }): ReactNode {
  const { updateTimer } = useActions();
  const { projectName, parentName, startText } = useTimerLabels(timer);
  const isInActiveCompany = useMembership().companyId === timer.companyId;
  const [openSheet, setOpenSheet] = useState<"project" | "edit" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Briefcase} />}
          title={projectName}
          subtitle={parentName}
          chevron={isInActiveCompany}
          onPress={isInActiveCompany ? () => setOpenSheet("project") : undefined}
        />
        <ListRow
          chevron
          leading={<IconTile icon={Clock} />}
          title="Started"
          subtitle={startText}
          onPress={() => setOpenSheet("edit")}
        />
        <ListRow
          chevron
          leading={<IconTile icon={Pencil} />}
          title="Note"
          subtitle={timer.note || "What are you working on?"}
          onPress={() => setOpenSheet("edit")}
        />
      </ListGroup>
      {openSheet === "project" && (
        <ProjectPickerSheet
          projectId={timer.projectId}
          onSelect={({ id }) => updateTimer({ projectId: id }).catch(showErrorToast)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "edit" && <EditTimerSheet timer={timer} onClose={closeSheet} />}
    </>
  );
}
