import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { REPORT_TYPE_LABELS, REPORT_TYPES, type ReportType } from '../../domain/reports/reportOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme/ThemeContext';

const SHORT_LABELS: Record<ReportType, string> = {
  record: 'Record',
  progress: 'Progress',
  statement: 'Statement',
};
// The narrowest screen on which the full labels fit one line.
const MIN_FULL_LABEL_WIDTH = 350;

export function ReportTypeControl({
  type,
  onChange,
}: {
  type: ReportType;
  onChange: (type: ReportType) => void;
}): ReactNode {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useTheme();
  const labels = width / fontScale < MIN_FULL_LABEL_WIDTH ? SHORT_LABELS : REPORT_TYPE_LABELS;
  const options = REPORT_TYPES.map((value) => ({ value, label: labels[value] }));
  return <SegmentedControl label="Type of report" options={options} value={type} onChange={onChange} />;
}
