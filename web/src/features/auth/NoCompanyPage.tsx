import type { ReactElement } from "react";
import { useClient } from "../../hooks/useClient";
import { AuthCard } from "../../layouts/AuthCard";
import { Button } from "../../ui/Button";

/** `isStaff` is true when the user has an active membership without the administrator flag. */
export function NoCompanyPage({ isStaff }: { isStaff: boolean }): ReactElement {
  const { session } = useClient();
  return (
    <AuthCard
      title="The back office is for administrators"
      description={
        isStaff
          ? "Your hours, timesheets and time off are in the Hourtide app on your phone. Sign in there with the same email and password."
          : "You are not an active member of any company. If that is a mistake, contact your company's administrator."
      }
    >
      <Button variant="secondary" onClick={session.signOut}>
        Sign out
      </Button>
    </AuthCard>
  );
}
