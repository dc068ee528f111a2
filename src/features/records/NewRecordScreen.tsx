import type { ReactNode } from 'react';
import { createEmptyRecordValues } from '../../domain/recordForm';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { NewRecordEditor } from './NewRecordEditor';
import { loadNewRecordSource } from './recordSources';

export function NewRecordScreen({ navigation, route }: ScreenProps<'NewRecord'>): ReactNode {
  const query = useDatabaseQuery(['newRecord', route.key], (database) =>
    loadNewRecordSource(database, route.params),
  );
  // A failed reload keeps `data`, and with it the form and its text.
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return (
    <NewRecordEditor
      source={query.data}
      initialValues={query.data.draft ?? createEmptyRecordValues(route.params.template)}
      onDiscarded={navigation.goBack}
    />
  );
}
