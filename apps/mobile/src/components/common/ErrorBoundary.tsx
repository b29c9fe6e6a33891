/** Catches a failed render. The stores live outside React, so nothing is lost with it. */

import { Component, type ReactNode } from 'react';
import { FailurePage } from './FailurePage';

interface ErrorBoundaryProps {
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailurePage
        title="Something went wrong"
        hint="Your mornings are still on this device."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
