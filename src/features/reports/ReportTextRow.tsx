import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getReportText } from '../../database/reports';
import type { ReportType } from '../../domain/reports/reportOptions';
import type { ReportText } from '../../domain/reports/reportText';
import { ListRow } from '../../ui/ListRow';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

function describeText(
  type: ReportType,
  { recipient, purpose, summary, recommendations }: ReportText,
): string {
  if (type !== 'progress') return recipient || purpose || 'Add';
  if (recipient !== '') return `For ${recipient}`;
  return summary || recommendations ? 'Edit' : 'Write';
}

export function ReportTextRow({ patientId, type }: { patientId: string; type: ReportType }): ReactNode {
  const navigation = useNavigation();
  const { data: text } = useDatabaseQuery(['reportText', patientId, type], (database) =>
    getReportText(database, patientId, type),
  );
  return (
    <ListRow
      title={type === 'progress' ? 'Summary, recipient' : 'Recipient, purpose'}
      value={text && describeText(type, text)}
      onPress={() => navigation.navigate('ReportText', { patientId, type })}
    />
  );
}
