import { Plus } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useMembership } from "../../hooks/useMembership";
import { Button } from "../../ui/Button";
import { Page } from "../../ui/Page";
import { ImportLink } from "../imports/ImportLink";
import { AddPersonDialog } from "./AddPersonDialog";
import { InvitationsBanner } from "./InvitationsBanner";
import { NoApproverBanner } from "./NoApproverBanner";
import { PeopleTable } from "./PeopleTable";

export function PeoplePage(): ReactElement {
  // Every other person can be approved by the signed-in administrator.
  const administrator = useMembership();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page
      title="People"
      description="Everyone who logs hours, approves them or runs the back office."
      actions={
        <>
          <ImportLink kind="people" />
          <Button icon={Plus} onClick={() => setIsAdding(true)}>
            Add person
          </Button>
        </>
      }
    >
      <NoApproverBanner person={administrator} />
      <InvitationsBanner />
      <PeopleTable />
      {isAdding && <AddPersonDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
