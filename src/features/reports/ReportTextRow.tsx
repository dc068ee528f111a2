import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getReportText } from '../../database/reports';
import type { ReportType } from '../../domain/reports/reportOptions';
import type { ReportText } from '../../domain/reports/reportText';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { OptionRow } from './OptionRow';

function describeText(type: ReportType, { recipient, purpose, summary }: ReportText): string {
  if (type === 'progress' && summary === '') return 'Write a summary';
  if (recipient !== '') return `For ${recipient}`;
  return purpose || 'Add recipient, purpose';
}

export function ReportTextRow({ patientId, type }: { patientId: string; type: ReportType }): ReactNode {
  const navigation = useNavigation();
  const { data: text } = useDatabaseQuery(['reportText', patientId, type], (database) =>
    getReportText(database, patientId, type),
  );
  return (
    <OptionRow
      title="Details"
      value={text ? describeText(type, text) : ''}
      onPress={() => navigation.navigate('ReportText', { patientId, type })}
    />
  );
}
