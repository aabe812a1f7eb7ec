import { Component, type ReactNode } from 'react';

import { RenderErrorScreen } from './RenderErrorScreen';

/** A retry mounts `children` afresh, so the navigator restarts at its first screen. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
