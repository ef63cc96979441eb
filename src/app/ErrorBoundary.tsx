import { Component, type ReactNode } from 'react';

import { EmptyView, ScreenLayout } from '../components/ui';

/** Replaces a tree that threw while rendering. Retrying remounts it from the first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout>
        <EmptyView
          icon="alert-circle"
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
        />
      </ScreenLayout>
    );
  }
}
