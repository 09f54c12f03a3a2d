import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useSpeculativePreload } from "../../hooks/companyData";
import { useClient } from "../../hooks/useClient";
import { MembershipContext } from "../../hooks/useMembership";
import { CompanyLayout } from "../../layouts/CompanyLayout";
import { SplashPage } from "../../layouts/SplashPage";
import { usePreferencesStore } from "../../store/preferencesStore";
import { NoCompanyPage } from "./NoCompanyPage";
import { SignInPage } from "./SignInPage";
import { TwoStepPage } from "./TwoStepPage";

/** Shows the sign-in steps in place of the requested page, so that its address is kept. */
export function SessionGate(): ReactElement {
  const state = useStore(useClient().session.store);
  const preferredCompanyId = usePreferencesStore(({ companyId }) => companyId);
  const isLoadingMemberships = state.status === "signed-in" && !state.memberships;
  useSpeculativePreload(isLoadingMemberships ? preferredCompanyId : null);

  if (state.status === "signed-out") return <SignInPage notice={state.notice} />;
  if (state.status === "two-step") return <TwoStepPage email={state.email} />;
  if (state.status === "starting" || !state.memberships) return <SplashPage />;

  const activeMemberships = state.memberships.filter(({ active }) => active);
  const administered = activeMemberships.filter(({ isAdministrator }) => isAdministrator);
  const membership =
    administered.find(({ companyId }) => companyId === preferredCompanyId) ?? administered[0];
  if (!membership) return <NoCompanyPage isStaff={activeMemberships.length > 0} />;
  return (
    <MembershipContext value={membership}>
      <CompanyLayout memberships={administered} />
    </MembershipContext>
  );
}
