import type { ReactNode } from 'react';
import type { CalendarDate, DateRange } from '../../domain/calendarDate';
import {
  formatDateRange,
  getPresetRange,
  RANGE_PRESETS,
  setRangeBound,
  type ReportPeriod,
} from '../../domain/reports/reportPeriod';
import { DateField } from '../../ui/DateField';
import { FieldRow } from '../../ui/Field';
import { useFormatter } from '../../ui/FormatterProvider';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlay/useDialogs';

const PERIOD_LABELS: Record<ReportPeriod['kind'], string> = {
  session: 'This session',
  all: 'All sessions',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last90Days: 'Last 90 days',
  thisYear: 'This year',
  custom: 'Custom dates',
};

interface PeriodRowProps {
  period: ReportPeriod;
  /** The dates of the current report, from which custom dates start. */
  reportRange: DateRange | undefined;
  sessionId: string | undefined;
  today: CalendarDate;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodRow({ period, reportRange, sessionId, today, onChange }: PeriodRowProps): ReactNode {
  const formatter = useFormatter();
  const dialogs = useDialogs();

  async function choosePeriod(): Promise<void> {
    const currentRange = 'dateRange' in period ? period.dateRange : reportRange;
    const periods: ReportPeriod[] = [
      ...(sessionId === undefined ? [] : [{ kind: 'session', sessionId } as const]),
      { kind: 'all' },
      ...RANGE_PRESETS.map((kind) => ({ kind, dateRange: getPresetRange(kind, today) })),
      { kind: 'custom', dateRange: currentRange ?? getPresetRange('thisMonth', today) },
    ];
    const chosenPeriod = await dialogs.askOption({
      title: 'Dates',
      options: periods.map((value) => ({
        value,
        label: PERIOD_LABELS[value.kind],
        description:
          'dateRange' in value && value.kind !== 'custom'
            ? formatDateRange(value.dateRange, formatter, 'medium')
            : undefined,
      })),
      selectedValue: periods.find(({ kind }) => kind === period.kind),
    });
    if (chosenPeriod) onChange(chosenPeriod);
  }

  return <ListRow title="Dates" value={PERIOD_LABELS[period.kind]} onPress={choosePeriod} />;
}

export function CustomRangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  return (
    <FieldRow>
      <DateField
        label="From"
        value={range.startDate}
        onChange={(date) => onChange(setRangeBound(range, 'startDate', date))}
      />
      <DateField
        label="To"
        value={range.endDate}
        onChange={(date) => onChange(setRangeBound(range, 'endDate', date))}
      />
    </FieldRow>
  );
}
