import type { ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useActions, useMembership, useMemberships } from "../../store";
import { Screen, Text } from "../../ui";
import { CompanyList } from "./CompanyList";

export function CompanyPickerScreen(): ReactNode {
  const navigation = useAppNavigation();
  const activeCompanyId = useMembership().companyId;
  const memberships = useMemberships() ?? [];
  const { switchCompany } = useActions();

  function selectCompany(companyId: string): void {
    if (companyId === activeCompanyId) navigation.goBack();
    else switchCompany(companyId);
  }

  return (
    <Screen title="Switch company">
      <CompanyList
        memberships={memberships}
        activeCompanyId={activeCompanyId}
        onSelect={selectCompany}
      />
      <Text variant="caption" color="muted" centered>
        Unsent hours and a running timer stay with the company where you started them.
      </Text>
    </Screen>
  );
}
