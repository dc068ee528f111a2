import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { toCalendarDate } from '../../domain/calendarDate';
import { AVAILABLE_SECTIONS, DEFAULT_SECTIONS, type ReportType } from '../../domain/reports/reportOptions';
import type { ReportPeriod } from '../../domain/reports/reportPeriod';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useCurrentTime } from '../../services/useCurrentTime';
import { CardGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryFallback';
import { DeliveryFooter } from './DeliveryFooter';
import { CustomRangeFields, PeriodRow } from './PeriodRow';
import { ReportLayout } from './ReportLayout';
import { ReportNotices } from './ReportNotices';
import { ReportPreview } from './ReportPreview';
import { ReportTextRow } from './ReportTextRow';
import { ReportTypeControl } from './ReportTypeControl';
import { SectionsRow } from './SectionsRow';
import { useReportExport } from './useReportExport';

function describeEmptyPeriod(type: ReportType, period: ReportPeriod): string {
  if (period.kind === 'all') return 'Mark a session as done, then come back to export it.';
  return type === 'statement'
    ? 'A statement lists only sessions marked as done. Choose other dates.'
    : 'Choose other dates.';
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
          isInline
          icon={CalendarX}
          title="No sessions in range"
          message={describeEmptyPeriod(type, period)}
        />
      );
    return <ReportPreview state={pdfState} onRetry={retryRendering} />;
  }

  const panel = (
    <>
      <ReportTypeControl type={type} onChange={setType} />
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
      isEmpty={report === null}
    >
      {renderPreview()}
    </ReportLayout>
  );
}
