import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback(remountChildren: () => void): ReactNode;
  children: ReactNode;
}

/** Replaces children that threw while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
