import type { ReactNode } from 'react';
import { Component } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  /** `hasCrashed` lets the children avoid opening the screen that crashed. */
  children: (hasCrashed: boolean) => ReactNode;
}

type ErrorBoundaryState =
  { status: 'running' | 'recovered' } | { status: 'crashed'; error: unknown };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { status: 'running' };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { status: 'crashed', error };
  }

  override render() {
    if (this.state.status === 'crashed') {
      return (
        <RecoveryScreen
          error={this.state.error}
          onRecover={() => this.setState({ status: 'recovered' })}
        />
      );
    }
    return this.props.children(this.state.status === 'recovered');
  }
}
