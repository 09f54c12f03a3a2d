import type { ReactNode } from "react";
import { Banner } from "../../ui";

export function NoProjectsBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      title="No projects assigned"
      message="You can't log hours without a project. Contact your administrator."
    />
  );
}
