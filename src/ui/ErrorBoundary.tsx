import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Something went wrong"
          message="Your saved notes and drafts are still on this phone."
        >
          <Button label="Reopen" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
