import { ROLE_LABELS } from "@hourtide/domain";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Building from "lucide-react-native/icons/building";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { version } from "../../../package.json";
import { useAppNavigation } from "../../navigation/routes";
import { useMembership, useMemberships } from "../../store";
import { Button, IconTile, ListGroup, ListRow, Screen, Section, Text } from "../../ui";
import { useSignOut } from "../auth/useSignOut";
import { PushPermissionCard } from "./PushPermissionCard";
import { UnsentItemsCard } from "./UnsentItemsCard";

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { companyName, role } = useMembership();
  const companyCount = useMemberships()?.length ?? 0;
  const signOut = useSignOut();

  return (
    <Screen title="Settings">
      <Section title="Company">
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Building} />}
            title={companyName}
            subtitle={ROLE_LABELS[role]}
          />
          {companyCount > 1 && (
            <ListRow
              leading={<IconTile icon={ArrowLeftRight} tone="neutral" />}
              title="Switch company"
              chevron
              onPress={() => navigation.navigate("CompanyPicker")}
            />
          )}
        </ListGroup>
      </Section>
      <Section title="Push notifications">
        <PushPermissionCard />
      </Section>
      <Section title="On this phone">
        <UnsentItemsCard />
      </Section>
      <Button label="Sign out" icon={LogOut} variant="dangerSoft" onPress={signOut} />
      <Text variant="caption" color="muted" centered>
        Hourtide {version}
      </Text>
    </Screen>
  );
}
