import type { ReactNode } from "react";
import { Button } from "../../ui";
import { AuthLayout } from "./AuthLayout";

export function StorageFailedScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <AuthLayout
      title="Hourtide couldn't start"
      message="It couldn't read what is saved on this phone. Free some storage and try again."
    >
      <Button label="Try again" onPress={onRetry} />
    </AuthLayout>
  );
}
