import type { ReactNode } from 'react';
import { countRows } from '../../database/backup/tableCatalog';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  // A restore must stay possible when this read fails.
  const { data: rowCounts } = useDatabaseQuery(['rowCounts'], countRows);
  return <RestoreFlow currentRowCounts={rowCounts ?? null} onClose={navigation.goBack} />;
}
