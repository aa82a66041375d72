import { Component, type PropsWithChildren } from 'react';

import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

/** Reports a rendering error and offers to mount its children again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
