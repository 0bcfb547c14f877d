import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

/** Restart mounts the children afresh. React offers error boundaries only as classes. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Restart', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
