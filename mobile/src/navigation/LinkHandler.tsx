import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useActions, useActiveMembership, useMemberships } from "../store";
import { showToast, useHasOpenOverlay } from "../ui";
import { clearLink, useLinkStore } from "./linkStore";

/** Opens the pending link. It waits for open sheets, whose input a company switch would discard. */
export function LinkHandler(): null {
  const navigation = useNavigation();
  const target = useLinkStore((state) => state.target);
  const memberships = useMemberships();
  const activeCompanyId = useActiveMembership()?.companyId;
  const hasOpenOverlay = useHasOpenOverlay();
  const { switchCompany } = useActions();

  useEffect(() => {
    if (!target || !memberships || hasOpenOverlay) return;
    const membership = memberships.find(({ companyId }) => companyId === target.params.companyId);
    if (!membership) {
      clearLink();
      showToast("That link is for a company you don't belong to.", { tone: "danger" });
    } else if (membership.companyId === activeCompanyId) {
      clearLink();
      navigation.dispatch(StackActions.push(target.name, target.params));
    } else {
      // The switch remounts the navigator, whose own handler then opens the link.
      switchCompany(membership.companyId);
      showToast(`Switched to ${membership.companyName}`);
    }
  }, [target, memberships, activeCompanyId, hasOpenOverlay, navigation, switchCompany]);

  return null;
}
