import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Screen } from './screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with an error screen after a render error. Retry mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren<{ header?: ReactNode }>, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={this.props.header}>
        <ErrorState
          title="Something went wrong"
          message="We couldn't show this screen. Try again, or restart the app."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
