import type { Membership } from "@hourtide/domain";
import { Send, UserCheck, UserX } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useMembership } from "../../hooks/useMembership";
import { useOperation } from "../../hooks/useOperation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { formatQuantity } from "../../ui/formatCount";
import { showErrorToast } from "../../ui/showErrorToast";
import { needsInvitation } from "./describePerson";
import { useInvitations } from "./useInvitations";
import { useTeam } from "./useTeam";

export function PersonActions({ person }: { person: Membership }): ReactElement {
  const { companyId, userId, displayName } = person;
  const isSelf = useMembership().userId === userId;
  const team = useTeam(userId);
  const { sendInvitations, progress } = useInvitations();
  const setPersonActive = useOperation("setPersonActive");
  const [confirmation, setConfirmation] = useState<"deactivate" | "reactivate" | null>(null);

  async function invitePerson(): Promise<void> {
    await sendInvitations([userId]);
    toast.success(`Invitation sent to ${person.email}`);
  }

  async function saveActiveFlag(active: boolean): Promise<void> {
    await setPersonActive.mutateAsync({ companyId, userId, active });
    toast.success(`${displayName} ${active ? "reactivated" : "deactivated"}`);
  }

  return (
    <>
      {person.active && !isSelf && (
        <Button
          variant={needsInvitation(person) ? "primary" : "secondary"}
          icon={Send}
          isLoading={progress !== null}
          onClick={() => invitePerson().catch(showErrorToast)}
        >
          {needsInvitation(person) ? "Send invitation" : "Resend invitation"}
        </Button>
      )}
      {person.active ? (
        <Button variant="secondary" icon={UserX} onClick={() => setConfirmation("deactivate")}>
          Deactivate
        </Button>
      ) : (
        <Button icon={UserCheck} onClick={() => setConfirmation("reactivate")}>
          Reactivate
        </Button>
      )}
      {confirmation === "deactivate" && (
        <ConfirmDialog
          title={`Deactivate ${displayName}?`}
          description="Their access ends at once, and today becomes their last day unless one is set. Their hours stay in every report."
          submitLabel="Deactivate"
          isDestructive
          onSubmit={() => saveActiveFlag(false)}
          onClose={() => setConfirmation(null)}
        >
          {isSelf && (
            <Banner tone="warning">This is you. Only another administrator can undo it.</Banner>
          )}
          {team.length > 0 && (
            <Banner tone="warning">
              They supervise {formatQuantity(team.length, "person", "people")}. Until you move the
              team, only an administrator can approve for them.
            </Banner>
          )}
        </ConfirmDialog>
      )}
      {confirmation === "reactivate" && (
        <ConfirmDialog
          title={`Reactivate ${displayName}?`}
          description="They get their access back. If they have been away since their last day, today becomes their new first day. You can change it under Details."
          submitLabel="Reactivate"
          onSubmit={() => saveActiveFlag(true)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
