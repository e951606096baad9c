import { Component, type ReactNode } from 'react';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        picture="alert-circle"
        color="warning"
        title="Something went wrong"
        message="Sidelight couldn’t show that screen."
      >
        <Button label="Start again" onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
