import { Compass } from "lucide-react";
import type { ReactElement } from "react";
import { ButtonLink } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Page } from "../ui/Page";

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <div className="card">
        <EmptyState
          icon={Compass}
          title="There is nothing at this address"
          message="The link may be incomplete, or belong to another company."
          action={<ButtonLink to="/">Go to the dashboard</ButtonLink>}
        />
      </div>
    </Page>
  );
}
