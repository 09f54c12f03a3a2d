import { getRefusalCode } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * Draws the loading, error or loaded state of a query that does not suspend. A failed refetch
 * keeps the loaded state, and with it any open dialog.
 */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  // The content stays through a lost connection, because it may hold a dialog with typed text.
  if (query.isRefetchError && getRefusalCode(query.error) === "no-connection")
    return children(query.data);
  if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return children(query.data);
}
