import { formatDateRange, formatHours, RefusalError, type Timesheet } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import Lock from "lucide-react-native/icons/lock";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useMembership, useRecordsById, useTeamSummary, useToday } from "../../store";
import { Banner, Button, Row, Sheet, showToast, TextField, useFormSubmit } from "../../ui";
import { useTeam } from "../team/useTeam";
import type { EditorTarget } from "./editorForm";
import { OverlapWarning } from "./OverlapWarning";
import { OwnerField } from "./OwnerField";
import { ProjectFields } from "./ProjectFields";
import { useDeleteEntry } from "./useDeleteEntry";
import { useEntryEditor } from "./useEntryEditor";
import { WorkedTimeFields } from "./WorkedTimeFields";

interface EntryEditorProps {
  target: EditorTarget;
  onClose: () => void;
}

/** Adds or edits hours. "Repeat today" replaces it with the editor of a new, filled-in entry. */
export function EntryEditor({ target, onClose }: EntryEditorProps): ReactNode {
  const today = useToday();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatTarget = { date: today, member: target.member, template: target.entry };
  return (
    <EditorSheet
      key={isRepeating ? "repeat" : "original"}
      target={isRepeating ? repeatTarget : target}
      onRepeat={() => setIsRepeating(true)}
      onClose={onClose}
    />
  );
}

function EditorSheet({
  target,
  onRepeat,
  onClose,
}: EntryEditorProps & { onRepeat: () => void }): ReactNode {
  const { entry } = target;
  const viewer = useMembership();
  const team = useTeam();
  const storedMembers = useTeamSummary()?.activeMembers ?? [];
  const projectsById = useRecordsById("projects");
  const members = target.member
    ? [target.member]
    : (team.data?.filter(({ active }) => active) ?? storedMembers);
  const { form, date, workedTimes, otherEntries, loggedHundredths, closedTimesheet, saveEntry } =
    useEntryEditor(target);
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    const member = members.find(({ userId }) => userId === values.userId);
    if (!member && values.userId !== viewer.userId) throw new RefusalError("not-my-team");
    // Saving an untouched entry would only change who entered it.
    if (isDirty || !entry || entry.failure) await saveEntry(values, member);
    onClose();
    showToast(member ? `Hours saved for ${member.displayName}` : "Hours saved");
  });

  const isClosed = closedTimesheet !== null;
  // A refused change is in no timesheet yet, so it stays editable. A new entry can change its date.
  const areDetailsReadOnly = isClosed && !entry?.canDiscard;
  const isReadOnly = areDetailsReadOnly && entry?.date === date;

  return (
    <Sheet
      title={getTitle(target, isReadOnly)}
      isDirty={isDirty}
      error={error}
      onClose={onClose}
      footer={
        isReadOnly ? (
          <Button variant="secondary" icon={Repeat} label="Repeat today" onPress={onRepeat} />
        ) : (
          <Button label="Save" disabled={isClosed} loading={isSubmitting} onPress={submit} />
        )
      }
    >
      {closedTimesheet && <NotOpenBanner timesheet={closedTimesheet} isReadOnly={isReadOnly} />}
      {viewer.role === "supervisor" && (
        <OwnerField
          form={form}
          members={members}
          isTeamUnavailable={team.isError && members.length === 0}
          disabled={entry !== undefined || target.member !== undefined}
        />
      )}
      <WorkedTimeFields
        form={form}
        workedTimes={workedTimes}
        dateHint={
          !entry && loggedHundredths > 0
            ? `${formatHours(loggedHundredths)} logged so far`
            : undefined
        }
        autoFocus={!entry && !target.template && !isClosed}
        isDateDisabled={isReadOnly}
        isTimeDisabled={areDetailsReadOnly}
        onSubmit={submit}
      />
      <OverlapWarning workedTimes={isClosed ? [] : workedTimes} otherEntries={otherEntries} />
      <ProjectFields
        form={form}
        savedProject={entry && projectsById.get(entry.projectId)}
        disabled={areDetailsReadOnly}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        optional
        multiline
        disabled={areDetailsReadOnly}
      />
      {entry && !isReadOnly && (
        <Row wrap>
          {/* A failed entry may still be sent, and a copy of it would then count twice. */}
          {!entry.failure && (
            <Button
              fill
              compact
              variant="outline"
              icon={Repeat}
              label="Repeat today"
              disabled={isDirty}
              onPress={onRepeat}
            />
          )}
          <DeleteButton entry={entry} ownerName={target.member?.displayName} onDeleted={onClose} />
        </Row>
      )}
    </Sheet>
  );
}

function getTitle({ entry }: EditorTarget, isReadOnly: boolean): string {
  if (!entry) return "Add hours";
  return isReadOnly ? "View hours" : "Edit hours";
}

interface NotOpenBannerProps {
  timesheet: Timesheet;
  isReadOnly: boolean;
}

function NotOpenBanner({ timesheet, isReadOnly }: NotOpenBannerProps): ReactNode {
  const dates = formatDateRange(timesheet, useToday());
  const advice = isReadOnly ? "Its hours can't be changed." : "Choose another date.";
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title="Timesheet not open"
      message={`${dates} is ${timesheet.status}. ${advice}`}
    />
  );
}

interface DeleteButtonProps {
  entry: LocalEntry;
  ownerName?: string;
  onDeleted: () => void;
}

function DeleteButton({ entry, ownerName, onDeleted }: DeleteButtonProps): ReactNode {
  const { label, deleteEntry } = useDeleteEntry(entry, ownerName);
  return (
    <Button
      fill
      compact
      variant="dangerSoft"
      icon={Trash}
      label={label}
      onPress={async () => {
        if (await deleteEntry()) onDeleted();
      }}
    />
  );
}
