import type { ReactNode } from 'react';
import type { RowCounts } from '../../database/backup/tableCatalog';
import { CardGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

const TABLE_LABELS = [
  ['patients', 'Patients'],
  ['sessions', 'Sessions'],
  ['clinical_records', 'Records'],
  ['documents', 'Documents'],
] as const;

interface BackupContentsProps {
  rowCounts: RowCounts;
  /** Shown beside each count that differs. */
  currentRowCounts?: RowCounts | null;
}

export function BackupContents({ rowCounts, currentRowCounts }: BackupContentsProps): ReactNode {
  return (
    <CardGroup>
      {TABLE_LABELS.map(([tableName, label]) => {
        const currentCount = currentRowCounts?.[tableName] ?? rowCounts[tableName];
        return (
          <ListRow
            key={tableName}
            title={label}
            subtitle={currentCount === rowCounts[tableName] ? undefined : `${currentCount} on this phone now`}
            value={String(rowCounts[tableName])}
          />
        );
      })}
    </CardGroup>
  );
}
