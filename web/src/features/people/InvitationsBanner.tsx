import { Send } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useRecords } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { formatQuantity } from "../../ui/formatCount";
import { ProgressBar } from "../../ui/ProgressBar";
import { needsInvitation } from "./describePerson";
import { useInvitations } from "./useInvitations";

/** Offers to invite everyone who was added without an invitation. */
export function InvitationsBanner(): ReactElement {
  const userIds = useRecords("memberships")
    .filter(needsInvitation)
    .map(({ userId }) => userId);
  const { sendInvitations, progress } = useInvitations();
  const [isConfirming, setIsConfirming] = useState(false);

  async function inviteEveryone(): Promise<void> {
    await sendInvitations(userIds);
    toast.success(`${formatQuantity(userIds.length, "invitation")} sent`);
  }

  return (
    <>
      {userIds.length > 0 && (
        <Banner
          tone="brand"
          title={`${formatQuantity(userIds.length, "person has", "people have")} not been invited yet`}
          action={
            <Button variant="secondary" icon={Send} onClick={() => setIsConfirming(true)}>
              Send invitations
            </Button>
          }
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Invite ${formatQuantity(userIds.length, "person", "people")}?`}
          description="Each gets an email that tells them how to sign in. Its link works for 7 days."
          submitLabel="Send invitations"
          onSubmit={inviteEveryone}
          onClose={() => setIsConfirming(false)}
        >
          {progress && <ProgressBar label="Sending" {...progress} />}
        </ConfirmDialog>
      )}
    </>
  );
}
