import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
  isInline?: boolean;
}

/** The loading or error state of a query that has no data to show. */
export function QueryFallback({ query, isInline }: QueryFallbackProps): ReactNode {
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="Couldn’t load this"
      message="Nothing was changed or lost."
      isInline={isInline}
    >
      <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** `QueryFallback` as a whole pushed screen. */
export function QueryFallbackScreen({
  query,
  onBack,
}: QueryFallbackProps & { onBack: () => void }): ReactNode {
  return (
    <Screen>
      <Header onBack={onBack} />
      <QueryFallback query={query} />
    </Screen>
  );
}
