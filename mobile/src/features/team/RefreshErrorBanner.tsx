import { getErrorMessage } from "@hourtide/domain";
import type { ReactNode } from "react";
import { Banner } from "../../ui";
import { useRefreshTeam, type Loadable } from "./teamCache";

/** Warns that the `data` on screen could not be refetched. */
export function RefreshErrorBanner({ data, error }: Loadable<unknown>): ReactNode {
  const refreshTeam = useRefreshTeam();
  if (!data || !error) return null;
  return (
    <Banner
      tone="warning"
      title="This may be out of date"
      message={getErrorMessage(error)}
      action={{ label: "Try again", onPress: () => refreshTeam() }}
    />
  );
}
