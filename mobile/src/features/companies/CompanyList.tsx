import { ROLE_LABELS, type Membership } from "@hourtide/domain";
import Building from "lucide-react-native/icons/building";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Card, Icon, IconTile, ListRow, Stack } from "../../ui";

interface CompanyListProps {
  memberships: readonly Membership[];
  activeCompanyId?: string;
  onSelect: (companyId: string) => void;
}

export function CompanyList({
  memberships,
  activeCompanyId,
  onSelect,
}: CompanyListProps): ReactNode {
  return (
    <Stack>
      {memberships.map(({ companyId, companyName, role }) => {
        const isActive = companyId === activeCompanyId;
        return (
          <Card key={companyId} flush>
            <ListRow
              leading={<IconTile icon={Building} />}
              title={companyName}
              subtitle={ROLE_LABELS[role] + (isActive ? " · Current" : "")}
              trailing={isActive && <Icon icon={Check} color="primary" />}
              chevron={!isActive}
              onPress={() => onSelect(companyId)}
            />
          </Card>
        );
      })}
    </Stack>
  );
}
