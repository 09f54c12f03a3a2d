import type { ReactNode } from "react";
import { Banner, Card } from "../../ui";

/** Replaces the day's totals while damaged records are fetched again. `children` still log hours. */
export function DamagedCopyCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      <Banner
        tone="warning"
        title="Totals are hidden for now"
        message="Some records on this phone couldn't be read. They download again with a connection. New hours still save."
      />
      {children}
    </Card>
  );
}
