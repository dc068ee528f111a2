import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { deleteExportLog, findSavedExport, type SavedExport } from '../../database/exportLogs';
import { REPORT_TYPE_LABELS } from '../../domain/reports/reportOptions';
import { formatDateRange } from '../../domain/reports/reportPeriod';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { CardGroup } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { PdfViewer } from '../documents/PdfViewer';
import { useDeliverPdf } from '../documents/useDeliverPdf';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useWrite } from '../storage/useWrite';
import { DeliveryFooter } from './DeliveryFooter';
import { ReportLayout } from './ReportLayout';

function SavedReport({ savedExport }: { savedExport: SavedExport }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const showToast = useToast();
  const executeWrite = useWrite();
  const deliverPdf = useDeliverPdf();
  // The copy never changes, but every reload returns a new array, for which the viewer would start again.
  const [bytes] = useState(savedExport.bytes);
  const { log } = savedExport;
  const title = REPORT_TYPE_LABELS[log.type];
  const exportDate = formatter.formatDate(log.createdAt, 'medium');

  async function deleteCopy(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete the ${title.toLowerCase()} of ${exportDate}?`,
      message: 'This removes your copy and its entry in the list. What you already shared is not affected.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (
      !(await executeWrite((database) => deleteExportLog(database, log.id), {
        failureTitle: 'Couldn’t delete',
      }))
    )
      return;
    showToast({ message: 'Copy deleted' });
    navigation.goBack();
  }

  const dateRange = { startDate: log.rangeStart, endDate: log.rangeEnd };
  const panel = (
    <CardGroup>
      <ListRow
        title={`Exported ${exportDate}, ${formatter.formatTime(log.createdAt)}`}
        subtitle={`Covers ${formatDateRange(dateRange, formatter, 'medium')}`}
      />
      {log.recipient !== '' && <ListRow title={log.recipient} subtitle="Recipient" />}
      {log.purpose !== '' && <ListRow title={log.purpose} subtitle="Purpose" />}
      <ListRow title="Delete this copy" titleColor="danger" trailing={null} onPress={deleteCopy} />
    </CardGroup>
  );
  return (
    <ReportLayout
      title={title}
      onBack={navigation.goBack}
      panel={panel}
      footer={
        <DeliveryFooter onDeliver={(destination) => deliverPdf(destination, log.fileName, () => bytes)} />
      }
    >
      <PdfViewer bytes={bytes} label="Copy of the report" />
    </ReportLayout>
  );
}

export function SavedReportScreen({ navigation, route }: ScreenProps<'SavedReport'>): ReactNode {
  const { exportLogId } = route.params;
  const query = useDatabaseQuery(['savedExport', exportLogId], (database) =>
    findSavedExport(database, exportLogId),
  );
  // Null lasts only while the screen closes after a delete.
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <SavedReport savedExport={query.data} />;
}
