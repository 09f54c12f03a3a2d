import { spacing } from "@hourtide/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component, useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useDevice } from "../device/deviceContext";
import { Button, type Action } from "./Button";
import { EmptyState } from "./EmptyState";
import { createStyles } from "./theme";

interface ErrorBoundaryProps {
  /** Leaves the failed content, for a failure that recurs on retry. */
  exitAction?: Action;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorFallback
        exitAction={this.props.exitAction}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

interface ErrorFallbackProps {
  exitAction?: Action;
  onRetry: () => void;
}

function ErrorFallback({ exitAction, onRetry }: ErrorFallbackProps): ReactNode {
  const styles = useStyles();
  const { hideSplash } = useDevice();
  // A failure in the first render would otherwise stay under the splash screen.
  useEffect(() => hideSplash(), [hideSplash]);
  return (
    <View role="alert" style={styles.fallback}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="This screen ran into a problem"
        message="Your saved hours and any running timer are safe."
        action={{ label: "Try again", onPress: onRetry }}
      />
      {exitAction && <Button {...exitAction} variant="text" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fallback: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.md,
    backgroundColor: colors.page,
  },
}));
