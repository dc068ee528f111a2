import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { toCalendarDate } from '../../domain/calendarDate';
import {
  AVAILABLE_SECTIONS,
  DEFAULT_SECTIONS,
  REPORT_TYPE_LABELS,
  REPORT_TYPES,
  type ReportType,
} from '../../domain/reports/reportOptions';
import type { ReportPeriod } from '../../domain/reports/reportPeriod';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useCurrentTime } from '../../services/useCurrentTime';
import { CardGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryFallback';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DeliveryFooter } from './DeliveryFooter';
import { CustomRangeFields, PeriodRow } from './PeriodRow';
import { ReportLayout } from './ReportLayout';
import { ReportNotices } from './ReportNotices';
import { ReportPreview } from './ReportPreview';
import { ReportTextRow } from './ReportTextRow';
import { SectionsRow } from './SectionsRow';
import { useReportExport } from './useReportExport';

const TYPE_OPTIONS = REPORT_TYPES.map((value) => ({ value, label: REPORT_TYPE_LABELS[value] }));

function describeEmptyPeriod(type: ReportType, period: ReportPeriod): string {
  if (type === 'statement') return 'A statement lists only sessions marked as done.';
  return period.kind === 'all'
    ? 'Mark a session as done, then come back to export it.'
    : 'Choose other dates above.';
}

export function ReportExportScreen({ navigation, route }: ScreenProps<'ReportExport'>): ReactNode {
  const { patientId, sessionId } = route.params;
  const today = toCalendarDate(useCurrentTime());
  const [type, setType] = useState<ReportType>(sessionId === undefined ? 'progress' : 'record');
  const [period, setPeriod] = useState<ReportPeriod>(
    sessionId === undefined ? { kind: 'all' } : { kind: 'session', sessionId },
  );
  const [sectionsByType, setSectionsByType] = useState(DEFAULT_SECTIONS);
  const sections = sectionsByType[type];
  const { query, pdfState, retryRendering, exportReport } = useReportExport(
    patientId,
    { type, period, sections },
    today,
  );
  const report = query.data;

  function renderPreview(): ReactNode {
    if (query.isError || report === undefined) return <QueryFallback query={query} />;
    if (report === null)
      return (
        <EmptyState
          icon={CalendarX}
          title="No sessions in range"
          message={describeEmptyPeriod(type, period)}
        />
      );
    return <ReportPreview state={pdfState} onRetry={retryRendering} />;
  }

  const panel = (
    <>
      <SegmentedControl label="Type of report" options={TYPE_OPTIONS} value={type} onChange={setType} />
      <CardGroup>
        <PeriodRow
          period={period}
          reportRange={report?.dateRange}
          sessionId={sessionId}
          today={today}
          onChange={setPeriod}
        />
        {AVAILABLE_SECTIONS[type].length > 0 && (
          <SectionsRow
            type={type}
            sections={sections}
            onChange={(newSections) => setSectionsByType({ ...sectionsByType, [type]: newSections })}
          />
        )}
        <ReportTextRow patientId={patientId} type={type} />
      </CardGroup>
      {period.kind === 'custom' && (
        <CustomRangeFields
          range={period.dateRange}
          onChange={(dateRange) => setPeriod({ kind: 'custom', dateRange })}
        />
      )}
      {report && <ReportNotices report={report} sections={sections} />}
    </>
  );
  return (
    <ReportLayout
      title="Export report"
      onBack={navigation.goBack}
      panel={panel}
      footer={<DeliveryFooter onDeliver={exportReport} />}
    >
      {renderPreview()}
    </ReportLayout>
  );
}
