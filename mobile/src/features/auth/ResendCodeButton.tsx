import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useSessionActions } from "../../store";
import { Button, showErrorToast, showToast, Text } from "../../ui";

function getSecondsUntil(instant: number): number {
  return Math.max(0, Math.ceil((instant - Date.now()) / 1000));
}

export function ResendCodeButton({ resendAt }: { resendAt: number }): ReactNode {
  const { resendCode } = useSessionActions();
  const [remainingSeconds, setRemainingSeconds] = useState(() => getSecondsUntil(resendAt));
  const resend = useMutation({
    mutationFn: () => resendCode(),
    onSuccess: () => showToast("A new code is on its way"),
    onError: showErrorToast,
  });

  useEffect(() => {
    const updateCountdown = (): void => setRemainingSeconds(getSecondsUntil(resendAt));
    updateCountdown();
    const interval = setInterval(updateCountdown, 1000);
    return () => clearInterval(interval);
  }, [resendAt]);

  if (remainingSeconds === 0) {
    return (
      <Button
        label="Resend code"
        variant="secondary"
        loading={resend.isPending}
        onPress={resend.mutate}
      />
    );
  }
  return (
    <Text variant="caption" color="muted" centered tabular>
      Resend code in {remainingSeconds} s
    </Text>
  );
}
