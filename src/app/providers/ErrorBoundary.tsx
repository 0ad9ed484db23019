import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from '@/screens/failure';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen messageKey="crashMessage" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
