import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useCompany, useRefresh } from "../../hooks/companyData";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";
import { useOperation } from "../../hooks/useOperation";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { FormDialog } from "../../ui/FormDialog";
import { useZodForm } from "../../ui/forms/useZodForm";
import { Section } from "../../ui/Section";
import { StatusPill } from "../../ui/StatusPill";
import { CODE_FIELDS_BY_REFUSAL, codeFormSchema, TwoStepCodeField } from "../auth/TwoStepCodeField";

interface EnableTwoStepDialogProps {
  challengeId: string;
  onClose: () => void;
}

function EnableTwoStepDialog({ challengeId, onClose }: EnableTwoStepDialogProps): ReactElement {
  const client = useClient();
  const { companyId, email } = useMembership();
  const refresh = useRefresh();
  const form = useZodForm(codeFormSchema, { code: "" });

  async function enableTwoStep({ code }: { code: string }): Promise<void> {
    await client.session.replaceToken(() =>
      client.callOperation("enableTwoStep", { companyId, challengeId, code }),
    );
    await refresh();
    toast.success("Two-step sign-in is on");
  }

  return (
    <FormDialog
      size="small"
      title="Check your email"
      description={`Enter the 6-digit code that we sent to ${email}.`}
      form={form}
      submitLabel="Turn on"
      onSubmit={enableTwoStep}
      fieldsByRefusal={CODE_FIELDS_BY_REFUSAL}
      onClose={onClose}
    >
      <TwoStepCodeField
        control={form.control}
        onResend={() => client.callOperation("resendTwoStepCode", { challengeId })}
      />
    </FormDialog>
  );
}

export function TwoStepSection(): ReactElement {
  const { id: companyId, requireTwoStep } = useCompany();
  const sendTestCode = useOperation("sendTwoStepTestCode");
  const disableTwoStep = useOperation("disableTwoStep");
  const [confirmation, setConfirmation] = useState<"enable" | "disable" | null>(null);

  async function turnOffTwoStep(): Promise<void> {
    await disableTwoStep.mutateAsync({ companyId });
    toast.success("Two-step sign-in is off");
  }

  return (
    <Section
      title="Two-step sign-in"
      description="After their password, people enter a 6-digit code that is emailed to them."
      actions={
        <div className="flex items-center gap-3">
          <StatusPill
            tone={requireTwoStep ? "success" : "neutral"}
            label={requireTwoStep ? "On" : "Off"}
          />
          <Button
            variant="secondary"
            onClick={() => setConfirmation(requireTwoStep ? "disable" : "enable")}
          >
            {requireTwoStep ? "Turn off" : "Turn on"}
          </Button>
        </div>
      }
    >
      {confirmation === "enable" && (
        <ConfirmDialog
          title="Turn on two-step sign-in?"
          description="Everyone will have to sign in again, with a code. We send you one first, to make sure that email arrives."
          submitLabel="Send me a code"
          onSubmit={() => sendTestCode.mutateAsync({ companyId })}
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === "disable" && (
        <ConfirmDialog
          title="Turn off two-step sign-in?"
          description="A password alone will be enough to open this company."
          submitLabel="Turn off"
          isDestructive
          onSubmit={turnOffTwoStep}
          onClose={() => setConfirmation(null)}
        />
      )}
      {sendTestCode.data && !confirmation && (
        <EnableTwoStepDialog
          challengeId={sendTestCode.data.challengeId}
          onClose={sendTestCode.reset}
        />
      )}
    </Section>
  );
}
