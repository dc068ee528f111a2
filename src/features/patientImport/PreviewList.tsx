import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportPreview, PreviewRowData } from '../../domain/patientImport/importPreview';
import { formatCount } from '../../domain/text';
import { Banner } from '../../ui/Banner';
import { CardSegment } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { List } from '../../ui/List';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { PreviewRow } from './PreviewRow';

type RowGroup = keyof ImportPreview;

const ROW_GROUPS: readonly RowGroup[] = ['newRows', 'duplicateRows', 'invalidRows'];

const GROUP_TEXTS: Record<RowGroup, { adjective: string; description: string; emptyDescription: string }> = {
  newRows: {
    adjective: 'new',
    description: 'These patients will be added.',
    emptyDescription: 'This file has nobody new to add.',
  },
  duplicateRows: {
    adjective: 'duplicate',
    description: 'These are skipped: same name, and no different birth date.',
    emptyDescription: 'Nobody in this file is repeated or already here.',
  },
  invalidRows: {
    adjective: 'invalid',
    description:
      'These are skipped. Fix them in the file and import it again, or go back and leave the column out.',
    emptyDescription: 'Every row could be read.',
  },
};

interface PreviewListProps {
  preview: ImportPreview;
  /** Scrolls with the rows. */
  header: ReactNode;
}

export function PreviewList({ preview, header }: PreviewListProps): ReactNode {
  const [group, setGroup] = useState(() => ROW_GROUPS.find((name) => preview[name].length > 0) ?? 'newRows');
  const rows: PreviewRowData[] = preview[group];
  const options = ROW_GROUPS.map((name) => ({
    value: name,
    label: `${preview[name].length} ${GROUP_TEXTS[name].adjective}`,
  }));

  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      {header}
      <SegmentedControl label="Rows" options={options} value={group} onChange={setGroup} />
      {group === 'newRows' && preview.invalidRows.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`${formatCount(preview.invalidRows.length, 'row')} can’t be imported`}
          onPress={() => setGroup('invalidRows')}
        />
      )}
      <Text variant="secondary" color="textSecondary" style={styles.description}>
        {rows.length > 0 ? GROUP_TEXTS[group].description : GROUP_TEXTS[group].emptyDescription}
      </Text>
    </Column>
  );
  return (
    <List
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      ListHeaderComponent={listHeader}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewRow row={item} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  description: { marginHorizontal: SPACING.xs },
});
