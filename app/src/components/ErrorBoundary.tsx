import { Component, type ReactNode } from 'react';
import { reportCrash } from '../platform/crashReports';
import { Screen } from './Screen';
import { EmptyState } from './States';

interface State {
  failed: boolean;
}

/** Stands in for a screen that could not be drawn. Drafts are saved as they are typed, so trying again loses none. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon="error-outline"
          title="This screen couldn't be shown"
          message="Your drafts and records are safe on this device."
          action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}
