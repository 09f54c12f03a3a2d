import { idSchema, type Membership } from "@hourtide/domain";
import { ArrowRightLeft } from "lucide-react";
import { useState, type ReactElement } from "react";
import { Link } from "react-router";
import { toast } from "sonner";
import { z } from "zod";
import { useOperation } from "../../hooks/useOperation";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { formatQuantity } from "../../ui/formatCount";
import { FormDialog } from "../../ui/FormDialog";
import { ComboboxField } from "../../ui/forms/Combobox";
import { useZodForm } from "../../ui/forms/useZodForm";
import { Section } from "../../ui/Section";
import { useSupervisorOptions } from "./useSupervisorOptions";
import { useTeam } from "./useTeam";

const INITIAL_MEMBER_COUNT = 12;

const moveFormSchema = z.object({ toSupervisorId: idSchema });

interface MoveTeamDialogProps {
  supervisor: Membership;
  onClose: () => void;
}

function MoveTeamDialog({ supervisor, onClose }: MoveTeamDialogProps): ReactElement {
  const { companyId, userId: fromSupervisorId } = supervisor;
  const moveTeam = useOperation("moveTeam");
  const options = useSupervisorOptions(fromSupervisorId);
  const form = useZodForm(moveFormSchema, { toSupervisorId: "" });

  async function saveMove({ toSupervisorId }: { toSupervisorId: string }): Promise<void> {
    await moveTeam.mutateAsync({ companyId, fromSupervisorId, toSupervisorId });
    toast.success("Team moved");
  }

  return (
    <FormDialog
      size="small"
      title="Move team"
      description={`Everyone who reports to ${supervisor.displayName} moves at once, with anything that awaits a decision.`}
      form={form}
      submitLabel="Move team"
      onSubmit={saveMove}
      fieldsByRefusal={{ "invalid-supervisor": "toSupervisorId" }}
      onClose={onClose}
    >
      <ComboboxField
        control={form.control}
        name="toSupervisorId"
        label="New supervisor"
        hint="Only people with the supervisor role are listed."
        options={options}
      />
    </FormDialog>
  );
}

export function TeamSection({ supervisor }: { supervisor: Membership }): ReactElement | null {
  const team = useTeam(supervisor.userId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_MEMBER_COUNT);
  const [isMoving, setIsMoving] = useState(false);
  if (team.length === 0) return null;
  return (
    <Section
      title="Team"
      description={formatQuantity(team.length, "person", "people")}
      actions={
        <Button variant="secondary" icon={ArrowRightLeft} onClick={() => setIsMoving(true)}>
          Move team
        </Button>
      }
    >
      <ul className="flex flex-wrap gap-2">
        {team.slice(0, visibleCount).map(({ userId, displayName }) => (
          <li key={userId} className="min-w-0">
            <Link
              to={`/people/${userId}`}
              className="flex items-center gap-2 rounded-sheet border p-1 pr-4 font-medium hover:bg-surface-muted"
            >
              <Avatar name={displayName} />
              <span className="min-w-0">{displayName}</span>
            </Link>
          </li>
        ))}
        {team.length > visibleCount && (
          <li>
            <Button variant="ghost" onClick={() => setVisibleCount(team.length)}>
              Show all
            </Button>
          </li>
        )}
      </ul>
      {isMoving && <MoveTeamDialog supervisor={supervisor} onClose={() => setIsMoving(false)} />}
    </Section>
  );
}
