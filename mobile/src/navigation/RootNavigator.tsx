import type { ReactNode } from "react";
import { StorageFailedScreen } from "../features/auth/StorageFailedScreen";
import { InitialCompanyScreen } from "../features/companies/InitialCompanyScreen";
import { usePushMessages } from "../features/notifications/usePushMessages";
import { useActiveMembership, useSession } from "../store";
import { AuthNavigator } from "./AuthNavigator";
import { CompanyNavigator } from "./CompanyNavigator";
import { LinkHandler } from "./LinkHandler";
import { NavigationRoot } from "./NavigationRoot";

export function RootNavigator(): ReactNode {
  const session = useSession();
  if (session.status === "starting") return null;
  if (session.status === "signed-in") return <SignedInNavigator userId={session.userId} />;
  return (
    <NavigationRoot>
      {session.status === "storage-failed" ? (
        <StorageFailedScreen onRetry={session.retry} />
      ) : (
        <AuthNavigator />
      )}
    </NavigationRoot>
  );
}

function SignedInNavigator({ userId }: { userId: string }): ReactNode {
  const companyId = useActiveMembership()?.companyId;
  usePushMessages(userId);
  return (
    <NavigationRoot key={`${userId}/${companyId}`}>
      {companyId ? <CompanyNavigator /> : <InitialCompanyScreen />}
      <LinkHandler />
    </NavigationRoot>
  );
}
