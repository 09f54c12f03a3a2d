import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import { Suspense, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

function ErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

/** Shows a skeleton while `children` suspend, and an error with a retry button if they throw. */
export function QueryBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onReset={reset}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
