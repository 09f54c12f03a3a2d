import { RESEND_DELAY_MILLISECONDS, twoStepCodeSchema } from "@hourtide/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import type { Control } from "react-hook-form";
import { toast } from "sonner";
import { z } from "zod";
import { Button } from "../../ui/Button";
import { TextField } from "../../ui/forms/TextField";
import { showErrorToast } from "../../ui/showErrorToast";

export const codeFormSchema = z.object({ code: twoStepCodeSchema });

export const CODE_FIELDS_BY_REFUSAL = { "wrong-code": "code", "code-expired": "code" } as const;

interface TwoStepCodeFieldProps {
  control: Control<z.infer<typeof codeFormSchema>>;
  onResend: () => Promise<unknown>;
}

/** The code's input and a resend button. Mount it once the first code has been sent. */
export function TwoStepCodeField({ control, onResend }: TwoStepCodeFieldProps): ReactElement {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => {
      setSentAt(Date.now());
      toast.success("A new code is on its way");
    },
    onError: showErrorToast,
  });
  const elapsedMilliseconds = Math.max(0, now - sentAt);
  const secondsLeft = Math.ceil((RESEND_DELAY_MILLISECONDS - elapsedMilliseconds) / 1000);

  return (
    <div className="flex flex-col gap-1">
      <TextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="[&_input]:text-center [&_input]:text-title [&_input]:tracking-[0.4em] [&_input]:tabular-nums"
      />
      {secondsLeft > 0 ? (
        <p className="grid min-h-11 place-items-center text-caption text-text-muted tabular-nums">
          You can ask for a new code in {secondsLeft} s
        </p>
      ) : (
        <Button variant="ghost" isLoading={resend.isPending} onClick={() => resend.mutate()}>
          Send a new code
        </Button>
      )}
    </div>
  );
}
