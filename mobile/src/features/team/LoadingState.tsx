import type { ReactNode } from "react";
import { ErrorState } from "../../ui";
import { DownloadPlaceholder } from "../entries/DownloadPlaceholder";
import { useRefreshTeam } from "./teamCache";

interface LoadingStateProps {
  error: unknown;
  errorTitle?: string;
  rowCount?: number;
}

/** A placeholder for team data that has not loaded: a skeleton, or `error` with a retry. */
export function LoadingState({
  error,
  errorTitle = "Couldn't load your team",
  rowCount,
}: LoadingStateProps): ReactNode {
  const refreshTeam = useRefreshTeam();
  if (!error) return <DownloadPlaceholder rowCount={rowCount} />;
  return <ErrorState title={errorTitle} error={error} onRetry={() => refreshTeam()} />;
}
