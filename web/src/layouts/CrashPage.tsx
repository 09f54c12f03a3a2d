import { RotateCw } from "lucide-react";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { AuthCard } from "./AuthCard";

/** Also shows when a page's script cannot be fetched, as after a new release or when offline. */
export function CrashPage(): ReactElement {
  return (
    <AuthCard
      title="This page could not be opened"
      description="Everything that you saved is safe. Check your connection, then reload."
    >
      <Button icon={RotateCw} onClick={() => window.location.reload()}>
        Reload
      </Button>
    </AuthCard>
  );
}
