import { Component, type ReactNode } from 'react';
import { ErrorState } from '../components';

type Props = { children: ReactNode };

/** Without a boundary, a render error closes the app on a phone. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Everything that you saved is still here."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
