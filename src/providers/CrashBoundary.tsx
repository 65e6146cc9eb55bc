import { Component, type ReactNode } from 'react';
import { LaunchView } from '../screens/Common/LaunchView';

interface CrashBoundaryProps {
  reportError(error: unknown): void;
  children: ReactNode;
}

/** Reports a render error, and offers to mount its children again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override componentDidCatch(error: unknown) {
    this.props.reportError(error);
  }

  override render() {
    const { error } = this.state;
    return error ? (
      <LaunchView error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
