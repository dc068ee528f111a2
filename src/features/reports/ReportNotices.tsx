import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { countSessionsWithoutRecord, type Report } from '../../domain/reports/report';
import type { ReportSection } from '../../domain/reports/reportOptions';
import { formatCount } from '../../domain/text';
import { Banner } from '../../ui/Banner';
import { useSettings } from '../storage/StorageContext';

/** What the clinician should know before the PDF leaves the phone. */
export function ReportNotices({
  report,
  sections,
}: {
  report: Report;
  sections: readonly ReportSection[];
}): ReactNode {
  const navigation = useNavigation();
  const { practitionerName } = useSettings();
  const missingRecordCount = countSessionsWithoutRecord(report);
  const areScoresMissing =
    report.type === 'progress' && sections.includes('scores') && report.scoreSeries.length === 0;
  return (
    <>
      {missingRecordCount > 0 && (
        <Banner
          tone="warning"
          icon={Info}
          message={`${formatCount(missingRecordCount, 'session has', 'sessions have')} no record`}
        />
      )}
      {areScoresMissing && <Banner tone="warning" icon={Info} message="No scores in range" />}
      {practitionerName === '' && (
        <Banner
          tone="info"
          icon={Signature}
          message="Add your name and license"
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </>
  );
}
