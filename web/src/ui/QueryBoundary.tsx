import { useQueryClient, useQueryErrorResetBoundary } from "@tanstack/react-query";
import { Suspense, useLayoutEffect, useReducer, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

function ErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

function LoadingFallback({ onQuerySuccess }: { onQuerySuccess: () => void }): ReactElement {
  const queryCache = useQueryClient().getQueryCache();
  useLayoutEffect(
    () =>
      queryCache.subscribe((event) => {
        if (event.type === "updated" && event.action.type === "success") onQuerySuccess();
      }),
    [queryCache, onQuerySuccess],
  );
  return <LoadingState />;
}

/** Shows a skeleton while `children` suspend, and an error with a retry button if they throw. */
export function QueryBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  // React's own retry keeps a fallback for at least 300 ms. A render of the boundary does not.
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onReset={reset}>
      <Suspense fallback={<LoadingFallback onQuerySuccess={renderAgain} />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
