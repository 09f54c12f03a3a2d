import type { ReactNode } from "react";
import { useActions, useIsOnline, useMemberships } from "../../store";
import { Button, Skeleton } from "../../ui";
import { AuthLayout } from "../auth/AuthLayout";
import { useSignOut } from "../auth/useSignOut";
import { CompanyList } from "./CompanyList";
import { RefusedEntryList } from "./RefusedEntryList";

/** Shown after sign-in until a company is active. */
export function InitialCompanyScreen(): ReactNode {
  const memberships = useMemberships();
  const isOnline = useIsOnline();
  const { switchCompany } = useActions();
  const signOut = useSignOut();
  const signOutButton = <Button label="Sign out" variant="text" onPress={signOut} />;

  if (!memberships) {
    return (
      <AuthLayout
        title="Finding your companies"
        message={isOnline ? undefined : "No connection. This carries on when you're back online."}
      >
        <Skeleton rowCount={2} />
        {signOutButton}
      </AuthLayout>
    );
  }
  if (memberships.length === 0) {
    return (
      <AuthLayout
        title="You're not in a company"
        message="Your access has ended or isn't set up yet. Contact your administrator."
      >
        <RefusedEntryList />
        {signOutButton}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Choose a company" message="You can switch at any time in Settings.">
      <CompanyList memberships={memberships} onSelect={switchCompany} />
      {signOutButton}
    </AuthLayout>
  );
}
