import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { listExportLogs } from '../../database/exportLogs';
import type { ExportLog } from '../../domain/reports/exportLog';
import { REPORT_TYPE_LABELS } from '../../domain/reports/reportOptions';
import { formatCount } from '../../domain/text';
import { Card, CardGroup, SectionTitle } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { IconTile } from '../../ui/Icon';
import { ICON_ROW_INSET, ListRow } from '../../ui/ListRow';
import { QueryFallback } from '../../ui/QueryFallback';
import { Text } from '../../ui/Text';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

function ExportRow({ log }: { log: ExportLog }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const subtitleLines = [
    [formatter.formatDate(log.createdAt, 'medium'), formatCount(log.pageCount, 'page')],
    [log.recipient, log.purpose],
  ].map((parts) => parts.filter((part) => part !== '').join(' · '));
  return (
    <ListRow
      leading={<IconTile glyph={FileCheck} />}
      title={REPORT_TYPE_LABELS[log.type]}
      subtitle={subtitleLines.join('\n').trim()}
      isEmphasized
      onPress={() => navigation.navigate('SavedReport', { exportLogId: log.id })}
    />
  );
}

function ExportList({ patientId }: { patientId: string }): ReactNode {
  const query = useDatabaseQuery(['exportLogs', patientId], (database) =>
    listExportLogs(database, patientId),
  );
  if (!query.data) return <QueryFallback query={query} isInline />;
  if (query.data.length === 0) {
    return (
      <Card>
        <Text variant="secondary" color="textSecondary">
          None yet. A copy of each report that you share or print is kept here.
        </Text>
      </Card>
    );
  }
  return (
    <CardGroup dividerInset={ICON_ROW_INSET}>
      {query.data.map((log) => (
        <ExportRow key={log.id} log={log} />
      ))}
    </CardGroup>
  );
}

export function ExportHistory({ patientId }: { patientId: string }): ReactNode {
  return (
    <>
      <SectionTitle>Exported reports</SectionTitle>
      <ExportList patientId={patientId} />
    </>
  );
}
