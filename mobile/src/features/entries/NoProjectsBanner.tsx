import type { ReactNode } from "react";
import { Banner } from "../../ui";

export function NoProjectsBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      title="No projects assigned"
      message="Logging hours is disabled until there is one. Contact your administrator."
    />
  );
}
