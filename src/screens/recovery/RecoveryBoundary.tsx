import { Component, type ReactNode } from 'react';
import { KitProvider } from '../../components/ui';
import { RecoveryScreen } from './RecoveryScreen';

interface RecoveryBoundaryProps {
  children: ReactNode;
}

interface RecoveryBoundaryState {
  errorDetails: string | null;
}

/** Catches render errors. The runtime lives above it, so the outbox keeps sending. */
export class RecoveryBoundary extends Component<
  RecoveryBoundaryProps,
  RecoveryBoundaryState
> {
  state: RecoveryBoundaryState = { errorDetails: null };

  static getDerivedStateFromError(error: unknown): RecoveryBoundaryState {
    const stack = error instanceof Error ? error.stack : undefined;
    return { errorDetails: stack ?? String(error) };
  }

  render(): ReactNode {
    const { errorDetails } = this.state;
    if (errorDetails === null) {
      return this.props.children;
    }
    return (
      <KitProvider>
        <RecoveryScreen
          errorDetails={errorDetails}
          onRestart={() => this.setState({ errorDetails: null })}
        />
      </KitProvider>
    );
  }
}
