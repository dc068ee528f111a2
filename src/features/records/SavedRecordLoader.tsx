import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { loadSavedRecordSource, type SavedRecordSource } from './recordSources';

interface SavedRecordLoaderProps {
  route: { key: string; params: { recordId: string } };
  Content: ComponentType<SavedRecordSource>;
}

/** Shows the loading, error and deleted states of a screen about one saved record. */
export function SavedRecordLoader({ route, Content }: SavedRecordLoaderProps): ReactNode {
  const navigation = useNavigation();
  // A draft write refreshes no query, so each screen reads for itself instead of sharing a cached result.
  const query = useDatabaseQuery(['savedRecord', route.key], (database) =>
    loadSavedRecordSource(database, route.params.recordId),
  );
  if (query.data === undefined) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  if (query.data !== null) return <Content {...query.data} />;
  return (
    <Screen>
      <Header onBack={navigation.goBack} />
      <EmptyState
        icon={FileX}
        tone="neutral"
        title="This record was deleted"
        message="Go back to continue."
      />
    </Screen>
  );
}
