import type { SmallCollectionName } from "@hourtide/client/office";
import type { ReactElement, ReactNode } from "react";
import { usePreload } from "../hooks/companyData";
import { QueryBoundary } from "../ui/QueryBoundary";

interface PreloadBoundaryProps {
  collectionNames: readonly SmallCollectionName[];
  children: ReactNode;
}

function PreloadedContent({ collectionNames, children }: PreloadBoundaryProps): ReactNode {
  usePreload(...collectionNames);
  return children;
}

/**
 * Shows a skeleton in place of `children` until `collectionNames` have loaded. The parent mounts
 * meanwhile, so its own queries run in parallel with those reads.
 */
export function PreloadBoundary(props: PreloadBoundaryProps): ReactElement {
  return (
    <QueryBoundary>
      <PreloadedContent {...props} />
    </QueryBoundary>
  );
}
